package web_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
)

func TestAppleAssociationNamesTheAppAndSharedLinks(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"APPLE_TEAM_ID": "ABCDE12345"}})

	response := server.Get(t, "/.well-known/apple-app-site-association")

	assert.Contains(t, response.Header.Get("Content-Type"), "application/json")
	assert.JSONEq(t,
		`{"applinks": {"details": [{"appIDs": ["ABCDE12345.app.sumac"], "components": [{"/": "/p/*"}]}]}}`,
		response.Body)
}

func TestAndroidAssociationNamesThePackageAndItsCertificate(t *testing.T) {
	t.Parallel()
	fingerprint := strings.Repeat("AB:", 31) + "CD"
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"ANDROID_CERT_FINGERPRINTS": fingerprint}})

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.sumac", "sha256_cert_fingerprints": ["`+fingerprint+`"]}
	}]`, server.Get(t, "/.well-known/assetlinks.json").Body)
}
