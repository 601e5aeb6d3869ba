// Package metrics holds the Prometheus metrics of one process. Every label has a fixed set of
// values, so none can hold a position, a diet or an id.
package metrics

import (
	"context"
	"database/sql"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"sumac/internal/budget"
	"sumac/internal/googlemaps"
	"sumac/internal/live"
	"sumac/internal/search"
)

const budgetReadTimeout = 2 * time.Second

// Sources holds what the gauges read at each scrape.
type Sources struct {
	Pool    *sql.DB
	Budget  *budget.Daily
	Sockets *live.Server
}

// Registry records and serves the metrics. It is safe for concurrent use.
type Registry struct {
	// Handler serves the metrics in Prometheus's formats.
	Handler http.Handler

	requestDurations *prometheus.HistogramVec
	searches         *prometheus.CounterVec
	providerCalls    *prometheus.CounterVec
}

// NewRegistry returns a Registry with every metric.
func NewRegistry(sources Sources) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(sources.Pool, "sumac"),
	)
	factory := promauto.With(registry)
	registerGauges(factory, sources)

	return &Registry{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "sumac_http_request_duration_seconds", Help: "Latency of HTTP requests, by route pattern.",
		}, []string{"method", "route", "status"}),
		searches: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "sumac_searches_total", Help: "Answered searches, by whether the cache sufficed.",
		}, []string{"cache"}),
		providerCalls: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "sumac_provider_calls_total", Help: "Attempts to call Google.",
		}, []string{"endpoint", "outcome"}),
	}
}

func registerGauges(factory promauto.Factory, sources Sources) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sumac_open_sockets", Help: "Open WebSockets of this instance.",
	}, func() float64 { return float64(sources.Sockets.CountSockets()) })

	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sumac_provider_budget_limit_calls", Help: "PROVIDER_DAILY_BUDGET.",
	}, func() float64 { return float64(sources.Budget.MaxCallCount()) })

	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sumac_provider_budget_used_calls", Help: "Provider calls of all instances since 00:00 UTC. NaN if PostgreSQL fails.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), budgetReadTimeout)
		defer cancel()
		callCount, err := sources.Budget.CountCalls(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(callCount)
	})
}

// RecordRequest records one HTTP request. routePattern is empty if no route matched.
func (r *Registry) RecordRequest(method, routePattern string, status int, duration time.Duration) {
	if routePattern == "" {
		// A client can send any method, and each would add a series.
		method, routePattern = "any", "unmatched"
	}
	r.requestDurations.WithLabelValues(method, routePattern, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RecordSearch records one answered search.
func (r *Registry) RecordSearch(result search.Result) {
	switch {
	case result.IsStale:
		r.searches.WithLabelValues("stale").Inc()
	case result.IsCached:
		r.searches.WithLabelValues("hit").Inc()
	default:
		r.searches.WithLabelValues("miss").Inc()
	}
}

// RecordProviderCall records one attempt to call Google.
func (r *Registry) RecordProviderCall(operation string, outcome googlemaps.Outcome) {
	r.providerCalls.WithLabelValues(operation, string(outcome)).Inc()
}
