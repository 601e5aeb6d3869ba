package live

import (
	"errors"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// pingInterval is below the 60 s after which common proxies close an idle connection.
	pingInterval    = 45 * time.Second
	pongTimeout     = 60 * time.Second
	writeTimeout    = 2 * time.Second
	closeTimeout    = time.Second
	maxMessageBytes = 16 << 10
)

var errDisconnected = errors.New("client disconnected")

// socket is a connection with a goroutine that reads it. One other goroutine calls its methods.
type socket struct {
	connection *websocket.Conn
	// incoming is closed when a read fails, which includes a missed pong and an oversized message.
	incoming chan []byte
}

func newSocket(connection *websocket.Conn) socket {
	opened := socket{connection: connection, incoming: make(chan []byte)}
	go opened.readMessages()
	return opened
}

func (s socket) readMessages() {
	defer close(s.incoming)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetReadLimit(maxMessageBytes)
	s.connection.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}
	for {
		_, message, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		s.incoming <- message
	}
}

func (s socket) writeMessage(messageType int, payload []byte) error {
	if s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil ||
		s.connection.WriteMessage(messageType, payload) != nil {
		return errDisconnected
	}
	return nil
}

// closeWithCode reads on until the client answers or closeTimeout passes. Closing with unread data
// would reset the connection, and the client could miss closeCode.
func (s socket) closeWithCode(closeCode int) {
	defer s.connection.Close()
	_ = s.writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))

	timer := time.AfterFunc(closeTimeout, func() { _ = s.connection.Close() })
	defer timer.Stop()
	for isOpen := true; isOpen; {
		_, isOpen = <-s.incoming
	}
}
