package fakegoogle

import (
	"cmp"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

const (
	maxPageSize    = 20
	maxTextResults = 60
)

func (s *Server) searchText(request *http.Request) (any, error) {
	mask, err := parseFieldMask[wire.TextSearchResponse](request)
	if err != nil {
		return nil, err
	}
	search, err := decodeBody(request, validateTextSearch)
	if err != nil {
		return nil, err
	}
	offset, err := parsePageToken(search)
	if err != nil {
		return nil, err
	}
	if offset > 0 && s.getFault(TextSearch) == FaultLaterPage {
		return nil, errInternal
	}

	matches := s.findTextMatches(search)
	remaining := matches[min(offset, len(matches)):]
	page := takeFirst(remaining, min(cmp.Or(search.PageSize, maxPageSize), maxPageSize))
	response := wire.TextSearchResponse{Places: s.encodeMatches(page)}
	if len(page) < len(remaining) {
		response.NextPageToken = hashSearch(search) + strconv.Itoa(offset+len(page))
	}
	return applyMask(mask, response), nil
}

func (s *Server) findTextMatches(search wire.TextSearchRequest) []match {
	// A bias only orders the results, so places beyond its radius are returned too.
	area := geo.Circle{RadiusM: globeRadiusM}
	if search.LocationBias != nil {
		area.Center = computeBoundingCircle(search.LocationBias).Center
	}
	if search.LocationRestriction != nil {
		area = computeBoundingCircle(search.LocationRestriction)
	}
	terms := parseQuery(search.TextQuery)
	requiresType := search.StrictTypeFiltering && search.IncludedType != ""

	matches := s.findNearest(area, maxTextResults, func(entry *Entry) bool {
		return entry.matchesTerms(terms) &&
			(!requiresType || entry.hasType(search.IncludedType)) &&
			isInside(search.LocationRestriction, entry.Location)
	})
	if search.RankPreference != rankByDistance {
		sortByPopularity(matches)
	}
	return matches
}

func validateTextSearch(search wire.TextSearchRequest) error {
	switch {
	case strings.TrimSpace(search.TextQuery) == "":
		return newInvalidArgument("textQuery must not be empty.")
	case search.PageSize < 0:
		return newInvalidArgument("pageSize must not be negative: %d.", search.PageSize)
	case search.LocationRestriction != nil && search.LocationRestriction.Circle != nil:
		return newInvalidArgument(`Unknown name "circle" at 'locationRestriction'.`)
	}
	return errors.Join(
		validateTypes("includedType", cmp.Or(search.IncludedType, restaurantType)),
		validateEnum("rankPreference", search.RankPreference, "RELEVANCE", rankByDistance),
		validateBiasAndRestriction(search.LocationBias, search.LocationRestriction),
	)
}

// parsePageToken returns the offset of the requested page. A token is hashSearch and the offset.
func parsePageToken(search wire.TextSearchRequest) (int, error) {
	if search.PageToken == "" {
		return 0, nil
	}
	digits, isSameSearch := strings.CutPrefix(search.PageToken, hashSearch(search))
	offset, err := strconv.Atoi(digits)
	if !isSameSearch || err != nil || offset < 0 {
		return 0, newInvalidArgument("pageToken %q does not match the other parameters.", search.PageToken)
	}
	return offset, nil
}

// hashSearch digests the fields that must not change between pages.
func hashSearch(search wire.TextSearchRequest) string {
	search.PageToken, search.PageSize = "", 0
	// A value that was decoded from JSON always encodes.
	encoded, _ := json.Marshal(search)
	return fmt.Sprintf("%x", sha256.Sum256(encoded))
}
