package live_test

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/live"
	"sumac/internal/pubsub"
)

type pipeWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

// openPipeSocket serves a socket on an unbuffered in-memory connection, whose deadlines follow the
// fake clock of synctest.
func openPipeSocket(t *testing.T, hub *pubsub.Hub) (connection *websocket.Conn, isDropped func() bool) {
	t.Helper()
	server := live.NewServer(hub, nil, live.Limits{MaxSockets: 1, MaxSocketsPerAddress: 1}, slog.New(slog.DiscardHandler))
	t.Cleanup(server.Close)
	serverEnd, clientEnd := net.Pipe()
	go func() {
		if request, err := http.ReadRequest(bufio.NewReader(serverEnd)); assert.NoError(t, err) {
			assert.NoError(t, server.ServeSocket(pipeWriter{httptest.NewRecorder(), serverEnd}, request, "pipe"))
		}
	}()

	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	connection, response, err := dialer.DialContext(t.Context(), "ws://pipe/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return connection, func() bool { return server.CountSockets() == 0 }
}

func advanceFakeClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestClientThatStopsReadingIsDroppedAtTheNextMessage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := pubsub.NewHub()
		_, isDropped := openPipeSocket(t, hub)
		synctest.Wait()

		hub.Publish(pubsub.Event{Topic: pubsub.ResyncTopic})
		advanceFakeClock(10 * time.Second)

		assert.True(t, isDropped())
	})
}

func TestClientThatIgnoresPingsIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, isDropped := openPipeSocket(t, pubsub.NewHub())
		connection.SetPingHandler(func(string) error { return nil })
		go func() { _, _, _ = connection.ReadMessage() }()

		advanceFakeClock(70 * time.Second)

		assert.True(t, isDropped())
	})
}

func TestIdleClientThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, isDropped := openPipeSocket(t, pubsub.NewHub())
		go func() { _, _, _ = connection.ReadMessage() }()

		advanceFakeClock(time.Hour)

		assert.False(t, isDropped())
	})
}
