package web

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
)

const contentSecurityPolicy = "default-src 'self'; script-src 'none'; base-uri 'none'; " +
	"form-action 'self'; frame-ancestors 'none'"

//go:embed templates
var templateFiles embed.FS

// parsePage returns the shared layout with the blocks that templates/<name>.gohtml defines.
func parsePage(name string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.gohtml", "templates/"+name+".gohtml"))
}

// renderPage buffers the page, so that a template error never sends half of one.
func renderPage(c *gin.Context, status int, page *template.Template, data any) {
	var body bytes.Buffer
	if err := page.Execute(&body, data); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	// A referrer would tell a restaurant's website that the visitor came from a diet app.
	c.Header("Referrer-Policy", "same-origin")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}
