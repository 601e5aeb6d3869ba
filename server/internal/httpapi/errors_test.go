package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

func TestProviderFailureIsNeverReportedAsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)

	for _, fault := range []fakegoogle.Fault{
		fakegoogle.FaultServerError, fakegoogle.FaultRefusedKey, fakegoogle.FaultQuota, fakegoogle.FaultBrokenJSON,
	} {
		server.Google.SetFault(fault)
		for _, target := range []string{
			placePath, directionsPath + "&mode=walk", "/geocode?query=paris", "/cities/suggestions?query=paris", "/cities/paris",
		} {
			apitest.RequireError(t, server.Get(t, target), http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
		}
	}
}

func TestWrongProviderKeyIsNeverReportedAsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"GOOGLE_MAPS_API_KEY": "wrong"}})

	apitest.RequireError(t, server.Get(t, placePath), http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
}

func TestDatabaseErrorIsLoggedAndNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)
	require.NoError(t, server.App.Close())

	message := apitest.RequireError(t, server.Get(t, placePath), http.StatusInternalServerError, apigen.ErrorCodeInternalError)

	assert.Equal(t, "internal server error", message)
	assert.Contains(t, server.Log.String(), "database is closed")
}

func TestPanicBecomesAnInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	server.App.Router.GET("/panic", func(*gin.Context) { panic("handler defect") })

	apitest.RequireError(t, server.Get(t, "/panic"), http.StatusInternalServerError, apigen.ErrorCodeInternalError)
	assert.Contains(t, server.Log.String(), "handler defect")
}

func TestUnknownPathIsAJSONError(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t, apitest.Options{}).Get(t, "/restaurants")

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodeNotFound)
}
