package fakegoogle

import (
	"errors"
	"net/http"
	"regexp"

	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/wire"
)

var sessionTokenPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{0,36}$`)

func (s *Server) getDetails(request *http.Request) (any, error) {
	mask, err := parseFieldMask[wire.Place](request)
	if err != nil {
		return nil, err
	}
	query := request.URL.Query()
	if err := validateSessionToken(query.Get("sessionToken")); err != nil {
		return nil, err
	}
	placeID := request.PathValue("placeID")
	if city, isCity := gazetteer.GetCity(placeID); isCity {
		return applyMask(mask, encodeCity(city, query.Get("languageCode"))), nil
	}
	entry, err := s.resolvePlaceID(placeID)
	if err != nil {
		return nil, err
	}
	return applyMask(mask, s.encodePlace(entry)), nil
}

func (s *Server) resolvePlaceID(placeID string) (*Entry, error) {
	entry, err := s.catalog.GetEntry(placeID)
	if errors.Is(err, ErrRetiredID) {
		return nil, newStatusError(http.StatusNotFound, "The provided Place ID is no longer valid.")
	}
	if err != nil {
		return nil, newInvalidArgument("The provided Place ID: %s is not valid.", placeID)
	}
	return entry, nil
}

func validateSessionToken(token string) error {
	if !sessionTokenPattern.MatchString(token) {
		return newInvalidArgument("sessionToken must be at most 36 URL-safe characters: %q.", token)
	}
	return nil
}
