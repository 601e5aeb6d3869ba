package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	transferTimeout   = time.Minute
	idleTimeout       = 2 * time.Minute
	// shutdownTimeout exceeds the app's 15 s request timeout, so no awaited request is cut off.
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// ListenAndServe is Serve on a new TCP listener at listenAddress.
func (a *App) ListenAndServe(ctx context.Context, listenAddress string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", listenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve accepts connections on listener until ctx is cancelled, then waits for active requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := a.newHTTPServer(a.Router)
	// Closing the sockets first lets their clients move to another instance while requests finish.
	server.RegisterOnShutdown(a.sockets.Close)
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "server listening", "address", listener.Addr().String())

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	a.logger.InfoContext(ctx, "server shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down HTTP server: %w", err)
	}
	return nil
}

func (a *App) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
}
