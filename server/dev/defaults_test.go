package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/config"
)

func TestProductionRefusesTheDevelopmentSecret(t *testing.T) {
	environment := map[string]string{}
	applyDefaults(environment)

	_, err := config.LoadProduction(environment)

	assert.ErrorContains(t, err, "SIGNING_SECRET is invalid")
}

func TestRealProviderKeyKeepsTheProductionBudget(t *testing.T) {
	environment := map[string]string{"GOOGLE_MAPS_API_KEY": "key"}

	applyDefaults(environment)

	assert.NotContains(t, environment, "PROVIDER_DAILY_BUDGET")
}

func TestProviderAtAnotherAddressGetsTheDevelopmentBudget(t *testing.T) {
	environment := map[string]string{"GOOGLE_MAPS_API_KEY": "key", "GOOGLE_MAPS_BASE_URL": "http://localhost:9000"}

	applyDefaults(environment)

	assert.Equal(t, "1000000", environment["PROVIDER_DAILY_BUDGET"])
}
