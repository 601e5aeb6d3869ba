package city

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/googlemaps"
)

func buildResultInLondon(name string, types ...string) googlemaps.GeocodeResult {
	return googlemaps.GeocodeResult{Types: types, AddressComponents: googlemaps.AddressComponents{
		{LongText: name, Types: types},
		{LongText: "London", Types: []string{"postal_town"}},
	}}
}

func TestDistrictKeepsItsOwnName(t *testing.T) {
	assert.Equal(t, "Soho", selectName(buildResultInLondon("Soho", "neighborhood", "political")))
}

func TestStreetAddressTakesTheNameOfItsCity(t *testing.T) {
	assert.Equal(t, "London", selectName(buildResultInLondon("221", "street_number")))
}
