package googlemaps_test

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/googlemaps"
)

const (
	breakerFailureCount = 5
	attemptCount        = 20
)

func startFaultyProvider(t *testing.T, fault fakegoogle.Fault, config googlemaps.Config) placetest.Provider {
	t.Helper()
	provider := placetest.StartProvider(t, placetest.BuildPlace("cafe", 100))
	provider.Google.SetFault(fault, fakegoogle.Details)
	config.APIKey, config.BaseURL = fakegoogle.APIKey, provider.BaseURL
	provider.Client = googlemaps.NewClient(config)
	return provider
}

func requireRepeatedError(ctx context.Context, t *testing.T, client *googlemaps.Client, placeID string, expected error) {
	t.Helper()
	for range attemptCount {
		_, err := client.GetPlace(ctx, placeID)
		require.ErrorIs(t, err, expected)
	}
}

func TestFailingEndpointIsNoLongerCalled(t *testing.T) {
	for _, fault := range []fakegoogle.Fault{
		fakegoogle.FaultServerError, fakegoogle.FaultRefusedKey, fakegoogle.FaultQuota, fakegoogle.FaultBrokenJSON,
	} {
		provider := startFaultyProvider(t, fault, googlemaps.Config{})

		requireRepeatedError(t.Context(), t, provider.Client, "cafe", googlemaps.ErrUnavailable)

		assert.Equal(t, breakerFailureCount, provider.Google.CountCalls(), fault)
	}
}

func TestHangingEndpointIsNoLongerWaitedOn(t *testing.T) {
	countByOutcome := map[googlemaps.Outcome]int{}
	provider := startFaultyProvider(t, fakegoogle.FaultHang, googlemaps.Config{
		Timeout:    10 * time.Millisecond,
		RecordCall: func(_ string, outcome googlemaps.Outcome) { countByOutcome[outcome]++ },
	})

	requireRepeatedError(t.Context(), t, provider.Client, "cafe", googlemaps.ErrUnavailable)

	assert.Equal(t, attemptCount-breakerFailureCount, countByOutcome[googlemaps.OutcomeBreakerOpen])
}

func TestRecoveredEndpointIsCalledAgain(t *testing.T) {
	provider := startFaultyProvider(t, fakegoogle.FaultServerError, googlemaps.Config{BreakerTimeout: 20 * time.Millisecond})
	requireRepeatedError(t.Context(), t, provider.Client, "cafe", googlemaps.ErrUnavailable)

	provider.Google.SetFault(fakegoogle.FaultNone)

	assert.Eventually(t, func() bool {
		_, err := provider.Client.GetPlace(t.Context(), "cafe")
		return err == nil
	}, apitest.WaitTimeout, 5*time.Millisecond)
}

func TestFailingEndpointLeavesTheOthersAvailable(t *testing.T) {
	provider := startFaultyProvider(t, fakegoogle.FaultQuota, googlemaps.Config{})
	requireRepeatedError(t.Context(), t, provider.Client, "cafe", googlemaps.ErrUnavailable)

	_, err := provider.Client.SearchNearby(t.Context(), searchArea, []string{"restaurant"})

	assert.NoError(t, err)
}

func TestUnknownIDsDoNotOpenTheBreaker(t *testing.T) {
	provider := placetest.StartProvider(t)

	requireRepeatedError(t.Context(), t, provider.Client, "unknown", googlemaps.ErrNotFound)

	assert.Equal(t, attemptCount, provider.Google.CountCalls())
}

func TestRejectedValuesDoNotOpenTheBreaker(t *testing.T) {
	provider := placetest.StartProvider(t)

	for range attemptCount {
		_, err := provider.Client.SearchNearby(t.Context(), searchArea, []string{"unknown_type"})
		require.ErrorIs(t, err, googlemaps.ErrUnavailable)
	}

	assert.Equal(t, attemptCount, provider.Google.CountCalls())
}

func TestCancelledCallersDoNotOpenTheBreaker(t *testing.T) {
	provider := placetest.StartProvider(t, placetest.BuildPlace("cafe", 100))
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	requireRepeatedError(cancelledCtx, t, provider.Client, "cafe", context.Canceled)

	_, err := provider.Client.GetPlace(t.Context(), "cafe")

	assert.NoError(t, err)
}

func TestFailingImageHostStopsTheBilledPhotoCalls(t *testing.T) {
	var billedCallCount atomic.Int32
	client := connectToHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/image" {
			writer.WriteHeader(http.StatusBadGateway)
			return
		}
		billedCallCount.Add(1)
		fmt.Fprintf(writer, `{"photoUri": "http://%s/image"}`, request.Host)
	})

	for range attemptCount {
		_, err := client.DownloadPhoto(t.Context(), "places/cafe/photos/first", 100)
		require.ErrorIs(t, err, googlemaps.ErrUnavailable)
	}

	assert.EqualValues(t, breakerFailureCount, billedCallCount.Load())
}
