package live_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func startWithSocket(t *testing.T, environment map[string]string) (*apitest.Server, apitest.Socket) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{Environment: environment})
	return server, server.OpenSocket(t)
}

func sendText(t *testing.T, socket apitest.Socket, text string) {
	t.Helper()
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(text)))
}

func TestSocketOverALimitIsRefusedUntilAnotherCloses(t *testing.T) {
	for _, variable := range []string{"MAX_SOCKETS", "MAX_SOCKETS_PER_ADDRESS"} {
		t.Run(variable, func(t *testing.T) {
			server, socket := startWithSocket(t, map[string]string{variable: "1"})
			_, status := server.DialSocket(t)
			assert.Equal(t, http.StatusTooManyRequests, status)

			require.NoError(t, socket.Close())
			server.Log.WaitForText(t, "socket closed")

			_, status = server.DialSocket(t)
			assert.Equal(t, http.StatusSwitchingProtocols, status)
		})
	}
}

func TestUnknownMessageTypeIsIgnored(t *testing.T) {
	server, socket := startWithSocket(t, nil)

	sendText(t, socket, `{"type": "from_a_newer_app"}`)

	socket.SendToken(t, server.SignIn(t, "subject").SessionToken)
	socket.RequireMessage(t, apigen.LiveServerMessageTypeReady)
}

func TestMalformedMessageClosesTheSocket(t *testing.T) {
	_, socket := startWithSocket(t, nil)

	sendText(t, socket, "not JSON")

	socket.RequireClose(t, websocket.ClosePolicyViolation)
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	_, socket := startWithSocket(t, nil)

	// The server may close the connection before the last frame is written.
	_ = socket.WriteMessage(websocket.TextMessage, []byte(strings.Repeat(" ", 16<<10)+"{}"))

	socket.RequireClose(t, websocket.CloseMessageTooBig)
}

func TestTooManyMessagesCloseTheSocket(t *testing.T) {
	_, socket := startWithSocket(t, nil)

	for range 60 {
		sendText(t, socket, "{}")
	}

	socket.RequireClose(t, websocket.ClosePolicyViolation)
}

func TestRequestWithoutAnUpgradeIsAJSONError(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t, apitest.Options{}).Get(t, "/live")

	apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
}
