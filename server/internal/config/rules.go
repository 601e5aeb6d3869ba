package config

import (
	"fmt"
	"math"
	"slices"
	"strings"

	"sumac/internal/textinput"
)

const expectedRandomValue = "at least 32 random characters, as from `openssl rand -hex 32`"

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
	// Sign in with Apple needs the key, because account deletion must revoke its token.
	hasAppleSignIn := len(c.AppleClientIDs) > 0
	return []rule{
		newSecretRule("DATABASE_URL", isDatabaseURL(c.DatabaseURL), "a PostgreSQL URL"),
		newRule("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections > 0, "a positive integer"),
		newSecretRule("REDIS_URL", isRedisURL(c.RedisURL), "a redis:// or rediss:// URL"),
		newRule("JOB_QUEUE", c.JobQueue != "", "a queue name"),
		newRule("LISTEN_ADDRESS", isListenAddress(c.ListenAddress), "host:port or :port"),
		newRule("METRICS_ADDRESS", c.MetricsAddress == "" || isListenAddress(c.MetricsAddress), "host:port or :port"),
		newRule("PUBLIC_URL", isOrigin(strings.TrimSuffix(c.PublicURL, "/")),
			"an http or https URL without a path"),
		newRule("RATE_LIMIT_PER_MINUTE", c.RateLimitPerMinute > 0, "a positive integer"),
		newRule("TRUSTED_PROXIES", areAllValid(c.TrustedProxies, isIPOrCIDR),
			"comma-separated IP addresses or CIDR ranges"),
		newRule("CORS_ALLOWED_ORIGINS", areAllValid(c.CORSAllowedOrigins, isOriginOrWildcard),
			"comma-separated origins, or *"),
		newSecretRule("SIGNING_SECRET", isStrongSecret(c.SigningSecret), expectedRandomValue),
		newRule("SUPPORT_EMAIL", c.SupportEmail == "" || textinput.IsEmailAddress(c.SupportEmail), "an email address"),
		newRule("MAX_SOCKETS", c.MaxSockets > 0, "a positive integer"),
		newRule("MAX_SOCKETS_PER_ADDRESS", c.MaxSocketsPerAddress > 0, "a positive integer"),
		newRule("GOOGLE_CLIENT_IDS", !slices.Contains(c.GoogleClientIDs, ""), "comma-separated OAuth client ids"),
		newRule("APPLE_CLIENT_IDS", !slices.Contains(c.AppleClientIDs, ""), "comma-separated Services IDs"),
		newRule("APPLE_KEY_ID", !hasAppleSignIn || appleIDPattern.MatchString(c.AppleKeyID),
			"10 upper-case letters and digits"),
		newSecretRule("APPLE_PRIVATE_KEY", !hasAppleSignIn || isApplePrivateKey(c.ApplePrivateKey),
			"the content of the .p8 file of APPLE_KEY_ID"),
		newSecretRule("GOOGLE_MAPS_API_KEY", c.GoogleMapsAPIKey != "", "a Google Maps Platform key"),
		newRule("GOOGLE_MAPS_BASE_URL", c.GoogleMapsBaseURL == "" || isHTTPURL(c.GoogleMapsBaseURL),
			"an http or https URL"),
		newRule("PROVIDER_DAILY_BUDGET", c.ProviderDailyBudget > 0, "a positive integer"),
		newRule("PLACE_FRESHNESS", c.PlaceFreshness > 0, "a positive duration, such as 24h"),
		newRule("PLACE_RETENTION", c.PlaceRetention >= c.PlaceFreshness, "a duration of at least PLACE_FRESHNESS, such as 720h"),
		newRule("SEARCH_MAX_ROUNDS", c.SearchMaxRounds > 0, "a positive integer"),
		newRule("S3_ENDPOINT", c.S3Endpoint == "" || isHTTPURL(c.S3Endpoint), "an http or https URL"),
		newRule("S3_BUCKET", c.S3Bucket != "", "a bucket name"),
		newSecretRule("S3_ACCESS_KEY_ID", c.S3AccessKeyID != "", "an access key id for S3_BUCKET"),
		newSecretRule("S3_SECRET_ACCESS_KEY", c.S3SecretAccessKey != "", "the secret of S3_ACCESS_KEY_ID"),
		newRule("SMTP_HOST", c.SMTPHost != "" && !strings.ContainsAny(c.SMTPHost, ":/"), "a host name without a scheme or port"),
		newRule("SMTP_PORT", c.SMTPPort > 0 && c.SMTPPort <= math.MaxUint16, "a port number"),
		newRule("SMTP_SECURITY", slices.Contains([]string{SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone}, c.SMTPSecurity),
			"starttls, tls or none"),
		newSecretRule("SMTP_PASSWORD", (c.SMTPPassword == "") == (c.SMTPUsername == ""),
			"a password if and only if SMTP_USERNAME is set"),
		newRule("MAIL_FROM", textinput.IsEmailAddress(c.MailFrom), "an email address"),
		newRule("APPLE_TEAM_ID", (c.AppleTeamID == "" && !hasAppleSignIn) || appleIDPattern.MatchString(c.AppleTeamID),
			"10 upper-case letters and digits"),
		newRule("ANDROID_CERT_FINGERPRINTS", areAllValid(c.AndroidCertFingerprints, fingerprintPattern.MatchString),
			"comma-separated SHA-256 fingerprints in the form AB:CD:..."),
		newRule("APP_STORE_URL", c.AppStoreURL == "" || isHTTPURL(c.AppStoreURL), "an http or https URL"),
		newRule("PLAY_STORE_URL", c.PlayStoreURL == "" || isHTTPURL(c.PlayStoreURL), "an http or https URL"),
	}
}

// evaluateProductionRules also refuses a phrase as the secret. Placeholders have that form, and so
// do the secrets of development and tests, which are public.
func (c Config) evaluateProductionRules() []rule {
	return append(c.evaluateRules(),
		newSecretRule("SIGNING_SECRET", !phrasePattern.MatchString(c.SigningSecret), expectedRandomValue))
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
