package httpapi_test

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

// connectTwoInstances returns a device of server, and its socket on a second instance.
func connectTwoInstances(t *testing.T, server *apitest.Server) (apitest.Client, apitest.Socket) {
	t.Helper()
	phone := server.SignIn(t, subject)
	return phone, apitest.Client{Session: phone.Session, Server: server.StartInstance(t)}.OpenSocket(t)
}

func TestChangeReachesASocketOnAnotherInstance(t *testing.T) {
	phone, socket := connectTwoInstances(t, startServerWithSetting(t, "REDIS_URL", databasetest.RequireRedisURL(t)))

	putFavorites(t, phone, buildFavorite("cafe", "", 9))

	socket.RequireMessage(t, favoritesChanged)
}

func TestSignOutClosesASocketOnAnotherInstance(t *testing.T) {
	phone, socket := connectTwoInstances(t, startServerWithSetting(t, "REDIS_URL", databasetest.RequireRedisURL(t)))

	signOut(t, phone)

	socket.RequireClose(t, closeUnauthorized)
}

func TestSocketReceivesAResyncAfterARedisOutage(t *testing.T) {
	server := startEmptyServer(t)
	socket := server.OpenSocket(t)

	server.Redis.Close()
	require.NoError(t, server.Redis.Restart())

	socket.RequireMessage(t, apigen.LiveServerMessageTypeResync)
}

func TestSignOutDuringARedisOutageClosesTheSocketAfterIt(t *testing.T) {
	phone, socket := connectTwoInstances(t, startEmptyServer(t))

	phone.Server.Redis.Close()
	signOut(t, phone)
	require.NoError(t, phone.Server.Redis.Restart())

	socket.RequireClose(t, closeUnauthorized)
}

func TestInstanceStartsWritesAndNotifiesWhileRedisIsStalled(t *testing.T) {
	// The kernel completes each connection to this listener, and nothing ever answers.
	stalled, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer stalled.Close()
	phone := startServerWithSetting(t, "REDIS_URL", "redis://"+stalled.Addr().String()).SignIn(t, subject)
	socket, _ := phone.Server.DialSocket(t)
	socket.SendToken(t, phone.SessionToken)
	socket.RequireMessage(t, apigen.LiveServerMessageTypeReady)

	putFavorites(t, phone, buildFavorite("cafe", "", 9))

	socket.RequireMessage(t, favoritesChanged)
}
