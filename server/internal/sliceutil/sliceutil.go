// Package sliceutil holds the slice operations that package slices lacks.
package sliceutil

// Map converts each item. The result is never nil, because JSON encodes a nil slice as null.
func Map[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
