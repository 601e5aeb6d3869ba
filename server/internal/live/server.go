// Package live serves the WebSocket that tells the app when its data has changed. A client that
// misses a message loses nothing: it fetches again on reconnect.
package live

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"sumac/internal/account"
	"sumac/internal/pubsub"
)

const socketBufferBytes = 1024

var (
	// ErrTooManySockets means that the instance or the client's address is at its limit.
	ErrTooManySockets = errors.New("socket limit reached")
	// ErrShuttingDown means that the server accepts no more sockets.
	ErrShuttingDown = errors.New("server is shutting down")
	// ErrBadHandshake means that the request is not a WebSocket upgrade.
	ErrBadHandshake = errors.New("bad handshake")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   socketBufferBytes,
	WriteBufferSize:  socketBufferBytes,
	// No cookie authenticates a socket, so another origin gains nothing by opening one.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of ServeSocket writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Limits bounds the open sockets of one instance.
type Limits struct {
	MaxSockets           int
	MaxSocketsPerAddress int
}

// Server owns the sockets of one instance.
type Server struct {
	hub      *pubsub.Hub
	accounts *account.Service
	limits   Limits
	logger   *slog.Logger

	// ctx ends when Close is called.
	ctx         context.Context
	cancel      context.CancelFunc
	openSockets sync.WaitGroup

	mutex          sync.Mutex
	socketCount    int
	countByAddress map[string]int
}

// NewServer returns a Server whose sockets receive the events of hub. The caller must call Close.
func NewServer(hub *pubsub.Hub, accounts *account.Service, limits Limits, logger *slog.Logger) *Server {
	server := &Server{hub: hub, accounts: accounts, limits: limits, logger: logger, countByAddress: map[string]int{}}
	server.ctx, server.cancel = context.WithCancel(context.Background())
	return server
}

// ServeSocket upgrades request and serves the socket on a new goroutine, so that an open socket
// does not retain the request's stack and buffers. It returns an error if the socket never opened.
func (s *Server) ServeSocket(writer http.ResponseWriter, request *http.Request, clientAddress string) error {
	if err := s.reserveSocket(clientAddress); err != nil {
		return err
	}
	// Subscribing first means that a client misses no event after it sees the socket open.
	subscription := s.hub.Subscribe(pubsub.ResyncTopic)
	releaseResources := func() {
		subscription.Close()
		s.releaseSocket(clientAddress)
	}

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		releaseResources()
		return fmt.Errorf("%w: %w", ErrBadHandshake, err)
	}
	go func() {
		client := client{accounts: s.accounts, socket: newSocket(connection), subscription: subscription}
		closeCode := s.resolveCloseCode(client.runLoop(s.ctx))
		client.socket.closeWithCode(closeCode)
		releaseResources()
		s.logger.InfoContext(s.ctx, "socket closed", "close_code", closeCode)
	}()
	return nil
}

// CountSockets returns the number of open sockets.
func (s *Server) CountSockets() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.socketCount
}

// Close closes every socket and waits for them. http.Server.Shutdown does neither.
func (s *Server) Close() {
	s.mutex.Lock()
	s.cancel()
	s.mutex.Unlock()
	s.openSockets.Wait()
}

// resolveCloseCode returns the code for the error that ended a socket, and logs an unexpected one.
func (s *Server) resolveCloseCode(err error) int {
	const closeUnauthorized = 4401
	switch {
	case errors.Is(err, account.ErrInvalidSession):
		return closeUnauthorized
	case errors.Is(err, errProtocolViolation):
		return websocket.ClosePolicyViolation
	case errors.Is(err, errSlowClient):
		return websocket.CloseTryAgainLater
	case errors.Is(err, errDisconnected) || s.ctx.Err() != nil:
		return websocket.CloseGoingAway
	default:
		s.logger.ErrorContext(s.ctx, "socket failed", "error", err)
		return websocket.CloseInternalServerErr
	}
}

func (s *Server) reserveSocket(clientAddress string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.ctx.Err() != nil {
		return ErrShuttingDown
	}
	if s.socketCount >= s.limits.MaxSockets || s.countByAddress[clientAddress] >= s.limits.MaxSocketsPerAddress {
		return ErrTooManySockets
	}
	s.socketCount++
	s.countByAddress[clientAddress]++
	s.openSockets.Add(1)
	return nil
}

func (s *Server) releaseSocket(clientAddress string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.socketCount--
	if s.countByAddress[clientAddress]--; s.countByAddress[clientAddress] == 0 {
		delete(s.countByAddress, clientAddress)
	}
	s.openSockets.Done()
}
