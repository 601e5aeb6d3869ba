package httpapi

import (
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/go-chi/httprate"
)

const (
	// photoPathSegment marks the routes that serve images.
	photoPathSegment = "photos/"
	// photoLimitMultiplier sizes the separate photo limit: one search leads to dozens of photos.
	photoLimitMultiplier = 10
	// signInLimitDivisor sizes the separate sign-in limit: each bad signature downloads the keys again.
	signInLimitDivisor = 10
)

// newRateLimiter returns a middleware that limits each client address. Health checks are exempt.
func newRateLimiter(requestsPerMinute int) gin.HandlerFunc {
	defaultLimiter := httprate.NewRateLimiter(requestsPerMinute, time.Minute)
	photoLimiter := httprate.NewRateLimiter(requestsPerMinute*photoLimitMultiplier, time.Minute)
	signInLimiter := httprate.NewRateLimiter(max(1, requestsPerMinute/signInLimitDivisor), time.Minute)

	return func(c *gin.Context) {
		limiter := defaultLimiter
		switch route := c.FullPath(); {
		case route == "/healthz" || route == "/readyz":
			return
		case route == "/auth/apple" || route == "/auth/google":
			limiter = signInLimiter
		case strings.Contains(route, photoPathSegment):
			limiter = photoLimiter
		}
		if limiter.OnLimit(c.Writer, c.Request, getClientAddress(c)) {
			abortWithError(c, errRateLimited)
		}
	}
}

// getClientAddress returns what limits are counted by: the client's address, or its /64 for IPv6.
func getClientAddress(c *gin.Context) string {
	return httprate.CanonicalizeIP(c.ClientIP())
}
