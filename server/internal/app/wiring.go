package app

import (
	"database/sql"

	"github.com/gin-gonic/gin"

	"sumac/internal/config"
	"sumac/internal/httpapi"
	"sumac/internal/photo"
)

// buildRouter constructs each service and passes it to the router.
func buildRouter(settings config.Config, options Options, pool *sql.DB) (*gin.Engine, error) {
	return httpapi.NewRouter(settings, httpapi.Dependencies{
		Logger:      options.Logger,
		Now:         options.Now,
		Pool:        pool,
		PhotoSigner: photo.NewSigner(settings.SigningSecret),
	})
}
