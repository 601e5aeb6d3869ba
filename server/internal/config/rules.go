package config

import (
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

var (
	appleTeamIDPattern = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

// rule is the result of checking one variable.
type rule struct {
	variable    string
	isSatisfied bool
	expected    string
	isSecret    bool
}

func newRule(variable string, isSatisfied bool, expected string) rule {
	return rule{variable: variable, isSatisfied: isSatisfied, expected: expected}
}

func newSecretRule(variable string, isSatisfied bool, expected string) rule {
	return rule{variable: variable, isSatisfied: isSatisfied, expected: expected, isSecret: true}
}

func (c Config) evaluateRules() []rule {
	return []rule{
		newSecretRule("DATABASE_URL", isDatabaseURL(c.DatabaseURL), "a PostgreSQL URL"),
		newRule("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections > 0, "a positive integer"),
		newRule("LISTEN_ADDRESS", isListenAddress(c.ListenAddress), "host:port or :port"),
		newRule("PUBLIC_URL", isOrigin(strings.TrimSuffix(c.PublicURL, "/")),
			"an http or https URL without a path"),
		newRule("RATE_LIMIT_PER_MINUTE", c.RateLimitPerMinute > 0, "a positive integer"),
		newRule("TRUSTED_PROXIES", areAllValid(c.TrustedProxies, isIPOrCIDR),
			"comma-separated IP addresses or CIDR ranges"),
		newRule("CORS_ALLOWED_ORIGINS", areAllValid(c.CORSAllowedOrigins, isOriginOrWildcard),
			"comma-separated origins, or *"),
		newSecretRule("SIGNING_SECRET", isStrongSecret(c.SigningSecret),
			"at least 32 random characters, as from `openssl rand -hex 32`"),
		newSecretRule("GOOGLE_MAPS_API_KEY", c.GoogleMapsAPIKey != "", "a Google Maps Platform key"),
		newRule("GOOGLE_MAPS_BASE_URL", c.GoogleMapsBaseURL == "" || isHTTPURL(c.GoogleMapsBaseURL),
			"an http or https URL"),
		newRule("PLACE_FRESHNESS", c.PlaceFreshness > 0, "a positive duration, such as 24h"),
		newRule("SEARCH_MAX_ROUNDS", c.SearchMaxRounds > 0, "a positive integer"),
		newRule("APPLE_TEAM_ID", c.AppleTeamID == "" || appleTeamIDPattern.MatchString(c.AppleTeamID),
			"10 upper-case letters and digits"),
		newRule("ANDROID_CERT_FINGERPRINTS", areAllValid(c.AndroidCertFingerprints, fingerprintPattern.MatchString),
			"comma-separated SHA-256 fingerprints in the form AB:CD:..."),
		newRule("APP_STORE_URL", c.AppStoreURL == "" || isHTTPURL(c.AppStoreURL), "an http or https URL"),
		newRule("PLAY_STORE_URL", c.PlayStoreURL == "" || isHTTPURL(c.PlayStoreURL), "an http or https URL"),
	}
}

func (r rule) describeViolation(value string) string {
	switch {
	case value == "":
		return fmt.Sprintf("%s is not set: expected %s", r.variable, r.expected)
	case r.isSecret:
		return fmt.Sprintf("%s is invalid: expected %s", r.variable, r.expected)
	default:
		return fmt.Sprintf("%s is %q: expected %s", r.variable, value, r.expected)
	}
}

func areAllValid(values []string, isValid func(string) bool) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !isValid(value) })
}

func isDatabaseURL(value string) bool {
	_, err := pgx.ParseConfig(value)
	return value != "" && err == nil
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
