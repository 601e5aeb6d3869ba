// Package fakegoogle is a deterministic stand-in for Google Maps Platform. It serves Places (New),
// Geocoding v4 and Routes on one address, with Google's wire format, limits and errors.
package fakegoogle

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"
)

// APIKey is the only key that a Server accepts.
const APIKey = "fakegoogle-key"

const fieldMaskHeader = "X-Goog-FieldMask"

// Server is the stand-in's HTTP handler. It is safe for concurrent use.
type Server struct {
	// Now is the clock for current opening hours and review ages. Replace it before serving.
	Now func() time.Time

	catalog Catalog
	mux     *http.ServeMux
	// photoGeneration is part of every photo name, so incrementing it expires them all.
	photoGeneration atomic.Int64

	mutex     sync.Mutex
	endpoints map[Endpoint]*endpointState
}

// handlerFunc returns a body to send as JSON, or a redirectURL.
type handlerFunc func(request *http.Request) (any, error)

type redirectURL string

// New returns a Server for the places of catalog.
func New(catalog Catalog) *Server {
	s := &Server{
		Now:       time.Now,
		catalog:   catalog,
		mux:       http.NewServeMux(),
		endpoints: map[Endpoint]*endpointState{},
	}
	s.addEndpoint(TextSearch, "POST /v1/places:searchText", s.searchText)
	s.addEndpoint(NearbySearch, "POST /v1/places:searchNearby", s.searchNearby)
	s.addEndpoint(Details, "GET /v1/places/{placeID}", s.getDetails)
	s.addEndpoint(PhotoMedia, "GET /v1/places/{placeID}/photos/{reference}/media", s.getPhotoMedia)
	s.addEndpoint(Autocomplete, "POST /v1/places:autocomplete", suggestPlaces)
	s.addEndpoint(Geocode, "GET /v4/geocode/address/{address...}", geocodeAddress)
	s.addEndpoint(Routes, "POST /directions/v2:computeRoutes", s.computeRoutes)
	s.mux.HandleFunc("GET /images/{placeID}/{index}", s.serveImage)
	return s
}

// ServeHTTP implements http.Handler.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.mux.ServeHTTP(writer, request)
}

func (s *Server) addEndpoint(endpoint Endpoint, pattern string, handleRequest handlerFunc) {
	s.endpoints[endpoint] = &endpointState{}
	s.mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			writeError(writer, err)
			return
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
		s.recordRequest(endpoint, request, body)

		if injectFault(s.getFault(endpoint), writer, request) {
			return
		}
		if err := validateKey(request); err != nil {
			writeError(writer, err)
			return
		}
		response, err := handleRequest(request)
		if err != nil {
			writeError(writer, err)
			return
		}
		if location, isRedirect := response.(redirectURL); isRedirect {
			http.Redirect(writer, request, string(location), http.StatusFound)
			return
		}
		writeJSON(writer, http.StatusOK, response)
	})
}

func validateKey(request *http.Request) error {
	switch cmp.Or(request.Header.Get("X-Goog-Api-Key"), request.URL.Query().Get("key")) {
	case APIKey:
		return nil
	case "":
		return errRefusedKey
	default:
		return errInvalidKey
	}
}

func decodeBody[Body any](request *http.Request, validateBody func(Body) error) (Body, error) {
	var body Body
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&body); err != nil {
		return body, newInvalidArgument("Invalid JSON payload received: %v.", err)
	}
	return body, validateBody(body)
}

// validateEnum also accepts an unset value.
func validateEnum(field, value string, allowed ...string) error {
	if value != "" && !slices.Contains(allowed, value) {
		return newInvalidArgument("Invalid value at '%s': %q.", field, value)
	}
	return nil
}
