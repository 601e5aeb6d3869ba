package faultproxy

import (
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// StartForPostgreSQL returns a Proxy for the server of databaseURL, and the URL that leads through it.
func StartForPostgreSQL(tb testing.TB, databaseURL string) (*Proxy, string) {
	tb.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(tb, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	proxy := Start(tb, network, address)
	return proxy, proxy.replaceHost(tb, databaseURL)
}

// StartForRedis returns a Proxy for the server of redisURL, and the URL that leads through it.
func StartForRedis(tb testing.TB, redisURL string) (*Proxy, string) {
	tb.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(tb, err)
	proxy := Start(tb, options.Network, options.Addr)
	return proxy, proxy.replaceHost(tb, redisURL)
}

func (p *Proxy) replaceHost(tb testing.TB, serviceURL string) string {
	tb.Helper()
	parsed, err := url.Parse(serviceURL)
	require.NoError(tb, err)
	query := parsed.Query()
	// In a PostgreSQL URL, this parameter overrides the host.
	query.Del("host")
	parsed.Host, parsed.RawQuery = p.Address, query.Encode()
	return parsed.String()
}
