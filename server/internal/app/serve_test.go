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

func TestShutdownClosesSocketsAndRefusesNewOnes(t *testing.T) {
	server := apitest.StartServer(t, apitest.Options{})
	socket := server.OpenSocket(t)
	ctx, startShutdown := context.WithCancel(t.Context())

	startShutdown()
	require.NoError(t, server.App.ListenAndServe(ctx, "127.0.0.1:0"))

	socket.RequireClose(t, websocket.CloseGoingAway)
	_, status := server.DialSocket(t)
	assert.Equal(t, http.StatusServiceUnavailable, status)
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
