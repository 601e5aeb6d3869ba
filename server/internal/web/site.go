// Package web serves what browsers and operating systems request: the page behind a shared link,
// the legal and moderation pages, their assets, and the files that associate the domain with the app.
package web

import (
	"embed"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sumac/internal/config"
	"sumac/internal/photo"
	"sumac/internal/place"
)

//go:embed static
var staticFiles embed.FS

// Site holds what the pages need.
type Site struct {
	Settings    config.Config
	Now         func() time.Time
	Places      *place.Service
	PhotoSigner *photo.Signer
}

type storeLink struct {
	Label string
	URL   string
}

// RegisterRoutes adds the site to router. Unlike the API's, these routes ignore unknown query
// parameters, because messengers append tracking parameters to links.
func (s *Site) RegisterRoutes(router gin.IRoutes) {
	// Link preview crawlers send HEAD before GET.
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/p/:placeId", s.servePlacePage)
	router.Match(readMethods, "/privacy", s.newLegalPageHandler(privacyPage))
	router.Match(readMethods, "/terms", s.newLegalPageHandler(termsPage))
	router.Match(readMethods, "/static/:fileName", serveStaticFile)
	router.Match(readMethods, "/.well-known/apple-app-site-association", s.serveAppleAssociation)
	router.Match(readMethods, "/.well-known/assetlinks.json", s.serveAndroidAssociation)
}

func (s *Site) listStoreLinks() []storeLink {
	var links []storeLink
	if s.Settings.AppStoreURL != "" {
		links = append(links, storeLink{"App Store", s.Settings.AppStoreURL})
	}
	if s.Settings.PlayStoreURL != "" {
		links = append(links, storeLink{"Google Play", s.Settings.PlayStoreURL})
	}
	return links
}

func serveStaticFile(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, staticFiles, "static/"+c.Param("fileName"))
}
