package web

import (
	"errors"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"sumac/internal/database"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

var (
	placePage         = parsePage("place")
	placeNotFoundPage = parsePage("place_not_found")
	placeErrorPage    = parsePage("place_error")

	placeIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]+$`)
)

// placeView is the data of the place page.
type placeView struct {
	place.Place
	PublicURL        string
	Description      string
	CuisineLabel     string
	RatingLabel      string
	DinerRatingLabel string
	DialNumber       string
	PhotoURL         string
	PhotoAuthors     []place.Attribution
	MatchingTags     []tagView
	DisputedTags     []tagView
	Status           statusView
	WeeklyHours      []dayView
	StoreLinks       []storeLink
}

func (s *Site) servePlacePage(c *gin.Context) {
	placeID := c.Param("placeId")
	if !placeIDPattern.MatchString(placeID) {
		s.renderPlaceNotFound(c)
		return
	}

	source, err := s.Places.Get(c.Request.Context(), placeID)
	switch {
	case err == nil:
		renderPage(c, http.StatusOK, placePage, s.buildPlaceView(source))
	case errors.Is(err, place.ErrNotFound):
		s.renderPlaceNotFound(c)
	case errors.Is(err, googlemaps.ErrUnavailable), database.IsUnavailable(err):
		renderPlaceError(c, http.StatusServiceUnavailable, err)
	default:
		renderPlaceError(c, http.StatusInternalServerError, err)
	}
}

func (s *Site) renderPlaceNotFound(c *gin.Context) {
	renderPage(c, http.StatusNotFound, placeNotFoundPage, gin.H{"StoreLinks": s.listStoreLinks()})
}

func renderPlaceError(c *gin.Context, status int, err error) {
	_ = c.Error(err)
	renderPage(c, status, placeErrorPage, gin.H{"PlaceID": c.Param("placeId")})
}

func (s *Site) buildPlaceView(source place.Place) placeView {
	view := placeView{
		Place:            source,
		PublicURL:        s.Settings.PublicURL,
		CuisineLabel:     formatCuisine(source.Cuisine),
		RatingLabel:      formatRating(source.Rating),
		DinerRatingLabel: formatRating(source.DinerSummary.ComputeRating()),
		DialNumber:       strings.ReplaceAll(source.PhoneNumber, " ", ""),
		StoreLinks:       s.listStoreLinks(),
	}
	view.MatchingTags, view.DisputedTags = buildTagViews(source.DietTags())
	view.Status, view.WeeklyHours = buildHoursViews(source.Card, s.Now())
	if len(source.Photos) > 0 {
		view.PhotoURL = s.PhotoSigner.SignURL(source.ID, 0)
		view.PhotoAuthors = source.Photos[0].Authors
	}
	view.Description = formatDescription(view)
	return view
}

// formatDescription returns the text of a link preview. It omits the diets: messengers keep a
// preview for ever, without the disclaimer, while a tag can become disputed.
func formatDescription(view placeView) string {
	summary := view.CuisineLabel
	if view.Address != "" {
		summary += " · " + view.Address
	}
	return summary + ". See its diets and opening hours on Sumac."
}
