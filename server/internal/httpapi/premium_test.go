package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
	"sumac/internal/geo"
)

// startWithPremium returns a Premium device of a server that has more of everything than is free.
func startWithPremium(t *testing.T) apitest.Client {
	t.Helper()
	places := placetest.ScatterPlaces(geo.Circle{Center: placetest.Center, RadiusM: 5000}, 80, "restaurant")
	phone := startSearchServer(t, append(places, apitest.BuildPlace(addEightPhotos, addFiveReviews))...).SignIn(t, subject)
	phone.RedeemReceipt(t, apitest.BuildReceipt("monthly"))
	return phone
}

func assertFreeLimits(t *testing.T, caller apitest.Getter) {
	t.Helper()
	result := apitest.GetJSON[apigen.SearchResult](t, caller, searchTarget+"&radiusM=10000&limit=60")
	assert.Equal(t, 3000, result.RadiusM)
	assert.Len(t, result.Places, 20)
	detail := getPlaceDetail(t, caller)
	assert.Len(t, detail.Photos, 2)
	assert.Len(t, detail.Reviews, 2)
	assert.Empty(t, getRoute(t, caller, directionsPath+"&mode=walk").Steps)
}

func TestPremiumSearchIsClampedToTenKilometresAndSixtyResults(t *testing.T) {
	result := apitest.GetJSON[apigen.SearchResult](t, startWithPremium(t), searchTarget+"&radiusM=50000&limit=100")

	assert.Equal(t, 10_000, result.RadiusM)
	require.Len(t, result.Places, 60)
	assert.Greater(t, result.Places[59].DistanceM, 3000.0)
}

func TestPremiumDetailHasEveryPhotoAndReview(t *testing.T) {
	phone := startWithPremium(t)

	detail := getPlaceDetail(t, phone)

	require.Len(t, detail.Photos, 8)
	assert.Len(t, detail.Reviews, 5)
	assert.Zero(t, detail.LockedPhotoCount+detail.LockedReviewCount)
	assert.Equal(t, http.StatusOK, phone.Get(t, detail.Photos[7].URL).Status)
}

func TestPremiumRouteHasEveryStep(t *testing.T) {
	route := getRoute(t, startWithPremium(t), directionsPath+"&mode=walk")

	assert.NotEmpty(t, route.Steps)
	assert.Len(t, route.Steps, route.StepCount)
}

func TestExpiryLocksContentWithoutANewToken(t *testing.T) {
	phone := startWithPremium(t)

	phone.Server.Clock.Set(*getEntitlement(t, phone).EntitlementExpiresAt)

	assertFreeLimits(t, phone)
}

func TestContentCachedForPremiumStaysLockedForOthers(t *testing.T) {
	phone := startWithPremium(t)
	phone.Get(t, searchTarget)
	phone.Get(t, placePath)

	assertFreeLimits(t, phone.Server)
	assertFreeLimits(t, phone.Server.SignIn(t, otherSubject))
}

func TestFreeCallerCannotUnlockContentByChangingARequest(t *testing.T) {
	premium := startWithPremium(t)
	free := premium.Server.SignIn(t, otherSubject)
	lockedPhotoURL := strings.Replace(getPlaceDetail(t, free).Photos[1].URL, "/photos/1", "/photos/2", 1)

	for target, expectedStatus := range map[string]int{
		placePath + "?entitlement=premium":          http.StatusBadRequest,
		searchTarget + "&userId=" + premium.User.ID: http.StatusBadRequest,
		directionsPath + "&mode=walk&steps=true":    http.StatusBadRequest,
		lockedPhotoURL:                              http.StatusForbidden,
	} {
		assert.Equal(t, expectedStatus, free.Get(t, target).Status, target)
	}
}
