package main

import (
	"fmt"

	"github.com/alicebob/miniredis/v2"
)

// startRedis starts an in-memory Redis and points environment at it, unless REDIS_URL is set.
func startRedis(environment map[string]string) (stop func(), err error) {
	if environment["REDIS_URL"] != "" {
		return func() {}, nil
	}
	standIn, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	environment["REDIS_URL"] = "redis://" + standIn.Addr()
	return standIn.Close, nil
}
