// Package scene draws the stand-in's photos: a dish and four ingredients on a gradient. The SVG
// has only shapes and gradients, because phones' decoders support no filters or style sheets.
//
// The icons are Noto Emoji, by Google Inc, under the Apache License 2.0.
package scene

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"sync"

	"sumac/dev/fakegoogle/seeded"
)

// The size of a scene in pixels. Every icon lies within the central 900 × 490, which both a square
// crop and a 2.45:1 crop keep.
const (
	Width  = 1200
	Height = 900
)

const (
	iconSize = 128
	dishSize = 410
)

// backdropFormat takes the width, the height, and the gradient's inner and outer colours.
const backdropFormat = `<svg xmlns="http://www.w3.org/2000/svg" width="%[1]d" height="%[2]d" viewBox="0 0 %[1]d %[2]d">
<defs>
<radialGradient id="backdrop" gradientUnits="userSpaceOnUse" cx="600" cy="450" r="680">
<stop offset="0" stop-color="%[3]s"/><stop offset="1" stop-color="%[4]s"/>
</radialGradient>
<radialGradient id="shadow" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="230">
<stop offset="0" stop-color="#000" stop-opacity="0.42"/><stop offset="1" stop-color="#000" stop-opacity="0"/>
</radialGradient>
</defs>
<rect width="%[1]d" height="%[2]d" fill="url(#backdrop)"/>
<circle cx="600" cy="450" r="430" fill="#fff" fill-opacity="0.09"/>
<circle cx="600" cy="450" r="295" fill="#fff" fill-opacity="0.15"/>
<circle r="230" transform="translate(600 636) scale(1 0.22)" fill="url(#shadow)"/>
`

// Series describes the scenes of one place.
type Series struct {
	// Dishes are icons that are shown in order, one in each scene.
	Dishes []string
	// Ingredients must hold at least four icons.
	Ingredients []string
	// GradientIndex selects the first scene's colours, of 16. Each later scene takes the next.
	GradientIndex int
}

var defaultSeries = Series{
	Dishes:      []string{"green-salad"},
	Ingredients: []string{"leafy-green", "cucumber", "avocado", "lemon"},
}

var gradients = []struct{ inner, outer string }{
	{"#F9CB80", "#E47C32"}, {"#A9DDB9", "#43997A"}, {"#FBC1B0", "#DE6350"}, {"#FCE69A", "#DFA524"},
	{"#B4DDF2", "#4389BE"}, {"#D9C6F5", "#8562C6"}, {"#FAC6D9", "#D25C8B"}, {"#A6E4DF", "#2C959B"},
	{"#DCE9A6", "#84A23E"}, {"#EFD3B2", "#AE7444"}, {"#C3CCF7", "#5C6BC4"}, {"#F2B3AE", "#B03E4B"},
	{"#E7C2E6", "#98519B"}, {"#CBD9E0", "#5B7C8E"}, {"#FFDCC0", "#EE9563"}, {"#C9E8B8", "#559F55"},
}

// ingredientOffsets are relative to the centre of the scene.
var ingredientOffsets = []struct{ x, y int }{{-335, -125}, {330, -115}, {-350, 125}, {350, 130}}

//go:embed icons.json
var iconsJSON []byte

var loadIconBodies = sync.OnceValue(func() map[string]string {
	var file struct{ BodyByName map[string]string }
	if err := json.Unmarshal(iconsJSON, &file); err != nil {
		panic(err)
	}
	return file.BodyByName
})

// RenderSVG returns the scene at index in series, with ingredients that seed arranges. It panics
// on an icon that is not in icons.json.
func RenderSVG(series Series, seed string, index int) string {
	if len(series.Dishes) == 0 {
		series = defaultSeries
	}
	gradient := gradients[(series.GradientIndex+index)%len(gradients)]
	random := seeded.NewRandom(seed, index)
	ingredients := seeded.ShuffleItems(random, series.Ingredients)

	var svg strings.Builder
	fmt.Fprintf(&svg, backdropFormat, Width, Height, gradient.inner, gradient.outer)
	for position, offset := range ingredientOffsets {
		writeIcon(&svg, ingredients[position], offset.x, offset.y, 140+random.IntN(36), random.IntN(41)-20)
	}
	writeIcon(&svg, series.Dishes[index%len(series.Dishes)], 0, -4, dishSize, 0)
	svg.WriteString("</svg>\n")
	return svg.String()
}

func writeIcon(svg *strings.Builder, name string, offsetX, offsetY, size, rotationDegrees int) {
	body, exists := loadIconBodies()[name]
	if !exists {
		panic(fmt.Sprintf("icon %q is not in icons.json; run dev/scripts/generate-food-icons.mjs", name))
	}
	fmt.Fprintf(svg, `<g transform="translate(%d %d) rotate(%d) scale(%.3f) translate(%d %d)">%s</g>`+"\n",
		Width/2+offsetX, Height/2+offsetY, rotationDegrees, float64(size)/iconSize, -iconSize/2, -iconSize/2, body)
}
