package app

import (
	"sumac/internal/billing"
	"sumac/internal/budget"
	"sumac/internal/city"
	"sumac/internal/config"
	"sumac/internal/contribution"
	"sumac/internal/database"
	"sumac/internal/directions"
	"sumac/internal/favorite"
	"sumac/internal/googlemaps"
	"sumac/internal/httpapi"
	"sumac/internal/live"
	"sumac/internal/metrics"
	"sumac/internal/photo"
	"sumac/internal/place"
	"sumac/internal/preference"
	"sumac/internal/search"
	"sumac/internal/web"
)

// wireServices constructs each service and passes it to the router and the worker.
func (a *App) wireServices(settings config.Config, options Options) error {
	db, err := database.NewGORM(a.pool, options.Now)
	if err != nil {
		return err
	}
	database.SetDefaultTimeouts(db)
	accounts, err := buildAccountService(settings, options, db)
	if err != nil {
		return err
	}
	socketLimits := live.Limits{MaxSockets: settings.MaxSockets, MaxSocketsPerAddress: settings.MaxSocketsPerAddress}
	a.sockets = live.NewServer(a.hub, accounts, socketLimits, options.Logger)

	providerBudget := budget.NewDaily(db, settings.ProviderDailyBudget, options.Now)
	a.metrics = metrics.NewRegistry(metrics.Sources{Pool: a.pool, Budget: providerBudget, Sockets: a.sockets})
	provider := googlemaps.NewClient(googlemaps.Config{
		APIKey:     settings.GoogleMapsAPIKey,
		BaseURL:    settings.GoogleMapsBaseURL,
		Budget:     providerBudget,
		RecordCall: a.metrics.RecordProviderCall,
	})
	places := place.NewService(place.NewStore(db), provider, settings.PlaceFreshness, options.Now)
	photoSigner := photo.NewSigner(settings.SigningSecret)
	searchConfig := search.Config{Freshness: settings.PlaceFreshness, MaxRounds: settings.SearchMaxRounds}

	dependencies := httpapi.Dependencies{
		Logger:        options.Logger,
		Now:           options.Now,
		Pool:          a.pool,
		Accounts:      accounts,
		Billing:       billing.NewService(db, options.ReceiptVerifier),
		Cities:        city.NewService(provider),
		Contributions: contribution.NewService(db, places, options.Now),
		Directions:    directions.NewService(places, provider),
		Favorites:     favorite.NewStore(db),
		Metrics:       a.metrics,
		Notifier:      live.NewNotifier(a.relay),
		Photos:        photo.NewService(places, provider),
		PhotoSigner:   photoSigner,
		Places:        places,
		Preferences:   preference.NewStore(db),
		Search:        search.NewService(db, places, provider, searchConfig, options.Now, options.Logger),
		Site:          &web.Site{Settings: settings, Now: options.Now, Places: places, PhotoSigner: photoSigner},
		Sockets:       a.sockets,
	}
	a.wireModeration(settings, options, db, &dependencies)
	if err := a.wireWorker(settings, options, db, dependencies); err != nil {
		return err
	}
	a.Router, err = httpapi.NewRouter(settings, dependencies)
	return err
}
