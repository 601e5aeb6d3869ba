// Package fakes3 runs gofakes3 with one bucket. It checks no signature, so it listens on loopback.
package fakes3

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

const bucketName = "sumac"

// Server is a running stand-in for S3.
type Server struct {
	*httptest.Server
	// IsDown makes every request fail with 503.
	IsDown atomic.Bool

	backend gofakes3.Backend
}

// Start serves the objects in dataDirectory on a free port, and points environment at it.
func Start(environment map[string]string, dataDirectory string) (*Server, error) {
	objects, objectsErr := s3afero.FsPath(filepath.Join(dataDirectory, "objects"), s3afero.FsPathCreateAll)
	metadata, metadataErr := s3afero.FsPath(filepath.Join(dataDirectory, "metadata"), s3afero.FsPathCreateAll)
	if err := errors.Join(objectsErr, metadataErr); err != nil {
		return nil, fmt.Errorf("open dataDirectory %q: %w", dataDirectory, err)
	}
	backend, err := s3afero.SingleBucket(bucketName, objects, metadata)
	if err != nil {
		return nil, fmt.Errorf("create bucket: %w", err)
	}

	server := &Server{backend: backend}
	handler := gofakes3.New(backend).Server()
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.IsDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	maps.Copy(environment, map[string]string{
		"S3_ENDPOINT":          server.URL,
		"S3_BUCKET":            bucketName,
		"S3_ACCESS_KEY_ID":     "stand-in",
		"S3_SECRET_ACCESS_KEY": "stand-in",
	})
	return server, nil
}

// ListKeys returns the key of every object.
func (s *Server) ListKeys() ([]string, error) {
	list, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, err
	}
	var keys []string
	for _, object := range list.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}
