package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sumac/internal/imagefile"
)

const (
	// maxBodyBytes fits the largest valid batch of favorites.
	maxBodyBytes = 2 << 20
	// maxUploadBodyBytes fits the largest valid photo and the rest of its form.
	maxUploadBodyBytes = imagefile.MaxByteCount + 64<<10
)

// newOperationBodyLimiter returns a middleware that applies the body limit of each operation.
func newOperationBodyLimiter(operations operationIndex) gin.HandlerFunc {
	limitBody, limitUpload := newBodyLimiter(maxBodyBytes), newBodyLimiter(maxUploadBodyBytes)
	return func(c *gin.Context) {
		if isUpload(operations.findOperation(c).route) {
			limitUpload(c)
		} else {
			limitBody(c)
		}
	}
}

// newBodyLimiter returns a middleware that makes a read past maxBytes of the body fail.
func newBodyLimiter(maxBytes int64) gin.HandlerFunc {
	return func(c *gin.Context) { c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes) }
}
