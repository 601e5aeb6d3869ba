package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func TestServerIsReadyWithItsDatabase(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusOK, apitest.StartServer(t, apitest.Options{}).Get(t, "/readyz").Status)
}

func TestServerIsLiveButNotReadyWithoutItsDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	require.NoError(t, server.App.Close())

	assert.Equal(t, http.StatusOK, server.Get(t, "/healthz").Status)
	apitest.RequireError(t, server.Get(t, "/readyz"), http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable)
}
