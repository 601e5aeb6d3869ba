package config_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":         "postgres:///sumac",
		"REDIS_URL":            "redis://redis.example",
		"PUBLIC_URL":           "https://sumac.example",
		"SIGNING_SECRET":       "0123456789abcdef0123456789abcdef",
		"GOOGLE_MAPS_API_KEY":  "key",
		"S3_BUCKET":            "sumac",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST":            "smtp.example",
		"MAIL_FROM":            "moderation@sumac.example",
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.ListenAddress)
	assert.Equal(t, 24*time.Hour, settings.PlaceFreshness)
	assert.Equal(t, 6, settings.SearchMaxRounds)
	assert.Equal(t, 2000, settings.ProviderDailyBudget)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSAllowedOrigins)
}

func TestLoadReportsEveryBadVariableAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{"SEARCH_MAX_ROUNDS": "many"})

	for _, expected := range []string{
		"DATABASE_URL is not set", "PUBLIC_URL is not set", "SIGNING_SECRET is not set",
		"REDIS_URL is not set", "GOOGLE_MAPS_API_KEY is not set", `SEARCH_MAX_ROUNDS is "many"`,
		"S3_BUCKET is not set", "S3_SECRET_ACCESS_KEY is not set", "SMTP_HOST is not set",
	} {
		assert.ErrorContains(t, err, expected)
	}
}

func TestLoadNamesTheVariableAndItsValue(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_MAX_CONNECTIONS":  "0",
		"LISTEN_ADDRESS":            "8080",
		"METRICS_ADDRESS":           "9464",
		"PROVIDER_DAILY_BUDGET":     "0",
		"PUBLIC_URL":                "https://sumac.example/api",
		"RATE_LIMIT_PER_MINUTE":     "-1",
		"TRUSTED_PROXIES":           "10.0.0.0/8,proxy",
		"CORS_ALLOWED_ORIGINS":      "sumac.example",
		"GOOGLE_MAPS_BASE_URL":      "localhost:9000",
		"PLACE_FRESHNESS":           "1 day",
		"PLACE_RETENTION":           "23h",
		"S3_ENDPOINT":               "s3.example",
		"SMTP_HOST":                 "smtp.example:587",
		"SMTP_PORT":                 "70000",
		"SMTP_SECURITY":             "ssl",
		"MAIL_FROM":                 "moderation",
		"APPLE_TEAM_ID":             "team",
		"ANDROID_CERT_FINGERPRINTS": "AB:CD",
		"SUPPORT_EMAIL":             "Help <help@sumac.example>",
		"MAX_SOCKETS":               "0",
		"GOOGLE_CLIENT_IDS":         "web,,ios",
		"APP_STORE_URL":             "store.example",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := loadWith(map[string]string{variable: value})

			assert.ErrorContains(t, err, variable+` is "`+value+`": expected`)
		})
	}
}

func TestLoadRefusesABadSecretWithoutEchoingIt(t *testing.T) {
	for name, testCase := range map[string]struct{ variable, value string }{
		"short secret":        {"SIGNING_SECRET", "hunter2-abcdefghij"},
		"repetitive secret":   {"SIGNING_SECRET", "hunter2hunter2hunter2hunter2hunter2"},
		"malformed Redis URL": {"REDIS_URL", "redis://:hunter2@host:port"},
		"malformed URL":       {"DATABASE_URL", "postgres://sumac:hunter2@host:port/sumac"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWith(map[string]string{testCase.variable: testCase.value})

			require.ErrorContains(t, err, testCase.variable+" is invalid")
			assert.NotContains(t, err.Error(), "hunter2")
		})
	}
}

func TestAppleSignInRequiresTheKeyThatRevokesTokens(t *testing.T) {
	_, err := loadWith(map[string]string{"APPLE_CLIENT_IDS": "app.sumac.web"})

	for _, variable := range []string{"APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"} {
		assert.ErrorContains(t, err, variable+" is not set")
	}
}

func TestLoadAcceptsSpacesInLists(t *testing.T) {
	settings, err := loadWith(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, 192.0.2.1"})

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, settings.TrustedProxies)
}

func TestLoadRemovesTheTrailingSlashOfThePublicURL(t *testing.T) {
	settings, err := loadWith(map[string]string{"PUBLIC_URL": "https://sumac.example/"})

	require.NoError(t, err)
	assert.Equal(t, "https://sumac.example", settings.PublicURL)
}
