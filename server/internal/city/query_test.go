package city_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"sumac/internal/city"
	"sumac/internal/propertytest"
)

func TestParseQueryIgnoresPaddingAndUnicodeComposition(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		name := rapid.StringMatching(`[a-zA-Zãéİ東京]{2,80}`).Draw(t, "name")
		padding := rapid.StringMatching("[ \t\n\u00a0\u3000]{0,3}").Draw(t, "padding")

		query, err := city.ParseQuery(padding + norm.NFD.String(name) + padding)

		require.NoError(t, err)
		require.Equal(t, city.Query(name), query)
	})
}
