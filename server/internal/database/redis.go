package database

import (
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

const redisTimeout = 2 * time.Second

func init() {
	// The logger is global to go-redis, and prints every failed dial of an outage to standard error.
	logging.Disable()
}

// NewRedisClient returns a client that connects on first use, so that start-up never waits for Redis.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("redisURL is not a Redis URL")
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout, options.ReadTimeout, options.WriteTimeout = redisTimeout, redisTimeout, redisTimeout
	return redis.NewClient(options), nil
}
