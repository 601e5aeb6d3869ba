package httpapi

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
)

const (
	// AuthCallbackPath follows PUBLIC_URL in the redirect_uri that both providers are given.
	AuthCallbackPath = "/auth/callback"

	// appCallbackURL is fixed, so that no request can send a token anywhere else.
	appCallbackURL       = "sumac://auth-callback"
	maxAuthCallbackBytes = 16 << 10
)

// authCallbackFields leaves out Apple's "user", which holds a name and an email address.
var authCallbackFields = []string{"id_token", "code", "state", "error"}

// forwardAuthCallback handles POST /auth/callback.
func forwardAuthCallback(c *gin.Context) {
	if err := c.Request.ParseForm(); err != nil {
		abortWithError(c, describeBodyError(err))
		return
	}
	fragment := url.Values{}
	for _, name := range authCallbackFields {
		if value := c.Request.PostForm.Get(name); value != "" {
			fragment.Set(name, value)
		}
	}
	c.Redirect(http.StatusSeeOther, appCallbackURL+"#"+fragment.Encode())
}
