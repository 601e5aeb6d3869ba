package moderation_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
)

const (
	moderatorEmail    = "first@sumac.example"
	moderatorPassword = "password of the test"
	signInPath        = "/moderation/sign-in"
)

// browser sends a moderator's session cookie.
type browser struct {
	server fixture
	cookie *http.Cookie
}

func (f fixture) createModerator(t *testing.T, email string) {
	t.Helper()
	require.NoError(t, f.App.Moderators.SaveModerator(t.Context(), email, moderatorPassword))
}

func buildSignInRequest(t *testing.T, email, password string) *http.Request {
	t.Helper()
	return apitest.NewFormRequest(t, signInPath, url.Values{"email": {email}, "password": {password}})
}

// signInModerator creates the moderator and returns their browser.
func (f fixture) signInModerator(t *testing.T) browser {
	t.Helper()
	f.createModerator(t, moderatorEmail)
	response := f.Send(t, buildSignInRequest(t, moderatorEmail, moderatorPassword))
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err, response.Body)
	return browser{server: f, cookie: cookie}
}

// startWithApprovedPhoto returns a server whose diner has one approved photo, and that photo's id.
func startWithApprovedPhoto(t *testing.T) (fixture, browser, string) {
	t.Helper()
	server := startWithWorker(t)
	moderator := server.signInModerator(t)
	photoID := server.addPendingPhoto(t)
	moderator.pressButton(t, "Approve")
	return server, moderator, photoID
}

func (b browser) sendRequest(t *testing.T, method, target string, headers map[string]string) apitest.Response {
	t.Helper()
	request := apitest.NewRequest(t, method, target, headers)
	request.AddCookie(b.cookie)
	return b.server.Send(t, request)
}

func (b browser) getBody(t *testing.T, target string) string {
	t.Helper()
	response := b.sendRequest(t, http.MethodGet, target, nil)
	require.Equal(t, http.StatusOK, response.Status)
	return response.Body
}

func (b browser) isSignedIn(t *testing.T) bool {
	t.Helper()
	return b.sendRequest(t, http.MethodGet, "/moderation", nil).Header.Get("Location") != signInPath
}

// findButtonTarget returns the address of the first button with label on the moderation page.
func (b browser) findButtonTarget(t *testing.T, label string) string {
	t.Helper()
	match := regexp.MustCompile(`formaction="([^"]+)">` + label + `<`).FindStringSubmatch(b.getBody(t, "/moderation"))
	require.NotNil(t, match, "page has no button %q", label)
	return match[1]
}

// postForm returns the address that the post to target redirects to.
func (b browser) postForm(t *testing.T, target string) string {
	t.Helper()
	response := b.sendRequest(t, http.MethodPost, target, map[string]string{"Sec-Fetch-Site": "same-origin"})
	require.Equal(t, http.StatusSeeOther, response.Status)
	return response.Header.Get("Location")
}

// pressButton returns the page that follows.
func (b browser) pressButton(t *testing.T, label string) string {
	t.Helper()
	return b.getBody(t, b.postForm(t, b.findButtonTarget(t, label)))
}
