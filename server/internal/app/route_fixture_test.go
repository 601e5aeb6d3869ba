package app_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/faultproxy"
	"sumac/internal/apigen"
	"sumac/internal/identity"
)

var moderatorCredentials = url.Values{"email": {"moderator@sumac.example"}, "password": {"password-of-the-moderator"}}

// routeFixture is a server with a worker, and one valid request for each of its routes.
type routeFixture struct {
	*apitest.Server
	databaseProxy *faultproxy.Proxy
	phone         apitest.Client
	requests      []*http.Request
	// credentials are the tokens and passwords that requests carry.
	credentials []string
}

func startRouteFixture(t *testing.T) *routeFixture {
	t.Helper()
	server, proxy := startBehindDatabaseProxy(t)
	fixture := &routeFixture{Server: server, databaseProxy: proxy, phone: server.SignIn(t, "diner")}
	fixture.addPageRequests(t)
	fixture.addPlaceRequests(t)
	fixture.addModerationRequests(t)
	fixture.addSignInRequests(t)
	fixture.addAccountRequests(t)
	return fixture
}

func createModerator(t *testing.T, server *apitest.Server) {
	t.Helper()
	email, password := moderatorCredentials.Get("email"), moderatorCredentials.Get("password")
	require.NoError(t, server.App.Moderators.SaveModerator(t.Context(), email, password))
}

// sendRequests authenticates a socket, then sends each request and returns their statuses.
func (f *routeFixture) sendRequests(t *testing.T) []int {
	t.Helper()
	socket := f.OpenSocket(t)
	socket.SendToken(t, f.phone.SessionToken)
	// The reply is a message or, after a fault, a close frame.
	_, _, _ = socket.ReadMessage()
	require.NoError(t, socket.Close())
	f.Log.WaitForText(t, "socket closed")

	statuses := make([]int, len(f.requests))
	for index, request := range f.requests {
		statuses[index] = f.Send(t, request).Status
	}
	return statuses
}

func (f *routeFixture) addRequest(t *testing.T, method, target string, body any) *http.Request {
	t.Helper()
	request := f.phone.BuildRequest(t, method, target, body)
	f.requests = append(f.requests, request)
	return request
}

func (f *routeFixture) addPageRequests(t *testing.T) {
	t.Helper()
	for _, path := range []string{
		"/p/" + apitest.PlaceID, "/privacy", "/terms", "/static/site.css",
		"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json",
	} {
		f.addRequest(t, http.MethodGet, path+centerQuery, nil)
		f.addRequest(t, http.MethodHead, path+centerQuery, nil)
	}
}

func (f *routeFixture) addPlaceRequests(t *testing.T) {
	t.Helper()
	const suggestionsTarget = "/cities/suggestions?query=paris"
	city := apitest.GetJSON[apigen.SuggestCities200JSONResponse](t, f, suggestionsTarget).Suggestions[0]
	for _, target := range []string{
		"/healthz", "/readyz", searchTarget, "/places/find" + centerQuery + "&query=kosher", placePath,
		getPhotoURL(t, f.Server), directionsTarget, geocodeTarget, suggestionsTarget, "/cities/" + city.CityID,
	} {
		f.addRequest(t, http.MethodGet, target, nil)
	}
	f.addRequest(t, http.MethodPost, "/places/lookup", apigen.LookUpPlacesJSONBody{PlaceIds: []string{apitest.PlaceID}})
	f.addRequest(t, http.MethodPost, placePath+"/votes", `{"votes": [{"diet": "kosher", "vote": "confirm"}]}`)
	f.addRequest(t, http.MethodPost, placePath+"/rating", `{"stars": 4}`)
	f.addRequest(t, http.MethodPost, "/reports",
		apigen.Report{PlaceID: apitest.PlaceID, Reason: apigen.ReportReasonClosed, Note: new("I keep kosher")})
}

func (f *routeFixture) addModerationRequests(t *testing.T) {
	t.Helper()
	photoID := uploadPhoto(t, f.phone)
	require.NoError(t, f.App.StartWorker(t.Context()))
	waitForProcessedPhoto(t, f.Server)
	f.WaitForJobs(t)
	createModerator(t, f.Server)
	signIn := f.Send(t, apitest.NewFormRequest(t, "/moderation/sign-in", moderatorCredentials))
	cookie, err := http.ParseSetCookie(signIn.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	f.credentials = append(f.credentials, cookie.Value, moderatorCredentials.Get("password"))

	f.requests = append(f.requests,
		buildUploadRequest(t, f.phone, 9), apitest.NewFormRequest(t, "/moderation/sign-in", moderatorCredentials))
	f.addRequest(t, http.MethodPost, "/moderation/approve-photo/"+photoID, nil).AddCookie(cookie)
	for _, path := range []string{"/moderation/sign-in", "/moderation", "/moderation/photos/" + photoID, "/diner-photos/" + photoID} {
		f.addRequest(t, http.MethodGet, path, nil).AddCookie(cookie)
	}
	for _, route := range f.App.Router.Routes() {
		if actionPath, isAction := strings.CutSuffix(route.Path, "/:id"); isAction {
			f.addRequest(t, route.Method, actionPath+"/"+photoID, nil).AddCookie(cookie)
		}
	}
	f.addRequest(t, http.MethodPost, "/moderation/sign-out", nil).AddCookie(cookie)
}

func (f *routeFixture) addSignInRequests(t *testing.T) {
	t.Helper()
	google, apple := f.BuildSignInRequest(identity.Google, "other"), f.BuildSignInRequest(identity.Apple, "other")
	code, tablet := f.Identity.IssueAuthorizationCode("other"), f.SignIn(t, "diner")
	f.credentials = append(f.credentials, google.IDToken, google.Nonce, apple.IDToken, apple.Nonce, code, tablet.SessionToken)

	f.addRequest(t, http.MethodPost, "/auth/google", google)
	f.addRequest(t, http.MethodPost, "/auth/apple", apigen.AppleSignInRequest{SignInRequest: apple, AuthorizationCode: &code})
	f.addRequest(t, http.MethodPost, "/auth/session", nil)
	f.requests = append(f.requests,
		apitest.NewFormRequest(t, "/auth/callback", url.Values{"id_token": {apple.IDToken}, "code": {code}}),
		tablet.BuildRequest(t, http.MethodDelete, "/auth/session", nil))
}

func (f *routeFixture) addAccountRequests(t *testing.T) {
	t.Helper()
	receipt := apitest.BuildReceipt("monthly")
	f.credentials = append(f.credentials, f.phone.SessionToken, receipt)

	f.addRequest(t, http.MethodPost, "/me/purchases", apigen.RedeemReceiptJSONBody{Receipt: receipt})
	f.addRequest(t, http.MethodPut, "/me/preferences",
		`{"diets": ["kosher"], "cuisineFilter": null, "units": "km", "updatedAt": "`+timestamp+`"}`)
	f.addRequest(t, http.MethodPut, "/me/favorites", favoriteBody)
	f.addRequest(t, http.MethodDelete, "/me/favorites?placeId="+apitest.PlaceID+"&updatedAt="+timestamp, nil)
	for _, resource := range []string{"preferences", "favorites", "entitlement", "contributions/" + apitest.PlaceID} {
		f.addRequest(t, http.MethodGet, "/me/"+resource, nil)
	}
	f.addRequest(t, http.MethodDelete, "/me", nil)
}
