package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
)

func TestLogHasRoutePatternsButNoPositionDietOrPlace(t *testing.T) {
	t.Parallel()
	const target = "/places/search?centerLat=48.85123&centerLng=2.33915&diets=kosher"
	server := apitest.StartServerWithPlace(t)

	for _, fault := range []fakegoogle.Fault{fakegoogle.FaultServerError, fakegoogle.FaultNone} {
		server.Google.SetFault(fault)
		server.Get(t, target)
		server.Get(t, target+",paleo")
		server.Get(t, placePath)
	}

	assert.Contains(t, server.Log.String(), "route=/places/:placeId status=200")
	for _, privateValue := range []string{"48.8512", "2.3391", "kosher", apitest.PlaceID, fakegoogle.APIKey} {
		assert.NotContains(t, server.Log.String(), privateValue)
	}
}

func TestAbandonedRequestIsNotLoggedAsAnError(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.Send(t, apitest.NewRequest(t, http.MethodGet, placePath, nil).WithContext(ctx))

	assert.Contains(t, server.Log.String(), "status=499")
	assert.NotContains(t, server.Log.String(), "level=ERROR")
}
