package googlemaps_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/googlemaps"
)

// connectToHandler returns a client for responses that the stand-in never sends.
func connectToHandler(t *testing.T, handler http.HandlerFunc) *googlemaps.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return googlemaps.NewClient(googlemaps.Config{APIKey: "key", BaseURL: server.URL})
}

func TestUnknownAndRetiredIDsAreNotFound(t *testing.T) {
	provider := placetest.StartProvider(t)
	provider.Catalog.Retire("retired")

	for _, placeID := range []string{"unknown", "retired"} {
		_, err := provider.Client.GetPlace(t.Context(), placeID)

		assert.ErrorIs(t, err, googlemaps.ErrNotFound, placeID)
	}
}

func TestInvalidKeyIsUnavailableRatherThanNotFound(t *testing.T) {
	client := googlemaps.NewClient(googlemaps.Config{APIKey: "invalid", BaseURL: placetest.StartProvider(t).BaseURL})

	_, err := client.GetPlace(t.Context(), "cafe")

	require.ErrorIs(t, err, googlemaps.ErrUnavailable)
	assert.NotErrorIs(t, err, googlemaps.ErrNotFound)
}

func TestProviderFaultsAreUnavailable(t *testing.T) {
	provider := placetest.StartProvider(t, placetest.BuildPlace("cafe", 100))

	for _, fault := range []fakegoogle.Fault{
		fakegoogle.FaultServerError, fakegoogle.FaultRefusedKey, fakegoogle.FaultQuota, fakegoogle.FaultBrokenJSON,
	} {
		provider.Google.SetFault(fault)

		_, err := provider.Client.GetPlace(t.Context(), "cafe")

		assert.ErrorIs(t, err, googlemaps.ErrUnavailable, fault)
	}
}

func TestTimeoutErrorOmitsTheURLAndKey(t *testing.T) {
	provider := placetest.StartProvider(t)
	provider.Google.SetFault(fakegoogle.FaultHang)
	client := googlemaps.NewClient(googlemaps.Config{
		APIKey: fakegoogle.APIKey, BaseURL: provider.BaseURL, Timeout: 10 * time.Millisecond,
	})

	_, err := client.GeocodeAddress(t.Context(), "Istanbul", "en")

	require.ErrorIs(t, err, googlemaps.ErrUnavailable)
	assert.NotRegexp(t, "Istanbul|http://|"+fakegoogle.APIKey, err.Error())
}

func TestRejectionErrorOmitsTheRequestValues(t *testing.T) {
	provider := placetest.StartProvider(t)

	_, err := provider.Client.SearchNearby(t.Context(), searchArea, []string{"kosher_restaurant"})

	require.ErrorContains(t, err, "INVALID_ARGUMENT")
	assert.NotContains(t, err.Error(), "kosher")
}

func TestProxyNotFoundPageIsUnavailable(t *testing.T) {
	_, err := connectToHandler(t, http.NotFound).GetPlace(t.Context(), "cafe")

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}

func TestDetailsWithoutALocationAreUnavailable(t *testing.T) {
	client := connectToHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, `{"id": "cafe"}`)
	})

	_, err := client.GetPlace(t.Context(), "cafe")

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}

func TestSearchDropsPlacesWithoutAnIDOrALocation(t *testing.T) {
	client := connectToHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, `{"places": [{"id": "cafe"}, {"location": {"latitude": 1, "longitude": 2}}]}`)
	})

	page, err := client.SearchNearby(t.Context(), searchArea, []string{"cafe"})

	require.NoError(t, err)
	assert.Empty(t, page.Places)
}

func TestRedirectIsNotFollowed(t *testing.T) {
	client := connectToHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.NotEqual(t, "/target", request.URL.Path)
		http.Redirect(writer, request, "/target", http.StatusFound)
	})

	_, err := client.GetPlace(t.Context(), "cafe")

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}
