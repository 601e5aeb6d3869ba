package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/place"
	"sumac/internal/review"
)

func TestRankByDietMentionPutsMentionsFirstAndEmptyReviewsLast(t *testing.T) {
	reviews := []place.Review{
		{Text: ""}, {Text: "Lovely"}, {Text: "Not really halal"}, {Text: "Noisy"}, {Text: "Good vegan menu"},
	}

	var texts []string
	for _, ranked := range review.RankByDietMention(reviews) {
		texts = append(texts, ranked.Text)
	}

	assert.Equal(t, []string{"Not really halal", "Good vegan menu", "Lovely", "Noisy", ""}, texts)
}

func TestExtractInitialsUsesTheFirstAndLastWords(t *testing.T) {
	for name, expected := range map[string]string{
		"Amina Khan":            "AK",
		" élodie de la  Tour ":  "ÉT",
		"Sam":                   "S",
		"山田 太郎":                 "山太",
		"Jo “Foodie” (Smith) 🍜": "JS",
		"":                      "",
	} {
		assert.Equal(t, expected, review.ExtractInitials(name), name)
	}
}
