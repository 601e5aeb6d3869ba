package web_test

import (
	"html"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
)

const pagePath = "/p/" + apitest.PlaceID

var markupPattern = regexp.MustCompile(`<[^>]*>`)

func getPage(t *testing.T, server *apitest.Server, target string, expectedStatus int) string {
	t.Helper()
	response := server.Get(t, target)
	require.Equal(t, expectedStatus, response.Status, target)
	require.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
	return response.Body
}

func renderPlacePage(t *testing.T, customize ...func(*fakegoogle.Place)) string {
	t.Helper()
	return getPage(t, apitest.StartServerWithPlace(t, customize...), pagePath, http.StatusOK)
}

func extractText(page string) string {
	return strings.Join(strings.Fields(html.UnescapeString(markupPattern.ReplaceAllString(page, " "))), " ")
}

func addDetails(place *fakegoogle.Place) {
	place.Types = []string{"middle_eastern_restaurant", "halal_restaurant"}
	place.Address = "18 Rue des Tilleuls, Paris"
	place.Phone = "+33 1 99 00 12 34"
	place.Rating, place.RatingCount = 4.7, 812
	place.PhotoCount = 3
	place.Hours = fakegoogle.BuildDailyHours(11*time.Hour, 22*time.Hour)
}

func TestPlacePageDescribesThePlace(t *testing.T) {
	t.Parallel()
	text := extractText(renderPlacePage(t, addDetails))

	for _, expected := range []string{
		"Maison Zaatar Middle Eastern · 18 Rue des Tilleuls, Paris", "4.7 812 on Google", "Photo:",
		"Halal Unverified From Google", "Diet information is guidance, not certification.",
		"Monday 11:00 – 22:00", "Place details from Google Maps",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestPlacePageSaysWhatIsUnknown(t *testing.T) {
	t.Parallel()
	text := extractText(renderPlacePage(t))

	assert.Contains(t, text, "Hours unknown")
	assert.Contains(t, text, "No diet is listed for this place yet.")
	assert.NotContains(t, text, "on Google")
}

func TestPlacePageLinksToTheAppAndTheDialer(t *testing.T) {
	t.Parallel()
	page := html.UnescapeString(renderPlacePage(t, addDetails))

	assert.Contains(t, page, `href="sumac://p/maison-zaatar"`)
	assert.Contains(t, page, `href="tel:+33199001234"`)
}

func TestPlacePageHasLinkPreviewTagsWithAbsoluteURLs(t *testing.T) {
	t.Parallel()
	page := renderPlacePage(t, addDetails)

	assert.Contains(t, page, `"og:title" content="Maison Zaatar"`)
	assert.Contains(t, page, `"og:description" content="Middle Eastern · 18 Rue des Tilleuls`)
	assert.Contains(t, page, `"og:url" content="`+apitest.PublicURL+pagePath+`"`)
	assert.Contains(t, page, `"og:image" content="`+apitest.PublicURL+"/places/maison-zaatar/photos/0?signature=")
}

func TestEveryAssetOfThePlacePageIsServed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, addDetails)

	references := regexp.MustCompile(`(?:src|href)="(/[^"#]*)`).FindAllStringSubmatch(server.Get(t, pagePath).Body, -1)

	require.NotEmpty(t, references)
	for _, reference := range references {
		assert.Equal(t, http.StatusOK, server.Get(t, reference[1]).Status, reference[1])
	}
}

func TestMarkupInAPlaceNameStaysText(t *testing.T) {
	t.Parallel()
	const name = `"></title><script>alert(1)</script> & Sons`

	page := renderPlacePage(t, func(place *fakegoogle.Place) { place.Name, place.Address = name, name })

	assert.NotContains(t, page, "<script")
	assert.Contains(t, extractText(page), name)
}

func TestPlacePageIgnoresTrackingParameters(t *testing.T) {
	t.Parallel()
	page := getPage(t, apitest.StartServerWithPlace(t), pagePath+"?utm_source=chat&fbclid=1&fbclid=%zz", http.StatusOK)

	assert.NotContains(t, page, "utm_source")
}

func TestPageOfAnUnknownPlaceSaysItIsNoLongerAvailable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	for _, placeID := range []string{"never-issued", "a%00b", "%3Cb%3E", strings.Repeat("a", 5000)} {
		assert.Contains(t, getPage(t, server, "/p/"+placeID, http.StatusNotFound), "This place is no longer available")
	}
}

func TestPlacePageOffersARetryWhenTheProviderFails(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)
	server.Google.SetFault(fakegoogle.FaultServerError)

	page := getPage(t, server, pagePath, http.StatusServiceUnavailable)

	assert.Contains(t, page, "Try again")
	assert.NotContains(t, page, "no longer available")
}

func TestPlacePageLinksOnlyToConfiguredStores(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{
		Places:      []fakegoogle.Place{apitest.BuildPlace()},
		Environment: map[string]string{"APP_STORE_URL": "https://store.example/sumac"},
	})

	page := getPage(t, server, pagePath, http.StatusOK)

	assert.Contains(t, page, `href="https://store.example/sumac">App Store`)
	assert.NotContains(t, page, "Google Play")
}

func TestPlacePageShowsTheDinersRatingApartFromGoogles(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) { place.Rating, place.RatingCount = 4.7, 812 })
	server.SignIn(t, "diner").Send(t, http.MethodPost, "/places/"+apitest.PlaceID+"/rating", `{"stars": 3}`)

	assert.Regexp(t, `(?s)Rated 4\.7.*812 on Google.*Rated 3\.0.*1 on Sumac`, getPage(t, server, "/p/"+apitest.PlaceID, http.StatusOK))
}
