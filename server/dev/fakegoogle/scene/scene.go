// Package scene draws the stand-in's photos as SVG.
package scene

import (
	"fmt"
	"hash/crc32"
)

// The size of a scene in pixels.
const (
	Width  = 1200
	Height = 800
)

// Icons names the icons that the scenes of one place may show.
type Icons struct {
	Dishes      []string
	Ingredients []string
}

// RenderSVG returns the scene at index in the series that seed selects.
func RenderSVG(icons Icons, seed string, index int) string {
	color := crc32.ChecksumIEEE(fmt.Append(nil, icons, seed, index)) >> 8
	return fmt.Sprintf(`<svg xmlns="http://www.w3.org/2000/svg" width="%d" height="%d">`+
		`<rect width="100%%" height="100%%" fill="#%06x"/></svg>`, Width, Height, color)
}
