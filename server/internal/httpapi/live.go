package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

const livePath = "/live"

// openLiveSocket handles GET /live. A generated handler cannot take over its connection.
func (h *handler) openLiveSocket(c *gin.Context) {
	// The upgrade bypasses Gin's writer, which gives the request log its status.
	c.Status(http.StatusSwitchingProtocols)
	if err := h.Sockets.ServeSocket(c.Writer, c.Request, getClientAddress(c)); err != nil {
		abortWithError(c, err)
	}
}
