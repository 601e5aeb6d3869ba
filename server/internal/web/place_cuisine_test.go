package web_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/cuisine"
)

func TestPlacePageShowsTheColourAndIconOfItsCuisine(t *testing.T) {
	t.Parallel()
	page := renderPlacePage(t, func(place *fakegoogle.Place) { place.Types = []string{"thai_restaurant"} })

	assert.Contains(t, page, `data-cuisine="thai"`)
	assert.Contains(t, page, `href="/static/cuisines.svg#thai"`)
}

func TestEveryCuisineHasAColourAndAnIcon(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	colors, icons := server.Get(t, "/static/cuisines.css").Body, server.Get(t, "/static/cuisines.svg").Body

	for _, name := range append(cuisine.ListAll(), cuisine.Other) {
		assert.Contains(t, colors, fmt.Sprintf("[data-cuisine='%s']", name))
		assert.Contains(t, icons, fmt.Sprintf("<symbol id=%q", name))
	}
}
