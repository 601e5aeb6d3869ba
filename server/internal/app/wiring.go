package app

import (
	"database/sql"

	"github.com/gin-gonic/gin"

	"sumac/internal/config"
	"sumac/internal/database"
	"sumac/internal/googlemaps"
	"sumac/internal/httpapi"
	"sumac/internal/photo"
	"sumac/internal/place"
	"sumac/internal/search"
)

// buildRouter constructs each service and passes it to the router.
func buildRouter(settings config.Config, options Options, pool *sql.DB) (*gin.Engine, error) {
	db, err := database.NewGORM(pool, options.Now)
	if err != nil {
		return nil, err
	}
	provider := googlemaps.NewClient(googlemaps.Config{
		APIKey:  settings.GoogleMapsAPIKey,
		BaseURL: settings.GoogleMapsBaseURL,
	})
	searchConfig := search.Config{Freshness: settings.PlaceFreshness, MaxRounds: settings.SearchMaxRounds}

	return httpapi.NewRouter(settings, httpapi.Dependencies{
		Logger:      options.Logger,
		Now:         options.Now,
		Pool:        pool,
		PhotoSigner: photo.NewSigner(settings.SigningSecret),
		Places:      place.NewService(place.NewStore(db), provider, settings.PlaceFreshness, options.Now),
		Search:      search.NewService(db, provider, searchConfig, options.Now, options.Logger),
	})
}
