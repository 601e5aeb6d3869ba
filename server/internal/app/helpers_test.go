package app_test

import (
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/faultproxy"
	"sumac/dev/imagetest"
	"sumac/internal/apigen"
)

const (
	latitude  = "48.85123"
	longitude = "2.33915"

	placePath        = "/places/" + apitest.PlaceID
	centerQuery      = "?centerLat=" + latitude + "&centerLng=" + longitude
	searchTarget     = "/places/search" + centerQuery + "&diets=kosher"
	geocodeTarget    = "/geocode?query=paris"
	directionsTarget = "/directions?mode=walk&originLat=" + latitude + "&originLng=" + longitude + "&placeId=" + apitest.PlaceID

	timestamp    = "2027-01-14T09:00:00Z"
	favoriteBody = `{"favorites": [{"placeId": "` + apitest.PlaceID + `", "tripLabel": null, "updatedAt": "` + timestamp + `"}]}`
)

// startServer returns a server whose provider has one match of searchTarget, with a photo.
func startServer(t *testing.T, overrides map[string]string) *apitest.Server {
	t.Helper()
	t.Parallel()
	match := apitest.BuildPlace(func(place *fakegoogle.Place) { place.Name, place.PhotoCount = "Kosher Grill", 1 })
	return apitest.StartServer(t, apitest.Options{Places: []fakegoogle.Place{match}, Environment: overrides})
}

func startBehindDatabaseProxy(t *testing.T) (*apitest.Server, *faultproxy.Proxy) {
	t.Helper()
	server := startServer(t, nil)
	proxy, databaseURL := faultproxy.StartForPostgreSQL(t, server.DatabaseURL)
	return server.StartInstanceWith(t, map[string]string{"DATABASE_URL": databaseURL}), proxy
}

func getPhotoURL(t *testing.T, server *apitest.Server) string {
	t.Helper()
	return apitest.GetJSON[apigen.PlaceDetail](t, server, placePath).Photos[0].URL
}

func searchPlaces(t *testing.T, server *apitest.Server) apigen.SearchResult {
	t.Helper()
	return apitest.GetJSON[apigen.SearchResult](t, server, searchTarget)
}

func saveFavorite(t *testing.T, phone apitest.Client) {
	t.Helper()
	response := phone.Send(t, http.MethodPut, "/me/favorites", favoriteBody)
	require.Equal(t, http.StatusOK, response.Status, response.Body)
}

func buildUploadRequest(t *testing.T, phone apitest.Client, widthPx int) *http.Request {
	t.Helper()
	return phone.BuildUploadRequest(t, "menu", imagetest.BuildFile(t, imaging.PNG, widthPx, 8))
}

// uploadPhoto returns the photo's id.
func uploadPhoto(t *testing.T, phone apitest.Client) string {
	t.Helper()
	response := phone.Server.Send(t, buildUploadRequest(t, phone, 8))
	return apitest.DecodeJSON[apigen.UploadDinerPhoto202JSONResponse](t, response, http.StatusAccepted).PhotoID
}

func waitForProcessedPhoto(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.Log.WaitForText(t, `msg="job finished" type=process_photo`)
	require.Equal(t, 1, server.CountRows(t, "(select from diner_photos where status = 'pending') as pending"))
}

func requireProviderUnavailable(t *testing.T, response apitest.Response) {
	t.Helper()
	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
}

func requireServiceUnavailable(t *testing.T, response apitest.Response) {
	t.Helper()
	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable)
}
