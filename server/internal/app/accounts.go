package app

import (
	"gorm.io/gorm"

	"sumac/internal/account"
	"sumac/internal/config"
	"sumac/internal/httpapi"
	"sumac/internal/identity"
)

func buildAccountService(settings config.Config, options Options, db *gorm.DB) (*account.Service, error) {
	clientIDs := map[identity.Provider][]string{
		identity.Apple:  settings.AppleClientIDs,
		identity.Google: settings.GoogleClientIDs,
	}
	return account.NewService(db, account.Options{
		Verifier: identity.NewVerifier(options.IdentityEndpoints, clientIDs, options.Now),
		Apple: identity.AppleClient{
			Origin:        options.IdentityEndpoints.AppleOrigin,
			TeamID:        settings.AppleTeamID,
			KeyID:         settings.AppleKeyID,
			PrivateKeyPEM: settings.ApplePrivateKey,
			RedirectURL:   settings.PublicURL + httpapi.AuthCallbackPath,
			Now:           options.Now,
		},
		SigningSecret: settings.SigningSecret,
		Now:           options.Now,
		Logger:        options.Logger,
	})
}
