package web

import (
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
)

// The privacy page lists all that is stored about a person, so a new table of users' data changes it.
var (
	privacyPage = parsePage("privacy")
	termsPage   = parsePage("terms")
)

func (s *Site) newLegalPageHandler(page *template.Template) gin.HandlerFunc {
	return func(c *gin.Context) {
		renderPage(c, http.StatusOK, page, gin.H{"SupportEmail": s.Settings.SupportEmail})
	}
}
