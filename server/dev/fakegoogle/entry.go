package fakegoogle

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"sumac/internal/textnorm"
)

// Entry is a Place that is indexed for search. It is read-only.
type Entry struct {
	Place
	// searchText holds the folded words that Text Search matches, each after a space.
	searchText string
	servesFood bool
}

// translationsByKeyword lets an English query find a diet stated in another language or spelling.
var translationsByKeyword = map[string][]string{
	"halal":        {"helal", "hallal", "حلال", "ハラル", "ハラール"},
	"kosher":       {"casher", "cacher", "kasher", "koser", "كوشر", "コーシャ", "כשר"},
	"vegan":        {"vegetalien", "ヴィーガン", "ビーガン", "فيغان", "فيجن"},
	"vegetarian":   {"veggie", " veg ", "vegetarien", "vejetaryen", "ベジタリアン", "نباتي"},
	"pescatarian":  {"pescetari", "pesketaryen", "ペスカタリアン"},
	"gluten free":  {"gluten", "グルテンフリー", "غلوتين", "جلوتين"},
	"dairy free":   {"sans produits laitiers", "sans lait", "sutsuz", "乳製品不使用"},
	"alcohol free": {"sans alcool", "alkolsuz", "ノンアルコール", "كحول"},
}

// stopWords do not narrow a query.
var stopWords = []string{"restaurant", "restaurants", "food", "cuisine", "options", "friendly", "and"}

// NewEntry completes the types of place and indexes its text.
func NewEntry(place Place) *Entry {
	place.Types = completeTypes(place.Types)

	sources := append([]string{place.Name, place.TypeLabel, place.Summary}, place.Keywords...)
	for _, placeType := range place.Types {
		sources = append(sources, placeType, parentCuisineByType[placeType])
	}
	if place.ServesVegetarianFood != nil && *place.ServesVegetarianFood {
		sources = append(sources, "vegetarian")
	}
	searchText := " " + strings.Join(splitWords(strings.Join(sources, " ")), " ")
	for keyword, translations := range translationsByKeyword {
		for _, translation := range translations {
			if strings.Contains(searchText, translation) || strings.Contains(place.Name, translation) {
				searchText += " " + keyword
			}
		}
	}
	return &Entry{
		Place:      place,
		searchText: searchText,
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
