package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
)

// StartMetricsServer serves GET /metrics at metricsAddress in the background, until Close. It does
// nothing if metricsAddress is empty.
func (a *App) StartMetricsServer(ctx context.Context, metricsAddress string) error {
	if metricsAddress == "" {
		return nil
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", metricsAddress)
	if err != nil {
		return fmt.Errorf("bind METRICS_ADDRESS: %w", err)
	}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", a.metrics.Handler)
	a.metricsServer = a.newHTTPServer(mux)
	go func() {
		if err := a.metricsServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			a.logger.ErrorContext(ctx, "metrics server failed", "error", err)
		}
	}()
	a.logger.InfoContext(ctx, "metrics listening", "address", listener.Addr().String())
	return nil
}
