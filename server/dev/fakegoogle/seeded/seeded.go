// Package seeded makes random choices that are the same in every run.
package seeded

import (
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"math/rand/v2"
	"slices"
)

// NewRandom returns a generator that depends only on the printed form of keys.
func NewRandom(keys ...any) *rand.Rand {
	digest := sha256.Sum256(fmt.Appendln(nil, keys...))
	return rand.New(rand.NewPCG(binary.BigEndian.Uint64(digest[:]), binary.BigEndian.Uint64(digest[8:])))
}

// PickItem returns one of items, which must not be empty.
func PickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

// ShuffleItems returns a shuffled copy of items.
func ShuffleItems[Item any](random *rand.Rand, items []Item) []Item {
	shuffled := slices.Clone(items)
	random.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	return shuffled
}
