package moderation_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

const unknownID = "00000000-0000-4000-8000-000000000000"

var closedReport = buildReport(apigen.ReportReasonClosed, "Shut since May")

func startAtReportLimit(t *testing.T) fixture {
	t.Helper()
	server := startWithoutWorker(t, nil)
	server.submitReport(t, closedReport)
	for index := range 19 {
		server.submitReport(t, buildReport(apigen.ReportReasonWrongInformation, strconv.Itoa(index)))
	}
	return server
}

func TestRepeatingAnOpenReportChangesNothing(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.createModerator(t, moderatorEmail)

	for _, note := range []string{"Shut since May", " Shut since May\n", ""} {
		server.submitReport(t, buildReport(apigen.ReportReasonClosed, note))
	}

	assert.Equal(t, 1, server.CountRows(t, "reports"))
	assert.Equal(t, 1, server.CountRows(t, "notifications"))
}

func TestReportWithANewNoteIsKept(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.submitReport(t, closedReport)

	server.submitReport(t, buildReport(apigen.ReportReasonClosed, "Now a bakery"))

	assert.Equal(t, 2, server.CountRows(t, "reports"))
}

func TestResolvedReportCanBeSentAgain(t *testing.T) {
	server := startWithoutWorker(t, nil)
	moderator := server.signInModerator(t)
	server.submitReport(t, closedReport)
	moderator.pressButton(t, "Keep place")

	server.submitReport(t, closedReport)

	assert.Contains(t, moderator.getBody(t, "/moderation"), *closedReport.Note)
}

func TestNoteLengthCountsCharacters(t *testing.T) {
	report := buildReport(apigen.ReportReasonClosed, " "+strings.Repeat("閉", 500)+" ")

	assert.Equal(t, http.StatusNoContent, startWithoutWorker(t, nil).sendReport(t, report).Status)
}

func TestInvalidReportNamesItsParameter(t *testing.T) {
	server := startWithoutWorker(t, nil)
	closedWithPhoto := buildPhotoReport(unknownID)
	closedWithPhoto.Reason = apigen.ReportReasonClosed
	for name, testCase := range map[string]struct {
		report    apigen.Report
		parameter string
	}{
		"long note":          {buildReport(apigen.ReportReasonClosed, strings.Repeat("a", 501)), "body.note"},
		"unknown reason":     {buildReport("noisy", ""), "body.reason"},
		"missing photoId":    {buildReport(apigen.ReportReasonPhoto, ""), "body.photoId"},
		"malformed photoId":  {buildPhotoReport("1 or 1=1"), "body.photoId"},
		"unexpected photoId": {closedWithPhoto, "body.photoId"},
	} {
		t.Run(name, func(t *testing.T) {
			response := server.sendReport(t, testCase.report)

			assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest), testCase.parameter)
		})
	}
}

func TestReportRequiresASession(t *testing.T) {
	response := startWithoutWorker(t, nil).Post(t, "/reports", closedReport)

	apitest.RequireError(t, response, http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
}

func TestReportOfAnUnknownPlaceIsRefused(t *testing.T) {
	response := startWithoutWorker(t, nil).sendReport(t, apigen.Report{PlaceID: "unknown", Reason: apigen.ReportReasonClosed})

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodePlaceNotFound)
}

func TestReportOfAnUnapprovedPhotoIsRefused(t *testing.T) {
	server := startWithWorker(t)

	response := server.sendReport(t, buildPhotoReport(server.addPendingPhoto(t)))

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodeNotFound)
}

func TestReportPastTheDailyLimitIsRefused(t *testing.T) {
	response := startAtReportLimit(t).sendReport(t, buildReport(apigen.ReportReasonClosed, "Now a bakery"))

	apitest.RequireError(t, response, http.StatusTooManyRequests, apigen.ErrorCodeReportLimitReached)
}

func TestRepeatedReportSucceedsAtTheDailyLimit(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, startAtReportLimit(t).sendReport(t, closedReport).Status)
}

func TestAccountDeletionKeepsItsReportsWithoutTheLink(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.submitReport(t, closedReport)

	server.deleteAccount(t)

	assert.Equal(t, 1, server.CountRows(t, "(select from reports where user_id is null) as anonymous"))
}
