// Package httpapi serves the API that openapi.yaml describes. Each resource has one file, which
// implements its operations as methods of handler. A handler returns domain errors unchanged, and
// errors.go maps them to responses.
package httpapi

import (
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"sumac/internal/account"
	"sumac/internal/apigen"
	"sumac/internal/billing"
	"sumac/internal/city"
	"sumac/internal/config"
	"sumac/internal/contribution"
	"sumac/internal/dinerphoto"
	"sumac/internal/directions"
	"sumac/internal/favorite"
	"sumac/internal/job"
	"sumac/internal/live"
	"sumac/internal/metrics"
	"sumac/internal/photo"
	"sumac/internal/place"
	"sumac/internal/preference"
	"sumac/internal/report"
	"sumac/internal/search"
	"sumac/internal/web"
)

// Dependencies holds what the handlers call.
type Dependencies struct {
	Logger         *slog.Logger
	Now            func() time.Time
	Pool           *sql.DB
	Accounts       *account.Service
	Billing        *billing.Service
	Cities         *city.Service
	DinerPhotos    *dinerphoto.Service
	Contributions  *contribution.Service
	Directions     *directions.Service
	Favorites      *favorite.Store
	Jobs           *job.Queue
	Metrics        *metrics.Registry
	ModerationSite *web.ModerationSite
	Notifier       *live.Notifier
	Photos         *photo.Service
	PhotoSigner    *photo.Signer
	Places         *place.Service
	Preferences    *preference.Store
	Reports        *report.Service
	Search         *search.Service
	Site           *web.Site
	Sockets        *live.Server
}

// handler implements apigen.StrictServerInterface.
type handler struct {
	Dependencies
}

func init() {
	// The mode is global to Gin, and its default prints every route to standard output.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the router with every route and middleware.
func NewRouter(settings config.Config, dependencies Dependencies) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	compressResponse, err := newCompressor()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	// Without the fallback, a handler's context has neither the request's values nor its cancellation.
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}

	router.Use(
		newRequestLogger(dependencies.Logger),
		newLatencyRecorder(dependencies.Metrics),
		gin.CustomRecoveryWithWriter(nil, abortWithPanic),
		compressResponse,
		setDefaultHeaders,
	)
	limitRate := newRateLimiter(settings.RateLimitPerMinute)

	// Routes added before the CORS middleware are outside it, so it cannot refuse a form post to them.
	dependencies.Site.RegisterRoutes(router.Group("", limitRate))
	dependencies.ModerationSite.RegisterRoutes(router.Group("", limitRate))
	router.POST(AuthCallbackPath, limitRate, newBodyLimiter(maxAuthCallbackBytes), forwardAuthCallback)

	if len(settings.CORSAllowedOrigins) > 0 {
		router.Use(newCORS(settings.CORSAllowedOrigins))
	}
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errRouteNotFound) })

	handlers := &handler{dependencies}
	router.GET(livePath, limitRate, handlers.openLiveSocket)
	api := router.Group("",
		limitRate,
		newAuthenticator(operations, dependencies.Accounts),
		newOperationBodyLimiter(operations),
		newRequestValidator(operations),
	)
	registerOperations(api, handlers)
	return router, nil
}

// registerOperations replaces every generated error handler, since each has its own body format.
func registerOperations(router gin.IRouter, operations apigen.StrictServerInterface) {
	middlewares := []apigen.StrictMiddlewareFunc{copyContext}
	server := apigen.NewStrictHandlerWithOptions(operations, middlewares, apigen.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	apigen.RegisterHandlersWithOptions(router, server, apigen.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
}

// copyContext gives an operation its own context. Gin reuses the original for a later request,
// while goroutines of database/sql and net/http can still be reading it.
func copyContext(next apigen.StrictHandlerFunc, _ string) apigen.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func newCORS(allowedOrigins []string) gin.HandlerFunc {
	options := cors.DefaultConfig()
	options.AllowOrigins = allowedOrigins
	options.AddAllowHeaders("Authorization")
	return cors.New(options)
}
