package fakesmtp

import (
	"io"
	"mime/quotedprintable"
	"net/mail"
	"strings"

	"github.com/emersion/go-smtp"
)

// session implements smtp.Session for quoted-printable messages that have one recipient.
type session struct {
	server    *Server
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.isRefused(recipient) {
		return &smtp.SMTPError{Code: 450, Message: "mailbox unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.addMessage(Message{
		Recipient:   s.recipient,
		Subject:     message.Header.Get("Subject"),
		ContentType: message.Header.Get("Content-Type"),
		Body:        strings.ReplaceAll(string(body), "\r\n", "\n"),
	})
	return nil
}
