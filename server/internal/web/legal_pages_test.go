package web_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
)

func renderLegalPage(t *testing.T, path, supportEmail string) string {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"SUPPORT_EMAIL": supportEmail}})
	return getPage(t, server, path, http.StatusOK)
}

func TestTermsCiteGooglesTerms(t *testing.T) {
	assert.Contains(t, renderLegalPage(t, "/terms", ""), `href="https://maps.google.com/help/terms_maps/"`)
}

func TestPrivacyPageCitesGooglesPolicy(t *testing.T) {
	assert.Contains(t, renderLegalPage(t, "/privacy", ""), `href="https://policies.google.com/privacy"`)
}

func TestPrivacyPageSaysHowToDeleteAnAccount(t *testing.T) {
	assert.Regexp(t, `(?s)id="delete-account".*Profile.*Delete account`, renderLegalPage(t, "/privacy", ""))
}

func TestLegalPageLinksToTheSupportAddress(t *testing.T) {
	assert.Contains(t, renderLegalPage(t, "/privacy", "help@sumac.example"), `href="mailto:help@sumac.example"`)
}

func TestLegalPageHasNoContactWithoutASupportAddress(t *testing.T) {
	assert.NotContains(t, renderLegalPage(t, "/terms", ""), "mailto:")
}
