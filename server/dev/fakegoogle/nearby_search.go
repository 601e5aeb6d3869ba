package fakegoogle

import (
	"cmp"
	"errors"
	"net/http"
	"slices"

	"sumac/dev/fakegoogle/wire"
)

func (s *Server) searchNearby(request *http.Request) (any, error) {
	mask, err := parseFieldMask[wire.NearbySearchResponse](request)
	if err != nil {
		return nil, err
	}
	search, err := decodeBody(request, validateNearbySearch)
	if err != nil {
		return nil, err
	}

	matches := s.findMatches(computeBoundingCircle(&search.LocationRestriction), func(entry *Entry) bool {
		return passesTypeFilter(search.IncludedTypes, search.ExcludedTypes, entry.hasType) &&
			passesTypeFilter(search.IncludedPrimaryTypes, search.ExcludedPrimaryTypes, entry.hasPrimaryType)
	})
	if search.RankPreference != rankByDistance {
		sortByPopularity(matches)
	}
	matches = takeFirst(matches, cmp.Or(search.MaxResultCount, maxPageSize))
	return applyMask(mask, wire.NearbySearchResponse{Places: s.encodeMatches(matches)}), nil
}

func passesTypeFilter(included, excluded []string, hasType func(string) bool) bool {
	return (len(included) == 0 || slices.ContainsFunc(included, hasType)) && !slices.ContainsFunc(excluded, hasType)
}

func validateNearbySearch(search wire.NearbySearchRequest) error {
	if search.LocationRestriction.Circle == nil {
		return newInvalidArgument("locationRestriction.circle is required.")
	}
	if count := search.MaxResultCount; count < 0 || count > maxPageSize {
		return newInvalidArgument("maxResultCount must be in [1, %d]: %d.", maxPageSize, count)
	}
	return errors.Join(
		validateArea("locationRestriction", &search.LocationRestriction),
		validateEnum("rankPreference", search.RankPreference, "POPULARITY", rankByDistance),
		validateTypes("includedTypes", search.IncludedTypes...),
		validateTypes("excludedTypes", search.ExcludedTypes...),
		validateTypes("includedPrimaryTypes", search.IncludedPrimaryTypes...),
		validateTypes("excludedPrimaryTypes", search.ExcludedPrimaryTypes...),
	)
}
