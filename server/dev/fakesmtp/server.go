// Package fakesmtp runs an SMTP server on loopback that logs and keeps messages, and delivers none.
package fakesmtp

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is an accepted message, with its body decoded.
type Message struct {
	Recipient   string
	Subject     string
	ContentType string
	Body        string
}

// Server is a running stand-in for a mail provider.
type Server struct {
	listener net.Listener
	logger   *slog.Logger

	mutex            sync.Mutex
	messages         []Message
	refusedRecipient string
}

// Start listens on a free port, and points environment at it.
func Start(ctx context.Context, environment map[string]string, logger *slog.Logger) (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("bind SMTP stand-in: %w", err)
	}
	server := &Server{listener: listener, logger: logger}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil })
	// Serve returns when Close closes the listener.
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()

	host, port, _ := net.SplitHostPort(listener.Addr().String())
	maps.Copy(environment, map[string]string{
		"SMTP_HOST": host, "SMTP_PORT": port, "SMTP_SECURITY": "none", "MAIL_FROM": "moderation@sumac.example",
	})
	return server, nil
}

// Close stops accepting connections.
func (s *Server) Close() {
	_ = s.listener.Close()
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// SetRefusedRecipient makes messages to address fail, until another or an empty one is set.
func (s *Server) SetRefusedRecipient(address string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusedRecipient = address
}

func (s *Server) isRefused(address string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return address == s.refusedRecipient
}

func (s *Server) addMessage(message Message) {
	s.logger.Info("mail received", "recipient", message.Recipient, "subject", message.Subject, "body", message.Body)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
}
