package httpapi

import (
	"context"
	"fmt"
	"time"

	"sumac/internal/apigen"
)

const readinessTimeout = 2 * time.Second

var healthyResponse = apigen.HealthyJSONResponse{Status: "ok"}

// GetLiveness handles GET /healthz.
func (h *handler) GetLiveness(
	context.Context, apigen.GetLivenessRequestObject,
) (apigen.GetLivenessResponseObject, error) {
	return apigen.GetLiveness200JSONResponse{HealthyJSONResponse: healthyResponse}, nil
}

// GetReadiness handles GET /readyz.
func (h *handler) GetReadiness(
	ctx context.Context, _ apigen.GetReadinessRequestObject,
) (apigen.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return apigen.GetReadiness200JSONResponse{HealthyJSONResponse: healthyResponse}, nil
}
