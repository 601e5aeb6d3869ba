package directions

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/googlemaps"
	"sumac/internal/tier"
)

func TestPremiumRouteKeepsItsSteps(t *testing.T) {
	steps := []googlemaps.RouteStep{{Instruction: "Head north"}, {Instruction: "Turn left"}}

	route := buildRoute(googlemaps.Route{Steps: steps}, tier.Premium.Limits())

	assert.Equal(t, steps, route.Steps)
	assert.Equal(t, 2, route.StepCount)
}

func TestStepWithoutInstructionExtendsThePrecedingStep(t *testing.T) {
	steps := []googlemaps.RouteStep{{}, {Instruction: "Head north", DistanceM: 100}, {DistanceM: 20}}

	route := buildRoute(googlemaps.Route{Steps: steps}, tier.Premium.Limits())

	assert.Equal(t, []googlemaps.RouteStep{{Instruction: "Head north", DistanceM: 120}}, route.Steps)
	assert.Equal(t, 1, route.StepCount)
}
