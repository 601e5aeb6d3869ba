package web

import (
	"fmt"
	"math"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
)

type tagView struct {
	diet.Tag
	Label      string
	Source     string
	IsVerified bool
}

// buildTagViews omits a tag that neither matches nor is disputed, such as one with a single rejection.
func buildTagViews(tags []diet.Tag) (matching, disputed []tagView) {
	for _, tag := range tags {
		view := tagView{
			Tag:        tag,
			Label:      formatDiet(tag.Diet),
			Source:     formatTagSource(tag),
			IsVerified: tag.State == diet.Verified,
		}
		if tag.State == diet.Disputed {
			disputed = append(disputed, view)
		} else if tag.IsMatch {
			matching = append(matching, view)
		}
	}
	return matching, disputed
}

func formatTagSource(tag diet.Tag) string {
	var parts []string
	if tag.ProviderSignal {
		parts = append(parts, "From Google")
	}
	if tag.ConfirmCount > 0 {
		parts = append(parts, formatDinerCount(tag.ConfirmCount)+" confirmed")
	}
	if tag.RejectCount > 0 {
		parts = append(parts, formatDinerCount(tag.RejectCount)+" rejected")
	}
	return strings.Join(parts, " · ")
}

func formatDinerCount(count int) string {
	if count == 1 {
		return "1 diner"
	}
	return fmt.Sprintf("%d diners", count)
}

// formatRating returns "" for nil.
func formatRating(rating *float64) string {
	if rating == nil {
		return ""
	}
	// Halves round up, as in the app. Sprintf alone would turn 4.25 into 4.2.
	return fmt.Sprintf("%.1f", math.Round(*rating*10)/10)
}

// formatDiet turns gluten_free into "Gluten-free".
func formatDiet(value diet.Diet) string {
	label := strings.ReplaceAll(string(value), "_", "-")
	return strings.ToUpper(label[:1]) + label[1:]
}

// formatCuisine turns middle_eastern into "Middle Eastern".
func formatCuisine(value cuisine.Cuisine) string {
	if value == cuisine.Other {
		return "Restaurant"
	}
	return cases.Title(language.English).String(strings.ReplaceAll(string(value), "_", " "))
}
