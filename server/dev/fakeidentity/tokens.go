package fakeidentity

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/golang-jwt/jwt/v5"

	"sumac/internal/apigen"
	"sumac/internal/identity"
)

// TokenLifetime is how long an identity token is valid.
const TokenLifetime = 10 * time.Minute

// IssueToken returns provider's identity token for subject. customize edits it before it is signed.
func (s *Server) IssueToken(provider identity.Provider, subject, nonceHash string, customize ...func(jwt.MapClaims)) string {
	claims := jwt.MapClaims{
		"iss":   issuers[provider].url,
		"aud":   issuers[provider].clientID,
		"sub":   subject,
		"nonce": nonceHash,
		"iat":   s.now().Unix(),
		"exp":   s.now().Add(TokenLifetime).Unix(),
	}
	for _, apply := range customize {
		apply(claims)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	return mustSucceed(token.SignedString(issuers[provider].getSigningKey()))
}

// RegisterRoutes adds POST /dev/identity-tokens, which the app's test account picker calls.
func (s *Server) RegisterRoutes(router gin.IRoutes) {
	router.POST("/dev/identity-tokens", s.serveIdentityToken)
}

func (s *Server) serveIdentityToken(c *gin.Context) {
	var request struct {
		Provider  identity.Provider `json:"provider" binding:"oneof=apple google"`
		Subject   string            `json:"subject" binding:"required,max=255"`
		NonceHash string            `json:"nonceHash" binding:"required,hexadecimal"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		c.JSON(http.StatusBadRequest, apigen.Error{Code: apigen.ErrorCodeInvalidRequest, Message: err.Error()})
		return
	}
	response := gin.H{"idToken": s.IssueToken(request.Provider, request.Subject, request.NonceHash)}
	if request.Provider == identity.Apple {
		response["authorizationCode"] = s.IssueAuthorizationCode(request.Subject)
	}
	c.JSON(http.StatusOK, response)
}
