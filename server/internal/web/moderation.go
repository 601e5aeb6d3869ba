package web

import (
	"errors"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"sumac/internal/config"
	"sumac/internal/database"
	"sumac/internal/dinerphoto"
	"sumac/internal/imagefile"
	"sumac/internal/moderation"
	"sumac/internal/moderator"
)

// ModerationPath is the address of the moderation page, and the prefix of its other routes.
const ModerationPath = "/moderation"

var (
	moderationPage      = parsePage("moderation")
	moderationErrorPage = parsePage("moderation_error")

	uuidPattern = regexp.MustCompile(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)
)

// ModerationSite holds what the moderation page needs.
type ModerationSite struct {
	Settings    config.Config
	Moderators  *moderator.Store
	Moderation  *moderation.Service
	DinerPhotos *dinerphoto.Service
}

// moderationView is the data of the moderation page.
type moderationView struct {
	moderation.Overview
	Email string
	// ResultMessage says what the previous action did, and may be empty.
	ResultMessage string
}

// RegisterRoutes adds the routes under ModerationPath to router.
func (s *ModerationSite) RegisterRoutes(router gin.IRouter) {
	public := router.Group(ModerationPath, refuseCrossOriginRequest)
	public.GET("/sign-in", serveSignInPage)
	public.POST("/sign-in", newSignInLimiter(s.Settings.RateLimitPerMinute), s.signIn)

	private := public.Group("", s.requireModerator)
	private.GET("", s.serveOverview)
	private.GET("/photos/:photoId", s.servePhoto)
	private.POST("/sign-out", s.signOut)
	for name, action := range moderationActions {
		private.POST("/"+name+"/:id", s.newActionHandler(name, action))
	}
}

func (s *ModerationSite) serveOverview(c *gin.Context) {
	overview, err := s.Moderation.GetOverview(c.Request.Context())
	if err != nil {
		abortWithErrorPage(c, http.StatusInternalServerError, err)
		return
	}
	renderPage(c, http.StatusOK, moderationPage, moderationView{
		Overview:      overview,
		Email:         c.GetString(moderatorEmailKey),
		ResultMessage: getResultMessage(c.Query("result")),
	})
}

func (s *ModerationSite) servePhoto(c *gin.Context) {
	photoID := c.Param("photoId")
	if !uuidPattern.MatchString(photoID) {
		c.AbortWithStatus(http.StatusNotFound)
		return
	}
	object, err := s.DinerPhotos.OpenForReview(c.Request.Context(), photoID)
	switch {
	case errors.Is(err, dinerphoto.ErrNotFound):
		c.AbortWithStatus(http.StatusNotFound)
	case err != nil:
		abortWithErrorPage(c, http.StatusInternalServerError, err)
	default:
		defer object.Body.Close()
		// The page is loaded again after each action, with most of the same photos.
		c.Header("Cache-Control", "private, max-age=600")
		c.DataFromReader(http.StatusOK, object.ByteCount, imagefile.ContentType, object.Body, nil)
	}
}

// refuseCrossOriginRequest refuses a POST that another origin made a browser send.
func refuseCrossOriginRequest(c *gin.Context) {
	if err := http.NewCrossOriginProtection().Check(c.Request); err != nil {
		abortWithErrorPage(c, http.StatusForbidden, err)
	}
}

func abortWithErrorPage(c *gin.Context, status int, err error) {
	if database.IsUnavailable(err) {
		status = http.StatusServiceUnavailable
	}
	_ = c.Error(err)
	c.Abort()
	renderPage(c, status, moderationErrorPage, gin.H{"IsCrossOrigin": status == http.StatusForbidden})
}
