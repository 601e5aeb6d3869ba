package httpapi

import "github.com/gin-gonic/gin"

// setDefaultHeaders applies the strictest policy, which a handler may replace. The sandbox stops
// the scripts of a proxied SVG that is opened as a document.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; sandbox")
	c.Header("X-Content-Type-Options", "nosniff")
}
