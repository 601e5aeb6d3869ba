package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sumac/dev/apitest"
)

func TestShutdownLetsAnActiveRequestFinish(t *testing.T) {
	server := apitest.StartServer(t, apitest.Options{})
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	tcpListener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := notifyingListener{Listener: tcpListener, closed: make(chan struct{})}
	server.App.Router.GET("/slow", func(c *gin.Context) {
		startShutdown()
		<-listener.closed
		c.Status(http.StatusNoContent)
	})
	var group errgroup.Group
	group.Go(func() error { return server.App.Serve(ctx, listener) })

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String()+"/slow", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, group.Wait())
}

// notifyingListener signals the start of a shutdown, which closes the listener first.
type notifyingListener struct {
	net.Listener
	closed chan struct{}
}

func (l notifyingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func serveAndShutDown(t *testing.T, server *apitest.Server) {
	t.Helper()
	ctx, startShutdown := context.WithCancel(t.Context())
	startShutdown()
	require.NoError(t, server.App.ListenAndServe(ctx, "127.0.0.1:0"))
}

func TestShutdownClosesOpenSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	socket := server.OpenSocket(t)

	serveAndShutDown(t, server)

	socket.RequireClose(t, websocket.CloseGoingAway)
}

func TestSocketIsRefusedAfterShutdown(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	serveAndShutDown(t, server)

	_, status := server.DialSocket(t)

	assert.Equal(t, http.StatusServiceUnavailable, status)
}
