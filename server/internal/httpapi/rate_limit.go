package httpapi

import (
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/go-chi/httprate"
)

const (
	// photoPathSegment marks the routes that serve images.
	photoPathSegment = "/photos/"
	// photoLimitMultiplier sizes the separate photo limit: one search leads to dozens of photos.
	photoLimitMultiplier = 10
)

// newRateLimiter returns a middleware that limits each client address, or each /64 for IPv6.
// Health checks are exempt.
func newRateLimiter(requestsPerMinute int) gin.HandlerFunc {
	defaultLimiter := httprate.NewRateLimiter(requestsPerMinute, time.Minute)
	photoLimiter := httprate.NewRateLimiter(requestsPerMinute*photoLimitMultiplier, time.Minute)

	return func(c *gin.Context) {
		route := c.FullPath()
		if route == "/healthz" || route == "/readyz" {
			return
		}
		limiter := defaultLimiter
		if strings.Contains(route, photoPathSegment) {
			limiter = photoLimiter
		}
		if limiter.OnLimit(c.Writer, c.Request, httprate.CanonicalizeIP(c.ClientIP())) {
			abortWithError(c, errRateLimited)
		}
	}
}
