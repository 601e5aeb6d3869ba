package web

import (
	"context"
	"errors"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"sumac/internal/moderation"
	"sumac/internal/place"
)

const alreadyHandledResult = "already-handled"

type moderationAction struct {
	apply         func(service *moderation.Service, ctx context.Context, id string) error
	idPattern     *regexp.Regexp
	resultMessage string
}

// moderationActions has the action of each POST /moderation/<name>/<id>.
var moderationActions = map[string]moderationAction{
	"approve-photo":    {(*moderation.Service).ApprovePhoto, uuidPattern, "Photo approved. Diners can see it now."},
	"reject-photo":     {(*moderation.Service).RejectPhoto, uuidPattern, "Photo deleted."},
	"resolve-report":   {(*moderation.Service).ResolveReport, uuidPattern, "Report resolved."},
	"hide-place":       {(*moderation.Service).HidePlace, placeIDPattern, "Place hidden. You can undo this under Hidden places."},
	"restore-place":    {(*moderation.Service).RestorePlace, placeIDPattern, "The place is back in searches."},
	"block-uploader":   {(*moderation.Service).BlockUploader, uuidPattern, "Uploader blocked, and their waiting photos deleted."},
	"unblock-uploader": {(*moderation.Service).UnblockUploader, uuidPattern, "Uploader unblocked."},
}

// newActionHandler returns a handler that redirects to the page, so that a reload repeats nothing.
func (s *ModerationSite) newActionHandler(name string, action moderationAction) gin.HandlerFunc {
	return func(c *gin.Context) {
		id := c.Param("id")
		if !action.idPattern.MatchString(id) {
			c.AbortWithStatus(http.StatusNotFound)
			return
		}
		switch err := action.apply(s.Moderation, c.Request.Context(), id); {
		case err == nil:
			c.Redirect(http.StatusSeeOther, ModerationPath+"?result="+name)
		case errors.Is(err, moderation.ErrAlreadyHandled), errors.Is(err, place.ErrNotFound):
			c.Redirect(http.StatusSeeOther, ModerationPath+"?result="+alreadyHandledResult)
		default:
			abortWithErrorPage(c, http.StatusInternalServerError, err)
		}
	}
}

// getResultMessage returns an empty string for an unknown result, so a link cannot put text on the page.
func getResultMessage(result string) string {
	if result == alreadyHandledResult {
		return "That was already handled, so nothing changed."
	}
	return moderationActions[result].resultMessage
}
