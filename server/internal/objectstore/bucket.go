// Package objectstore keeps files in one bucket of an S3-compatible service.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

const (
	// Two attempts of responseTimeout fit in the app's 15 s request timeout.
	maxAttemptCount = 2
	responseTimeout = 5 * time.Second
	// writeTimeout also ends an upload to a service that has stopped reading.
	writeTimeout = 12 * time.Second
	// transferTimeout includes the time that a slow client takes to read a streamed object.
	transferTimeout = time.Minute
)

// ErrUnavailable wraps every failure of the service.
var ErrUnavailable = errors.New("object storage is unavailable")

// Config locates a bucket. Endpoint is empty for Amazon S3.
type Config struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Object is the content of a key. The caller must close Body.
type Object struct {
	Body      io.ReadCloser
	ByteCount int64
}

// Bucket reads, writes and deletes objects.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns a Bucket that connects on first use.
func NewBucket(config Config) *Bucket {
	options := s3.Options{
		Region:           config.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle:     true,
		RetryMaxAttempts: maxAttemptCount,
		HTTPClient: awshttp.NewBuildableClient().
			WithTimeout(transferTimeout).
			WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = responseTimeout }).
			WithTransportOptions(func(transport *http.Transport) { transport.ResponseHeaderTimeout = responseTimeout }),
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
	}
	return &Bucket{client: s3.New(options), name: config.Bucket}
}

// PutObject stores content at key. The SDK seeks in content to sign and to retry the request.
func (b *Bucket) PutObject(ctx context.Context, key string, content io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if _, err := b.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &b.name, Key: &key, Body: content}); err != nil {
		return wrapError(key, err)
	}
	return nil
}

// OpenObject starts to download key.
func (b *Bucket) OpenObject(ctx context.Context, key string) (Object, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return Object{}, wrapError(key, err)
	}
	return Object{Body: output.Body, ByteCount: aws.ToInt64(output.ContentLength)}, nil
}

// DeleteObject deletes key. It also succeeds if key does not exist.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return wrapError(key, err)
	}
	return nil
}

func wrapError(key string, err error) error {
	return fmt.Errorf("%w: key %q: %w", ErrUnavailable, key, err)
}
