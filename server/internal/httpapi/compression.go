package httpapi

import (
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
)

// minCompressedBytes is the size below which gzip gives a negligible reduction.
const minCompressedBytes = 256

// newCompressor returns a middleware that gzips every response but images. It takes its megabyte of
// buffers only to write. gin-contrib/gzip holds them while a request waits for PostgreSQL or Google.
func newCompressor() (gin.HandlerFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.ContentTypeFilter(func(contentType string) bool { return !strings.HasPrefix(contentType, "image/") }),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return func(c *gin.Context) {
		original := c.Writer
		defer func() { c.Writer = original }()
		wrapHandler(http.HandlerFunc(func(compressor http.ResponseWriter, _ *http.Request) {
			c.Writer = compressingWriter{ResponseWriter: original, compressor: compressor}
			c.Next()
		}))(original, c.Request)
	}, nil
}

// compressingWriter sends the body through compressor. Gin keeps the status until the first write.
type compressingWriter struct {
	gin.ResponseWriter
	compressor io.Writer
}

func (w compressingWriter) Write(data []byte) (int, error) { return w.compressor.Write(data) }

func (w compressingWriter) WriteString(text string) (int, error) { return w.Write([]byte(text)) }
