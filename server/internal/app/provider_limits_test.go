package app_test

import (
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
)

const dailyBudget = 10

func startWithBudget(t *testing.T) *apitest.Server {
	t.Helper()
	return startServer(t, map[string]string{"PROVIDER_DAILY_BUDGET": strconv.Itoa(dailyBudget), "PLACE_FRESHNESS": "1h"})
}

func exhaustBudget(t *testing.T, server *apitest.Server) {
	t.Helper()
	for range dailyBudget {
		server.Get(t, geocodeTarget)
	}
	requireProviderUnavailable(t, server.Get(t, geocodeTarget))
}

func TestConcurrentRequestsOnTwoInstancesSpendExactlyTheBudget(t *testing.T) {
	server := startWithBudget(t)

	var requests sync.WaitGroup
	for _, instance := range []*apitest.Server{server, server.StartInstance(t)} {
		for range 2 * dailyBudget {
			requests.Go(func() { instance.Get(t, geocodeTarget) })
		}
	}
	requests.Wait()

	assert.Equal(t, dailyBudget, server.Google.CountCalls())
}

func TestBudgetIsEnforcedWhileRedisIsDown(t *testing.T) {
	server := startWithBudget(t)
	server.Redis.Close()

	exhaustBudget(t, server)

	assert.Equal(t, dailyBudget, server.Google.CountCalls())
}

func TestExhaustedBudgetStopsEveryKindOfCall(t *testing.T) {
	server := startWithBudget(t)
	photoURL := getPhotoURL(t, server)
	exhaustBudget(t, server)

	for _, target := range []string{
		photoURL, directionsTarget, "/places/uncached", "/cities/suggestions?query=paris", "/cities/paris",
		"/places/search" + centerQuery + "&diets=pescatarian", "/places/find" + centerQuery + "&query=sushi",
	} {
		requireProviderUnavailable(t, server.Get(t, target))
	}

	assert.Equal(t, dailyBudget, server.Google.CountCalls())
}

func TestCacheServesStalePlacesAfterTheBudget(t *testing.T) {
	server := startWithBudget(t)
	searchPlaces(t, server)
	exhaustBudget(t, server)
	server.Clock.Advance(2 * time.Hour)

	result := searchPlaces(t, server)

	assert.True(t, result.IsStale)
	assert.Len(t, result.Places, 1)
	assert.Equal(t, http.StatusOK, server.Get(t, placePath).Status)
}

func TestBudgetRenewsAtMidnightUTC(t *testing.T) {
	server := startWithBudget(t)
	exhaustBudget(t, server)
	midnight := apitest.StartTime.Add(12 * time.Hour).In(time.FixedZone("Tokyo", 9*60*60))

	server.Clock.Set(midnight.Add(-time.Second))
	requireProviderUnavailable(t, server.Get(t, geocodeTarget))
	server.Clock.Set(midnight)

	assert.Equal(t, http.StatusOK, server.Get(t, geocodeTarget).Status)
}

func TestRefusalsOfTheBudgetDoNotOpenTheBreaker(t *testing.T) {
	server := startWithBudget(t)
	for range 3 * dailyBudget {
		server.Get(t, geocodeTarget)
	}

	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, http.StatusOK, server.Get(t, geocodeTarget).Status)
}

func TestOpenBreakerSpendsNoBudget(t *testing.T) {
	server := startWithBudget(t)
	server.Google.SetFault(fakegoogle.FaultQuota, fakegoogle.Routes)

	for range 2 * dailyBudget {
		requireProviderUnavailable(t, server.Get(t, directionsTarget))
	}

	assert.Equal(t, http.StatusOK, server.Get(t, geocodeTarget).Status)
}

func TestSearchWorksWhileRoutesAndPhotosFail(t *testing.T) {
	server := startServer(t, nil)
	photoURL := getPhotoURL(t, server)
	server.Google.SetFault(fakegoogle.FaultRefusedKey, fakegoogle.Routes, fakegoogle.PhotoMedia)

	for range 10 {
		requireProviderUnavailable(t, server.Get(t, directionsTarget))
		requireProviderUnavailable(t, server.Get(t, photoURL))
	}

	assert.False(t, searchPlaces(t, server).IsStale)
}
