package fakeidentity

import (
	"crypto/rand"
	"maps"
	"net/http"

	"github.com/golang-jwt/jwt/v5"

	"sumac/internal/identity"
)

// IssueAuthorizationCode returns a code that Apple's token endpoint accepts once.
func (s *Server) IssueAuthorizationCode(subject string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	code := rand.Text()
	s.subjectByCode[code] = subject
	return code
}

// GetRefreshToken returns the latest refresh token of subject, or "" if it has none or it was revoked.
func (s *Server) GetRefreshToken(subject string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.refreshTokenBySubject[subject]
}

// requireClient checks client_id and client_secret as Apple documents them.
func (s *Server) requireClient(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		clientSecret, err := jwt.Parse(request.PostFormValue("client_secret"),
			func(*jwt.Token) (any, error) { return getTeamKey().Public(), nil },
			jwt.WithValidMethods([]string{"ES256"}),
			jwt.WithIssuer(s.teamID),
			jwt.WithSubject(AppleClientID),
			jwt.WithAudience(issuers[identity.Apple].url),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(s.now))
		if err != nil || clientSecret.Header["kid"] != teamKeyID || request.PostFormValue("client_id") != AppleClientID {
			writeAppleError(writer, "invalid_client")
			return
		}
		next(writer, request)
	}
}

func (s *Server) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	if request.PostFormValue("grant_type") != "authorization_code" {
		writeAppleError(writer, "unsupported_grant_type")
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	code := request.PostFormValue("code")
	subject, isIssued := s.subjectByCode[code]
	if !isIssued || request.PostFormValue("redirect_uri") != s.redirectURL {
		writeAppleError(writer, "invalid_grant")
		return
	}
	delete(s.subjectByCode, code)
	s.refreshTokenBySubject[subject] = rand.Text()
	writeJSON(writer, http.StatusOK, map[string]any{
		"access_token":  rand.Text(),
		"token_type":    "Bearer",
		"expires_in":    3600,
		"refresh_token": s.refreshTokenBySubject[subject],
		"id_token":      s.IssueToken(identity.Apple, subject, ""),
	})
}

// revokeToken answers 200 for an unknown token too, as Apple does.
func (s *Server) revokeToken(_ http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.refreshTokenBySubject, func(_, token string) bool { return token == request.PostFormValue("token") })
}

func writeAppleError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]string{"error": code})
}
