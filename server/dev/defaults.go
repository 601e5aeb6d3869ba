package main

import (
	"cmp"
	"net"
)

// applyDefaults gives a local value to each unset variable that production requires.
func applyDefaults(environment map[string]string) {
	// config.Load reports a malformed LISTEN_ADDRESS.
	_, port, _ := net.SplitHostPort(environment["LISTEN_ADDRESS"])
	port = cmp.Or(port, "8080")

	for variable, value := range map[string]string{
		"DATABASE_URL":         "postgres:///sumac_dev",
		"PUBLIC_URL":           "http://localhost:" + port,
		"SIGNING_SECRET":       "signing-secret-of-the-development-server",
		"CORS_ALLOWED_ORIGINS": "*",
		// Development servers that share a Redis must not run each other's jobs.
		"JOB_QUEUE": "sumac-dev-" + port,
	} {
		environment[variable] = cmp.Or(environment[variable], value)
	}
	// Only Google's own hosts bill calls, so only they keep the production default.
	if environment["GOOGLE_MAPS_API_KEY"] == "" || environment["GOOGLE_MAPS_BASE_URL"] != "" {
		environment["PROVIDER_DAILY_BUDGET"] = cmp.Or(environment["PROVIDER_DAILY_BUDGET"], "1000000")
	}
}
