package app

import (
	"database/sql"

	"github.com/gin-gonic/gin"

	"sumac/internal/city"
	"sumac/internal/config"
	"sumac/internal/database"
	"sumac/internal/directions"
	"sumac/internal/googlemaps"
	"sumac/internal/httpapi"
	"sumac/internal/photo"
	"sumac/internal/place"
	"sumac/internal/search"
	"sumac/internal/web"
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
	places := place.NewService(place.NewStore(db), provider, settings.PlaceFreshness, options.Now)
	photoSigner := photo.NewSigner(settings.SigningSecret)
	searchConfig := search.Config{Freshness: settings.PlaceFreshness, MaxRounds: settings.SearchMaxRounds}

	return httpapi.NewRouter(settings, httpapi.Dependencies{
		Logger:      options.Logger,
		Now:         options.Now,
		Pool:        pool,
		Cities:      city.NewService(provider),
		Directions:  directions.NewService(places, provider),
		Photos:      photo.NewService(places, provider),
		PhotoSigner: photoSigner,
		Places:      places,
		Search:      search.NewService(db, provider, searchConfig, options.Now, options.Logger),
		Site:        &web.Site{Settings: settings, Now: options.Now, Places: places, PhotoSigner: photoSigner},
	})
}
