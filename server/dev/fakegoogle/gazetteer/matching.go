package gazetteer

import (
	"slices"
	"strings"
	"unicode"

	"sumac/internal/textnorm"
)

// languageCodes are the languages that the stand-in answers in.
var languageCodes = []string{"en", "fr", "ja", "tr", "ar"}

var aliasByCountry = map[string]string{"GB": "UK", "US": "USA", "AE": "UAE"}

// SelectLanguage returns the base language of a BCP 47 tag if the stand-in has it, else "en".
func SelectLanguage(tag string) string {
	if base, _, _ := strings.Cut(strings.ToLower(tag), "-"); slices.Contains(languageCodes, base) {
		return base
	}
	return languageCodes[0]
}

// addressKeys holds, for each of cities, every accepted spelling with and without its region.
var addressKeys = indexAddresses()

// FindCities returns the cities that address names, optionally with their state or country.
func FindCities(address string) []City {
	return filterCities(address, func(key, query string) bool { return key == query })
}

// SuggestCities returns the cities whose name or address starts with input.
func SuggestCities(input string) []City {
	return filterCities(input, strings.HasPrefix)
}

func filterCities(text string, isMatch func(key, query string) bool) []City {
	query := buildKey(text)
	if query == "" {
		return nil
	}
	var matches []City
	for index, keys := range addressKeys {
		if slices.ContainsFunc(keys, func(key string) bool { return isMatch(key, query) }) {
			matches = append(matches, cities[index])
		}
	}
	return matches
}

func indexAddresses() [][]string {
	keys := make([][]string, len(cities))
	for index, city := range cities {
		countries := []string{"", city.CountryCode, aliasByCountry[city.CountryCode]}
		for _, languageCode := range languageCodes {
			countries = append(countries, FormatCountry(city.CountryCode, languageCode))
		}
		for _, country := range countries {
			for _, nameKey := range city.nameKeys {
				keys[index] = append(keys[index], nameKey+buildKey(country), nameKey+buildKey(city.State+country))
			}
		}
	}
	return keys
}

// buildKey removes case, accents, spaces and punctuation from text.
func buildKey(text string) string {
	return strings.Map(func(char rune) rune {
		if unicode.IsSpace(char) || unicode.IsPunct(char) {
			return -1
		}
		return char
	}, textnorm.Fold(text))
}
