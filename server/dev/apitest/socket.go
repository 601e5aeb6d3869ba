package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sumac/internal/apigen"
)

// WaitTimeout bounds a wait that only a failing test reaches the end of.
const WaitTimeout = 30 * time.Second

// Socket is a client's end of GET /live. It is closed when the test ends.
type Socket struct {
	*websocket.Conn
}

// DialSocket returns the status of the handshake, and the socket if the status is 101.
func (s *Server) DialSocket(tb testing.TB) (Socket, int) {
	tb.Helper()
	socketURL := strings.Replace(serveOnLoopback(tb, s.App.Router), "http", "ws", 1) + "/live"
	connection, response, err := new(websocket.Dialer).DialContext(tb.Context(), socketURL, nil)
	require.NotNil(tb, response, err)
	defer response.Body.Close()
	if err == nil {
		tb.Cleanup(func() { _ = connection.Close() })
	}
	return Socket{connection}, response.StatusCode
}

// OpenSocket returns a signed-out socket. It first waits for the server's Redis subscription, whose
// start would send the socket a resync.
func (s *Server) OpenSocket(tb testing.TB) Socket {
	tb.Helper()
	s.Log.WaitForText(tb, "Redis subscription started")
	socket, status := s.DialSocket(tb)
	require.NotNil(tb, socket.Conn, "handshake status is %d", status)
	return socket
}

// OpenSocket returns a socket that is authenticated with the device's token.
func (c Client) OpenSocket(tb testing.TB) Socket {
	tb.Helper()
	socket := c.Server.OpenSocket(tb)
	socket.SendToken(tb, c.SessionToken)
	socket.RequireMessage(tb, apigen.LiveServerMessageTypeReady)
	return socket
}

// SendToken sends an authenticate message.
func (s Socket) SendToken(tb testing.TB, sessionToken string) {
	tb.Helper()
	message := apigen.LiveClientMessage{Type: apigen.LiveClientMessageTypeAuthenticate, SessionToken: sessionToken}
	require.NoError(tb, s.WriteJSON(message))
}

// WatchPlaces sends a watch_places message, and requires that the next message is its answer.
func (s Socket) WatchPlaces(tb testing.TB, placeIDs ...string) {
	tb.Helper()
	message := apigen.WatchPlacesMessage{Type: apigen.WatchPlacesMessageTypeWatchPlaces, PlaceIds: placeIDs}
	require.NoError(tb, s.WriteJSON(message))
	s.RequireMessage(tb, apigen.LiveServerMessageTypeWatching)
}

// ReadPlaceChange requires that the next message is a place_changed, and returns it.
func (s Socket) ReadPlaceChange(tb testing.TB) apigen.PlaceChangedMessage {
	tb.Helper()
	message, err := readNextMessage[apigen.PlaceChangedMessage](s)
	require.NoError(tb, err)
	require.Equal(tb, apigen.PlaceChangedMessageTypePlaceChanged, message.Type)
	return message
}

// RequireMessage requires that the next message has expectedType.
func (s Socket) RequireMessage(tb testing.TB, expectedType apigen.LiveServerMessageType) {
	tb.Helper()
	message, err := readNextMessage[apigen.LiveServerMessage](s)
	require.NoError(tb, err)
	require.Equal(tb, expectedType, message.Type)
}

// RequireClose requires that the server closes the socket with expectedCode, before any message.
func (s Socket) RequireClose(tb testing.TB, expectedCode int) {
	tb.Helper()
	message, err := readNextMessage[apigen.LiveServerMessage](s)
	require.True(tb, websocket.IsCloseError(err, expectedCode), "message is %v, error is %v", message, err)
}

func readNextMessage[Message any](socket Socket) (message Message, err error) {
	if err = socket.SetReadDeadline(time.Now().Add(WaitTimeout)); err == nil {
		err = socket.ReadJSON(&message)
	}
	return message, err
}
