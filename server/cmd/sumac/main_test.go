package main

import (
	"net/http"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

func TestMissingOrWeakSecretPreventsTheStart(t *testing.T) {
	server := apitest.StartServerWithPlace(t)

	for _, secret := range []string{
		"", "6f1d0c9a47be5283", "01010101010101010101010101010101",
		"signing-secret-of-the-development-server", "REPLACE_THIS_WITH_A_LONG_RANDOM_VALUE",
	} {
		sumac := startProcess(t, server, "serve", map[string]string{"SIGNING_SECRET": secret})

		assert.Equal(t, 1, sumac.waitForExitCode(), secret)
		assert.Regexp(t, "SIGNING_SECRET is (not set|invalid)", sumac.output.String(), secret)
	}
}

func TestSchemaThatLacksTheLastMigrationPreventsTheStart(t *testing.T) {
	server := apitest.StartServerWithPlace(t)
	require.NoError(t, databasetest.OpenURL(t, server.DatabaseURL).
		Exec("delete from goose_db_version where version_id = (select max(version_id) from goose_db_version)").Error)

	for _, command := range []string{"serve", "worker"} {
		sumac := startProcess(t, server, command, nil)

		assert.Equal(t, 1, sumac.waitForExitCode(), command)
		assert.Contains(t, sumac.output.String(), "run `sumac migrate`", command)
	}
}

func TestEmptyDatabaseIsServedOnlyAfterMigrating(t *testing.T) {
	server := apitest.StartServerWithPlace(t)
	overrides := map[string]string{"DATABASE_URL": databasetest.CreateEmpty(t)}
	require.Equal(t, 1, startProcess(t, server, "serve", overrides).waitForExitCode())

	require.Zero(t, startProcess(t, server, "migrate", overrides).waitForExitCode())

	origin := startProcess(t, server, "serve", overrides).output.WaitForOrigin(t, "server listening")
	assert.Equal(t, http.StatusOK, apitest.FetchURL(t, origin+"/places/"+apitest.PlaceID).Status)
}

func TestSIGTERMLetsAnActiveRequestFinish(t *testing.T) {
	server := apitest.StartServerWithPlace(t)
	provider := httptest.NewUnstartedServer(nil)
	sumac := startProcess(t, server, "serve", map[string]string{"GOOGLE_MAPS_BASE_URL": "http://" + provider.Listener.Addr().String()})
	// The signal arrives while the request waits for the provider, and has yet to store the place.
	provider.Config.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, sumac.Process.Signal(syscall.SIGTERM))
		sumac.output.WaitForText(t, "server shutting down")
		server.Google.ServeHTTP(writer, request)
	})
	provider.Start()
	defer provider.Close()

	response := apitest.FetchURL(t, sumac.output.WaitForOrigin(t, "server listening")+"/places/"+apitest.PlaceID)

	assert.Equal(t, apitest.BuildPlace().Name, apitest.DecodeJSON[apigen.PlaceDetail](t, response, http.StatusOK).Name)
	assert.Zero(t, sumac.waitForExitCode())
}

func TestSIGTERMStopsTheWorkerWithoutAnError(t *testing.T) {
	sumac := startProcess(t, apitest.StartServerWithPlace(t), "worker", nil)
	sumac.output.WaitForText(t, "job finished")

	require.NoError(t, sumac.Process.Signal(syscall.SIGTERM))

	assert.Zero(t, sumac.waitForExitCode())
}

func TestMetricsAreNotServedByDefault(t *testing.T) {
	sumac := startProcess(t, apitest.StartServerWithPlace(t), "serve", nil)

	response := apitest.FetchURL(t, sumac.output.WaitForOrigin(t, "server listening")+"/metrics")

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.NotContains(t, sumac.output.String(), "metrics listening")
}

func TestServerAndWorkerServeMetricsAtTheirOwnAddress(t *testing.T) {
	server := apitest.StartServerWithPlace(t)

	for _, command := range []string{"serve", "worker"} {
		sumac := startProcess(t, server, command, map[string]string{"METRICS_ADDRESS": "127.0.0.1:0"})

		response := apitest.FetchURL(t, sumac.output.WaitForOrigin(t, "metrics listening")+"/metrics")

		assert.Contains(t, response.Body, "sumac_provider_budget_used_calls 0", command)
	}
}

// Gin and GORM print to the standard streams by default, where no injected logger sees it.
func TestFailedQueryPrintsNothingButLogRecords(t *testing.T) {
	server := apitest.StartServerWithPlace(t)
	require.NoError(t, databasetest.OpenURL(t, server.DatabaseURL).Exec("drop table place_contents cascade").Error)
	sumac := startProcess(t, server, "serve", nil)

	apitest.FetchURL(t, sumac.output.WaitForOrigin(t, "server listening")+"/places/search?centerLat=48.85&centerLng=2.33&diets=kosher")

	sumac.output.WaitForText(t, "does not exist")
	assert.Regexp(t, `^(\{"time":.*\}\n)+$`, sumac.output.String())
}
