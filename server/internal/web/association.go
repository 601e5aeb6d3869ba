package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// serveAppleAssociation enables universal links. Without APPLE_TEAM_ID it names no app.
func (s *Site) serveAppleAssociation(c *gin.Context) {
	appIDs := []string{}
	if s.Settings.AppleTeamID != "" {
		appIDs = append(appIDs, s.Settings.AppleTeamID+"."+s.Settings.IOSBundleID)
	}
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{
		"details": []gin.H{{"appIDs": appIDs, "components": []gin.H{{"/": "/p/*"}}}},
	}})
}

// serveAndroidAssociation enables app links. Without ANDROID_CERT_FINGERPRINTS it matches no build.
func (s *Site) serveAndroidAssociation(c *gin.Context) {
	c.JSON(http.StatusOK, []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             s.Settings.AndroidPackageName,
			"sha256_cert_fingerprints": append([]string{}, s.Settings.AndroidCertFingerprints...),
		},
	}})
}
