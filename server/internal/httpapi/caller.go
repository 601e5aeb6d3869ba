package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/tier"
)

// getCallerTier returns the tier whose limits apply to the request. Every caller is anonymous.
func getCallerTier(context.Context) tier.Tier {
	return tier.Free
}

// resolveLanguage applies the default of the language parameter.
func resolveLanguage(language *apigen.Language) string {
	if language == nil {
		return string(apigen.LanguageEn)
	}
	return string(*language)
}
