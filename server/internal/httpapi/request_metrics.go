package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sumac/internal/metrics"
)

// newLatencyRecorder returns a middleware that records each request by its route pattern.
func newLatencyRecorder(registry *metrics.Registry) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		// The duration of an upgraded request is the lifetime of its socket, not a latency.
		if status := c.Writer.Status(); status != http.StatusSwitchingProtocols {
			registry.RecordRequest(c.Request.Method, c.FullPath(), status, time.Since(startedAt))
		}
	}
}
