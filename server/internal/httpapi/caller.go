package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"sumac/internal/account"
	"sumac/internal/tier"
)

type sessionContextKey struct{}

// newAuthenticator returns a middleware that enforces the security that openapi.yaml gives each
// operation, and puts the caller's session in the request's context.
func newAuthenticator(operations operationIndex, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation, header := operations.findOperation(c), c.GetHeader("Authorization")
		if !operation.acceptsSession || (header == "" && operation.acceptsAnonymous) {
			return
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			abortWithError(c, account.ErrInvalidSession)
			return
		}
		session, err := accounts.AuthenticateToken(c.Request.Context(), token)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), sessionContextKey{}, session))
	}
}

// getSession returns the caller's session. It panics in an operation that does not require one.
func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionContextKey{}).(account.Session)
}

// getCallerTier returns the tier whose limits apply to the request.
func getCallerTier(ctx context.Context) tier.Tier {
	if session, isSignedIn := ctx.Value(sessionContextKey{}).(account.Session); isSignedIn {
		return session.User.Entitlement.Tier
	}
	return tier.Free
}
