package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"sumac/internal/config"
)

// smtpTimeout is the only bound on a stalled server: go-mail applies a context to the dial alone.
const smtpTimeout = 15 * time.Second

// Mailer sends plain text over SMTP. It is safe for concurrent use.
type Mailer struct {
	client      *mail.Client
	fromAddress string
}

// NewMailer returns a Mailer that opens a connection for each message.
func NewMailer(settings config.Config) (*Mailer, error) {
	// STARTTLS is mandatory unless an option replaces it.
	options := []mail.Option{mail.WithPort(settings.SMTPPort), mail.WithTimeout(smtpTimeout)}
	switch settings.SMTPSecurity {
	case config.SMTPSecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.SMTPUsername != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.SMTPUsername), mail.WithPassword(settings.SMTPPassword))
	}
	client, err := mail.NewClient(settings.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, fromAddress: settings.MailFrom}, nil
}

// SendMessage returns once the server has accepted the message.
func (m *Mailer) SendMessage(ctx context.Context, toAddress, subject, body string) error {
	message := mail.NewMsg()
	if err := errors.Join(message.FromFormat("Sumac", m.fromAddress), message.To(toAddress)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)
	// An error after delivery, such as a failed QUIT, must not cause a second message.
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send message: %w", err)
	}
	return nil
}
