package config

import (
	"crypto/elliptic"
	"net"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strconv"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

var (
	appleIDPattern     = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	phrasePattern      = regexp.MustCompile(`^([a-z ._-]+|[A-Z ._-]+)$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

func areAllValid(values []string, isValid func(string) bool) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !isValid(value) })
}

func isDatabaseURL(value string) bool {
	_, err := pgx.ParseConfig(value)
	return value != "" && err == nil
}

func isRedisURL(value string) bool {
	_, err := redis.ParseURL(value)
	return err == nil
}

func isApplePrivateKey(value string) bool {
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(value))
	return err == nil && key.Curve == elliptic.P256()
}

func isListenAddress(value string) bool {
	_, port, splitErr := net.SplitHostPort(value)
	_, portErr := strconv.ParseUint(port, 10, 16)
	return splitErr == nil && portErr == nil
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && isHTTPURL(value) && value == parsed.Scheme+"://"+parsed.Host
}

func isOriginOrWildcard(value string) bool {
	return value == "*" || isOrigin(value)
}

func isIPOrCIDR(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}

// isStrongSecret refuses short values and long ones that only repeat a few characters.
func isStrongSecret(value string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(value))))
	return len(value) >= minSecretLength && len(distinctBytes) >= minSecretDistinctBytes
}
