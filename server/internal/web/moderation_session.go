package web

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/go-chi/httprate"

	"sumac/internal/moderator"
)

const (
	signInPath        = ModerationPath + "/sign-in"
	sessionCookieName = "sumac_moderator"
	moderatorEmailKey = "moderatorEmail"

	maxSignInFormBytes = 4 << 10
	// signInLimitDivisor gives 5 attempts a minute at the default RATE_LIMIT_PER_MINUTE.
	signInLimitDivisor = 60
)

var signInPage = parsePage("moderation_sign_in")

func serveSignInPage(c *gin.Context) {
	renderSignInPage(c, http.StatusOK, "")
}

func renderSignInPage(c *gin.Context, status int, errorMessage string) {
	renderPage(c, status, signInPage, gin.H{"Email": c.PostForm("email"), "ErrorMessage": errorMessage})
}

// newSignInLimiter returns a middleware that limits the form's size, and the attempts per client
// address and per email address, so that many clients cannot share the guessing of one password.
func newSignInLimiter(requestsPerMinute int) gin.HandlerFunc {
	limiter := httprate.NewRateLimiter(max(1, requestsPerMinute/signInLimitDivisor), time.Minute)
	return func(c *gin.Context) {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxSignInFormBytes)
		if limiter.OnLimit(c.Writer, c.Request, "client:"+httprate.CanonicalizeIP(c.ClientIP())) ||
			limiter.OnLimit(c.Writer, c.Request, "email:"+moderator.NormalizeEmail(c.PostForm("email"))) {
			c.Abort()
			renderSignInPage(c, http.StatusTooManyRequests, "Too many attempts. Wait a minute, then try again.")
		}
	}
}

func (s *ModerationSite) signIn(c *gin.Context) {
	token, err := s.Moderators.SignIn(c.Request.Context(), c.PostForm("email"), c.PostForm("password"))
	switch {
	case errors.Is(err, moderator.ErrUnauthenticated):
		renderSignInPage(c, http.StatusUnauthorized, "That email address or password is wrong.")
	case err != nil:
		abortWithErrorPage(c, http.StatusInternalServerError, err)
	default:
		s.setSessionCookie(c, token, int(moderator.SessionLifetime.Seconds()))
		c.Redirect(http.StatusSeeOther, ModerationPath)
	}
}

func (s *ModerationSite) signOut(c *gin.Context) {
	if err := s.Moderators.SignOut(c.Request.Context(), getSessionToken(c)); err != nil {
		abortWithErrorPage(c, http.StatusInternalServerError, err)
		return
	}
	s.setSessionCookie(c, "", -1)
	c.Redirect(http.StatusSeeOther, signInPath)
}

func (s *ModerationSite) requireModerator(c *gin.Context) {
	current, err := s.Moderators.AuthenticateToken(c.Request.Context(), getSessionToken(c))
	switch {
	case errors.Is(err, moderator.ErrUnauthenticated):
		c.Abort()
		c.Redirect(http.StatusSeeOther, signInPath)
	case err != nil:
		abortWithErrorPage(c, http.StatusInternalServerError, err)
	default:
		c.Set(moderatorEmailKey, current.Email)
	}
}

// getSessionToken returns an empty string if the request has no session cookie.
func getSessionToken(c *gin.Context) string {
	token, _ := c.Cookie(sessionCookieName)
	return token
}

// setSessionCookie deletes the cookie if maxAgeSeconds is negative.
func (s *ModerationSite) setSessionCookie(c *gin.Context, token string, maxAgeSeconds int) {
	// Strict would drop the cookie when a moderator follows the link in a mail.
	c.SetSameSite(http.SameSiteLaxMode)
	isSecure := strings.HasPrefix(s.Settings.PublicURL, "https:")
	c.SetCookie(sessionCookieName, token, maxAgeSeconds, ModerationPath, "", isSecure, true)
}
