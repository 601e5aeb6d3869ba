package moderation_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestEmailAddressIgnoresCaseAndSpaces(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.createModerator(t, "First@Sumac.example")

	response := server.Send(t, buildSignInRequest(t, " FIRST@sumac.example ", moderatorPassword))

	assert.Equal(t, "/moderation", response.Header.Get("Location"))
}

func TestWrongCredentialsGetOneAnswerAndNoSession(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.createModerator(t, moderatorEmail)
	for name, request := range map[string]*http.Request{
		"wrong password":   buildSignInRequest(t, moderatorEmail, "another password"),
		"empty password":   buildSignInRequest(t, moderatorEmail, ""),
		"unknown address":  buildSignInRequest(t, otherModeratorEmail, moderatorPassword),
		"address with NUL": buildSignInRequest(t, "\x00"+moderatorEmail, moderatorPassword),
		"oversized form":   buildSignInRequest(t, moderatorEmail, strings.Repeat("a", 5_000)),
	} {
		t.Run(name, func(t *testing.T) {
			response := server.Send(t, request)

			assert.Contains(t, response.Body, "That email address or password is wrong.")
			assert.Empty(t, response.Header.Get("Set-Cookie"))
		})
	}
}

func TestSignInAttemptsAreLimited(t *testing.T) {
	for name, testCase := range map[string]struct{ clientCount, emailCount int }{
		"per client address": {1, 5},
		"per email address":  {5, 1},
	} {
		t.Run(name, func(t *testing.T) {
			server := startWithoutWorker(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "60"})

			var statuses []int
			for index := range 5 {
				request := buildSignInRequest(t, fmt.Sprintf("%d@sumac.example", index%testCase.emailCount), moderatorPassword)
				request.RemoteAddr = fmt.Sprintf("192.0.2.%d:1234", index%testCase.clientCount)
				statuses = append(statuses, server.Send(t, request).Status)
			}

			assert.Contains(t, statuses, http.StatusTooManyRequests)
		})
	}
}

func TestSessionCookieIsHiddenFromScriptsAndPlainHTTP(t *testing.T) {
	cookie := startWithoutWorker(t, nil).signInModerator(t).cookie

	assert.Contains(t, cookie.String(), "HttpOnly; Secure; SameSite=Lax")
}

func TestSessionEnds(t *testing.T) {
	for name, endSession := range map[string]func(t *testing.T, moderator browser){
		"on sign-out":          func(t *testing.T, moderator browser) { moderator.pressButton(t, "Sign out") },
		"after 12 hours":       func(_ *testing.T, moderator browser) { moderator.server.Clock.Advance(12 * time.Hour) },
		"on a password change": func(t *testing.T, moderator browser) { moderator.server.createModerator(t, moderatorEmail) },
	} {
		t.Run(name, func(t *testing.T) {
			moderator := startWithoutWorker(t, nil).signInModerator(t)

			endSession(t, moderator)

			assert.False(t, moderator.isSignedIn(t))
		})
	}
}

func TestDinerCannotModerate(t *testing.T) {
	server := startWithWorker(t)
	photoID := server.addPendingPhoto(t)

	response := server.diner.Send(t, http.MethodPost, "/moderation/approve-photo/"+photoID, nil)

	assert.Equal(t, signInPath, response.Header.Get("Location"))
	server.requirePhotoNotServed(t, photoID)
}

func TestCrossSitePostIsRefused(t *testing.T) {
	server := startWithWorker(t)
	photoID := server.addPendingPhoto(t)
	moderator := server.signInModerator(t)
	for name, headers := range map[string]map[string]string{
		"another site":       {"Sec-Fetch-Site": "cross-site"},
		"a sibling domain":   {"Sec-Fetch-Site": "same-site"},
		"Origin header only": {"Origin": "https://other.example"},
	} {
		t.Run(name, func(t *testing.T) {
			for _, target := range []string{moderator.findButtonTarget(t, "Approve"), signInPath, "/moderation/sign-out"} {
				assert.Equal(t, http.StatusForbidden, moderator.sendRequest(t, http.MethodPost, target, headers).Status, target)
			}
			server.requirePhotoNotServed(t, photoID)
		})
	}
}

func TestInvalidModeratorIsNotCreated(t *testing.T) {
	moderators := startWithoutWorker(t, nil).App.Moderators
	for name, testCase := range map[string]struct{ email, password, expected string }{
		"short password":    {moderatorEmail, "elevenchars", "at least 12 characters"},
		"long password":     {moderatorEmail, strings.Repeat("é", 37), "at most 72 bytes"},
		"malformed address": {"first", moderatorPassword, `email is "first"`},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, moderators.SaveModerator(t.Context(), testCase.email, testCase.password), testCase.expected)
		})
	}
}
