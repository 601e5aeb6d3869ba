package fakegoogle

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

const (
	textSearchPath   = "/v1/places:searchText"
	nearbySearchPath = "/v1/places:searchNearby"
	autocompletePath = "/v1/places:autocomplete"
	routesPath       = "/directions/v2:computeRoutes"

	parisLatLng = `{"latitude":48.8566,"longitude":2.3522}`
	parisCircle = `{"circle":{"center":` + parisLatLng + `,"radius":3050}}`
)

var paris = geo.Point{Lat: 48.8566, Lng: 2.3522}

// buildServer serves places with the ids p0, p1, ..., at 100 m, 200 m, ... from the centre of Paris.
func buildServer(places ...Place) *Server {
	for index := range places {
		places[index].ID = fmt.Sprint("p", index)
		places[index].Location = paris.Translate(float64(index*77), float64(index+1)*100)
	}
	return New(NewFixedCatalog(places...))
}

// buildRequest returns a POST when body is not empty, else a GET.
func buildRequest(t testing.TB, target, fieldMask, body string) *http.Request {
	method := http.MethodGet
	if body != "" {
		method = http.MethodPost
	}
	request := httptest.NewRequestWithContext(t.Context(), method, target, strings.NewReader(body))
	request.Header.Set("X-Goog-Api-Key", APIKey)
	request.Header.Set("X-Goog-FieldMask", fieldMask)
	return request
}

func serveRequest(server *Server, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	server.ServeHTTP(recorder, request)
	return recorder
}

func sendRequest(t testing.TB, server *Server, target, fieldMask, body string) *httptest.ResponseRecorder {
	return serveRequest(server, buildRequest(t, target, fieldMask, body))
}

func decodeResponse[Body any](t testing.TB, response *httptest.ResponseRecorder) Body {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func getFirstPlace(t *testing.T, server *Server) wire.Place {
	return decodeResponse[wire.Place](t, sendRequest(t, server, "/v1/places/p0", "*", ""))
}

func buildTextSearch(query, pageToken string) string {
	return fmt.Sprintf(`{"textQuery":%q,"pageToken":%q,"rankPreference":"DISTANCE","locationBias":%s}`,
		query, pageToken, parisCircle)
}

func fetchPage(t *testing.T, server *Server, pageToken string) wire.TextSearchResponse {
	response := sendRequest(t, server, textSearchPath, "places.id,nextPageToken", buildTextSearch("restaurant", pageToken))
	return decodeResponse[wire.TextSearchResponse](t, response)
}

func searchIDs(t *testing.T, server *Server, path, body string) []string {
	var ids []string
	for _, place := range decodeResponse[wire.NearbySearchResponse](t, sendRequest(t, server, path, "places.id", body)).Places {
		ids = append(ids, place.ID)
	}
	return ids
}
