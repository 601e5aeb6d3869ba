package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

	"sumac/internal/metrics"
)

// newLatencyRecorder returns a middleware that records each request by its route pattern.
func newLatencyRecorder(registry *metrics.Registry) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		registry.RecordRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), time.Since(startedAt))
	}
}
