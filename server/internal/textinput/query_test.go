package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
	"sumac/internal/textinput"
)

func TestParseQueryIgnoresPaddingAndUnicodeComposition(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		name := rapid.StringMatching(`[a-zA-Zãéİ東京]{2,80}`).Draw(t, "name")
		padding := rapid.StringMatching("[ \t\n\u00a0\u3000]{0,3}").Draw(t, "padding")

		query, err := textinput.ParseQuery(padding + norm.NFD.String(name) + padding)

		require.NoError(t, err)
		require.Equal(t, textinput.Query(name), query)
	})
}
