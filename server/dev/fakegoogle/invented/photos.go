package invented

import (
	"slices"

	"sumac/dev/fakegoogle/scene"
	"sumac/dev/fakegoogle/seeded"
)

// gradientTileSize spreads the 16 gradients so that places within 750 m never share one.
const gradientTileSize = 4

func (d *draft) addPhotos() {
	dishes := d.filterIcons(d.menu.DishIcons)
	// The lower of two draws favours the typical dishes, which a menu lists first.
	coverIndex := min(d.random.IntN(len(dishes)), d.random.IntN(len(dishes)))
	dishes[0], dishes[coverIndex] = dishes[coverIndex], dishes[0]
	dishes = append(dishes, seeded.ShuffleItems(d.random, d.filterIcons(menuFile.SideIcons))...)

	d.place.PhotoSeries = scene.Series{
		Dishes:        dishes,
		Ingredients:   d.menu.IngredientIcons,
		GradientIndex: d.cell.row%gradientTileSize*gradientTileSize + d.cell.column%gradientTileSize,
	}
	if d.drawPercent(96) {
		d.place.PhotoCount = min(1+d.random.IntN(14), len(dishes), 10)
	}
}

// filterIcons returns the icons that suit every diet of the place.
func (d *draft) filterIcons(icons []string) []string {
	allowed := slices.Clone(icons)
	for content, contentIcons := range menuFile.IconsByContent {
		if d.excludesContent(content) {
			allowed = slices.DeleteFunc(allowed, func(icon string) bool { return slices.Contains(contentIcons, icon) })
		}
	}
	return allowed
}
