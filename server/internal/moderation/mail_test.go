package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakesmtp"
	"sumac/internal/apigen"
)

const (
	otherModeratorEmail = "second@sumac.example"
	mailFailureLogText  = `msg="job failed" type=send_notifications`
)

func startWithModerators(t *testing.T, emails ...string) fixture {
	t.Helper()
	server := startWithWorker(t)
	for _, email := range emails {
		server.createModerator(t, email)
	}
	return server
}

func (f fixture) waitForOnlyMessage(t *testing.T) fakesmtp.Message {
	t.Helper()
	f.WaitForJobs(t)
	messages := f.Mail.ListMessages()
	require.Len(t, messages, 1)
	return messages[0]
}

func (f fixture) listRecipients() []string {
	var recipients []string
	for _, message := range f.Mail.ListMessages() {
		recipients = append(recipients, message.Recipient)
	}
	return recipients
}

func TestEveryModeratorIsMailedAReport(t *testing.T) {
	server := startWithModerators(t, moderatorEmail, otherModeratorEmail)

	server.submitReport(t, closedReport)
	server.WaitForJobs(t)

	assert.ElementsMatch(t, []string{moderatorEmail, otherModeratorEmail}, server.listRecipients())
}

func TestNewPhotoIsMailedWithItsPlaceAndALink(t *testing.T) {
	server := startWithModerators(t, moderatorEmail)

	server.uploadPhoto(t)

	assert.Equal(t, "New menu photo: Maison Zaatar\n\nReview at https://sumac.example/moderation\n", server.waitForOnlyMessage(t).Body)
}

func TestNoteStaysQuotedTextInMail(t *testing.T) {
	server := startWithModerators(t, moderatorEmail)

	server.submitReport(t, buildReport(apigen.ReportReasonClosed, "<b>Fermé</b>\r\nSubject: x\r\n.\rReview at\u2028مغلق"))

	assert.Equal(t, fakesmtp.Message{
		Recipient:   moderatorEmail,
		Subject:     "Sumac moderation: Reported as closed",
		ContentType: "text/plain; charset=UTF-8",
		Body: "Reported as closed: Maison Zaatar\n> <b>Fermé</b>\n> Subject: x\n> .\n> Review at\n> مغلق\n\n" +
			"Review at https://sumac.example/moderation\n",
	}, server.waitForOnlyMessage(t))
}

func TestPendingNotificationsShareOneMessage(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.createModerator(t, moderatorEmail)
	server.submitReport(t, closedReport)
	server.signInOtherDiner(t).submitReport(t, closedReport)

	server.startWorker(t)

	assert.Equal(t, "Sumac moderation: 2 new items", server.waitForOnlyMessage(t).Subject)
}

func TestMailIsRetriedAfterAnSMTPFailure(t *testing.T) {
	server := startWithModerators(t, moderatorEmail)
	server.Mail.SetRefusedRecipient(moderatorEmail)
	server.submitReport(t, closedReport)
	server.Log.WaitForText(t, mailFailureLogText)

	server.Mail.SetRefusedRecipient("")

	assert.Contains(t, server.waitForOnlyMessage(t).Body, *closedReport.Note)
}

func TestRefusedAddressDoesNotBlockOtherModerators(t *testing.T) {
	server := startWithModerators(t, moderatorEmail, otherModeratorEmail)
	server.Mail.SetRefusedRecipient(moderatorEmail)

	server.submitReport(t, closedReport)
	server.Log.WaitForText(t, mailFailureLogText)

	assert.Equal(t, []string{otherModeratorEmail}, server.listRecipients())
}

func TestMailIsNeverSentUnencryptedByDefault(t *testing.T) {
	server := startWithoutWorker(t, map[string]string{"SMTP_SECURITY": ""})
	server.createModerator(t, moderatorEmail)
	server.startWorker(t)

	server.submitReport(t, closedReport)
	server.Log.WaitForText(t, "STARTTLS")

	assert.Empty(t, server.Mail.ListMessages())
}
