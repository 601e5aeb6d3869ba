package fakegoogle

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"sumac/internal/diet"
	"sumac/internal/textnorm"
)

// Entry is a Place that is indexed for search. It is read-only.
type Entry struct {
	Place
	// searchText holds the folded words that Text Search matches, each after a space.
	searchText string
	servesFood bool
}

var apostropheRemover = strings.NewReplacer("'", "", "’", "")

// stopWords do not narrow a query.
var stopWords = []string{"restaurant", "restaurants", "food", "cuisine", "options", "friendly", "and"}

// NewEntry completes the types of place and indexes its text.
func NewEntry(place Place) *Entry {
	place.Types = completeTypes(place.Types)

	sources := []string{place.Name, apostropheRemover.Replace(place.Name), place.TypeLabel, place.Summary}
	sources = append(sources, place.Keywords...)
	for _, placeType := range place.Types {
		sources = append(sources, placeType, parentCuisineByType[placeType])
	}
	if place.ServesVegetarianFood != nil && *place.ServesVegetarianFood {
		sources = append(sources, "vegetarian")
	}
	// An English query also finds a diet that the name states in another language.
	for _, mentioned := range diet.FindMentions(place.Name) {
		sources = append(sources, string(mentioned))
	}
	return &Entry{
		Place:      place,
		searchText: " " + strings.Join(splitWords(strings.Join(sources, " ")), " "),
		servesFood: slices.ContainsFunc(place.Types, IsFoodType),
	}
}

// parseQuery returns the substrings that searchText must hold to match textQuery. Latin words
// match at the start of a word; other scripts match anywhere, as Japanese has no word boundaries.
func parseQuery(textQuery string) []string {
	var terms []string
	for _, word := range splitWords(textQuery) {
		if slices.Contains(stopWords, word) {
			continue
		}
		if word[0] < utf8.RuneSelf {
			word = " " + word
		}
		terms = append(terms, word)
	}
	return terms
}

// matchesTerms treats no terms as the plain query for restaurants.
func (e *Entry) matchesTerms(terms []string) bool {
	for _, term := range terms {
		if !strings.Contains(e.searchText, term) {
			return false
		}
	}
	return len(terms) > 0 || e.servesFood
}

func (e *Entry) hasType(placeType string) bool {
	return slices.Contains(e.Types, placeType)
}

func (e *Entry) hasPrimaryType(placeType string) bool {
	return e.Types[0] == placeType || placeType == restaurantType && isRestaurantSubtype(e.Types[0])
}

func splitWords(text string) []string {
	return strings.FieldsFunc(textnorm.Fold(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
}
