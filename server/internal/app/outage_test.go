package app_test

import (
	"net"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/faultproxy"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

// stopDatabase returns once the pool has discarded each of its connections.
func stopDatabase(t *testing.T, server *apitest.Server, proxy *faultproxy.Proxy) {
	t.Helper()
	proxy.SetMode(faultproxy.Down)
	for range databasetest.MaxConnections {
		requireServiceUnavailable(t, server.Get(t, placePath))
	}
}

func startBehindRedisProxy(t *testing.T) (*apitest.Server, *faultproxy.Proxy) {
	t.Helper()
	proxy, redisURL := faultproxy.StartForRedis(t, databasetest.RequireRedisURL(t))
	server := startServer(t, map[string]string{"REDIS_URL": redisURL, "JOB_QUEUE": databasetest.CreateJobQueue(t)})
	server.Log.WaitForText(t, "Redis subscription started")
	return server, proxy
}

func TestEveryRouteThatFailsInADatabaseOutageIsUnavailable(t *testing.T) {
	fixture := startRouteFixture(t)
	fixture.databaseProxy.SetMode(faultproxy.Down)

	statuses := fixture.sendRequests(t)

	assert.Subset(t, []int{http.StatusOK, http.StatusSeeOther, http.StatusServiceUnavailable}, statuses)
	assert.Contains(t, statuses, http.StatusServiceUnavailable)
}

func TestStalledDatabaseDoesNotBlockARequest(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	phone := server.SignIn(t, "diner")
	proxy.SetMode(faultproxy.Stalled)

	requireServiceUnavailable(t, phone.Send(t, http.MethodPut, "/me/favorites", favoriteBody))

	proxy.SetMode(faultproxy.Forwarding)
	saveFavorite(t, phone)
}

func TestProviderIsNotCalledWhileTheBudgetCannotBeCounted(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	proxy.SetMode(faultproxy.Down)

	requireServiceUnavailable(t, server.Get(t, geocodeTarget))

	assert.Zero(t, server.Google.CountCalls())
}

func TestSessionAndSocketOutliveADatabaseRestart(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	phone := server.SignIn(t, "diner")
	socket := phone.OpenSocket(t)

	stopDatabase(t, server, proxy)
	proxy.SetMode(faultproxy.Forwarding)

	saveFavorite(t, phone)
	socket.RequireMessage(t, apigen.LiveServerMessageTypeFavoritesChanged)
}

func TestDatabaseOutageDoesNotTellASocketThatItsSessionIsRevoked(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	phone, socket := server.SignIn(t, "diner"), server.OpenSocket(t)
	stopDatabase(t, server, proxy)

	socket.SendToken(t, phone.SessionToken)

	socket.RequireClose(t, websocket.CloseInternalServerErr)
}

func TestWorkerResumesAfterADatabaseRestart(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	uploadPhoto(t, server.SignIn(t, "diner"))
	stopDatabase(t, server, proxy)
	require.NoError(t, server.App.StartWorker(t.Context()))
	server.Log.WaitForText(t, `msg="job failed" type=process_photo`)

	proxy.SetMode(faultproxy.Forwarding)

	waitForProcessedPhoto(t, server)
}

func TestWorkerResumesAfterARedisRestart(t *testing.T) {
	server, proxy := startBehindRedisProxy(t)
	require.NoError(t, server.App.StartWorker(t.Context()))
	proxy.SetMode(faultproxy.Down)
	server.Log.WaitForText(t, "Dequeue error")

	proxy.SetMode(faultproxy.Forwarding)

	uploadPhoto(t, server.SignIn(t, "diner"))
	waitForProcessedPhoto(t, server)
}

func TestRedisThatStallsAfterSubscribingIsSubscribedToAgain(t *testing.T) {
	server, proxy := startBehindRedisProxy(t)
	socket := server.OpenSocket(t)
	proxy.SetMode(faultproxy.Stalled)
	server.Log.WaitForText(t, "Redis subscription failed")

	proxy.SetMode(faultproxy.Forwarding)

	socket.RequireMessage(t, apigen.LiveServerMessageTypeResync)
}

func TestMailIsSentOnceTheSMTPServerIsReachableAgain(t *testing.T) {
	server := startServer(t, nil)
	proxy := faultproxy.Start(t, "tcp", net.JoinHostPort(server.Environment["SMTP_HOST"], server.Environment["SMTP_PORT"]))
	proxy.SetMode(faultproxy.Down)
	_, proxyPort, err := net.SplitHostPort(proxy.Address)
	require.NoError(t, err)
	worker := server.StartInstanceWith(t, map[string]string{"SMTP_PORT": proxyPort})
	createModerator(t, server)
	uploadPhoto(t, server.SignIn(t, "diner"))
	require.NoError(t, worker.App.StartWorker(t.Context()))
	worker.Log.WaitForText(t, `msg="job failed" type=send_notifications`)

	proxy.SetMode(faultproxy.Forwarding)
	worker.WaitForJobs(t)

	assert.Len(t, server.Mail.ListMessages(), 1)
}
