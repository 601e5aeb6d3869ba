// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// The values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Config holds every setting. docs/operations.md describes them, and rules.go constrains them.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL"`
	JobQueue               string `env:"JOB_QUEUE" envDefault:"sumac"`

	ListenAddress      string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress     string   `env:"METRICS_ADDRESS"`
	PublicURL          string   `env:"PUBLIC_URL"`
	RateLimitPerMinute int      `env:"RATE_LIMIT_PER_MINUTE" envDefault:"300"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
	SigningSecret      string   `env:"SIGNING_SECRET"`
	SupportEmail       string   `env:"SUPPORT_EMAIL"`

	MaxSockets           int `env:"MAX_SOCKETS" envDefault:"10000"`
	MaxSocketsPerAddress int `env:"MAX_SOCKETS_PER_ADDRESS" envDefault:"100"`

	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	AppleClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	AppleKeyID      string   `env:"APPLE_KEY_ID"`
	ApplePrivateKey string   `env:"APPLE_PRIVATE_KEY"`

	GoogleMapsAPIKey    string        `env:"GOOGLE_MAPS_API_KEY"`
	GoogleMapsBaseURL   string        `env:"GOOGLE_MAPS_BASE_URL"`
	ProviderDailyBudget int           `env:"PROVIDER_DAILY_BUDGET" envDefault:"2000"`
	PlaceFreshness      time.Duration `env:"PLACE_FRESHNESS" envDefault:"24h"`
	PlaceRetention      time.Duration `env:"PLACE_RETENTION" envDefault:"720h"`
	SearchMaxRounds     int           `env:"SEARCH_MAX_ROUNDS" envDefault:"6"`

	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`

	SMTPHost     string `env:"SMTP_HOST"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity string `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	MailFrom     string `env:"MAIL_FROM"`

	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	IOSBundleID             string   `env:"IOS_BUNDLE_ID" envDefault:"app.sumac"`
	AndroidPackageName      string   `env:"ANDROID_PACKAGE_NAME" envDefault:"app.sumac"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
}

// Load parses environment, a map from variable name to value. Its error lists every invalid
// variable, one a line, and never includes the value of a secret.
func Load(environment map[string]string) (Config, error) {
	return loadWithRules(environment, Config.evaluateRules)
}

// LoadProduction is Load with the rules that only a deployment must satisfy.
func LoadProduction(environment map[string]string) (Config, error) {
	return loadWithRules(environment, Config.evaluateProductionRules)
}

func loadWithRules(environment map[string]string, evaluateRules func(Config) []rule) (Config, error) {
	var config Config
	parseErr := env.ParseWithOptions(&config, env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[string](): trimString},
	})

	violations := describeParseErrors(parseErr)
	for _, rule := range evaluateRules(config) {
		if !rule.isSatisfied {
			violations[rule.variable] = rule.describeViolation(environment[rule.variable])
		}
	}
	if len(violations) > 0 {
		lines := slices.Sorted(maps.Values(violations))
		return Config{}, fmt.Errorf("invalid configuration:\n  %s", strings.Join(lines, "\n  "))
	}

	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	config.GoogleMapsBaseURL = strings.TrimSuffix(config.GoogleMapsBaseURL, "/")
	return config, nil
}

// trimString also applies to list items, so that "a, b" equals "a,b".
func trimString(value string) (any, error) {
	return strings.TrimSpace(value), nil
}

// describeParseErrors returns a message per variable. The library's errors name struct fields.
func describeParseErrors(err error) map[string]string {
	violations := map[string]string{}
	aggregate, _ := errors.AsType[env.AggregateError](err)
	for _, cause := range aggregate.Errors {
		parseErr, _ := errors.AsType[env.ParseError](cause)
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		variable := field.Tag.Get("env")
		violations[variable] = fmt.Sprintf("%s is invalid: %v", variable, cause)
	}
	return violations
}
