package httpapi

import (
	"sumac/internal/apigen"
	"sumac/internal/textinput"
)

func parseTextQuery(text string) (textinput.Query, error) {
	query, err := textinput.ParseQuery(text)
	if err != nil {
		return "", newParameterError("query", text, err.Error())
	}
	return query, nil
}

// resolveLanguage applies the default of the language parameter.
func resolveLanguage(language *apigen.Language) string {
	return string(getOrDefault(language, apigen.LanguageEn))
}
