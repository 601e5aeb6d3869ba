package directions

import (
	"sumac/internal/googlemaps"
	"sumac/internal/tier"
)

// Route is the provider's route with only the steps that the caller may see.
type Route struct {
	googlemaps.Route
	// StepCount includes the locked steps.
	StepCount int
}

func buildRoute(source googlemaps.Route, limits tier.Limits) Route {
	source.Steps = mergeStepsWithoutInstruction(source.Steps)
	route := Route{Route: source, StepCount: len(source.Steps)}
	if !limits.HasRouteSteps {
		route.Steps = nil
	}
	return route
}

// mergeStepsWithoutInstruction removes each step that has no text, and adds its distance to the
// preceding step.
func mergeStepsWithoutInstruction(steps []googlemaps.RouteStep) []googlemaps.RouteStep {
	var merged []googlemaps.RouteStep
	for _, step := range steps {
		if step.Instruction != "" {
			merged = append(merged, step)
		} else if len(merged) > 0 {
			merged[len(merged)-1].DistanceM += step.DistanceM
		}
	}
	return merged
}
