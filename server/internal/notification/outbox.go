// Package notification mails the moderators about new reports and photos, through an outbox table.
package notification

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"sumac/internal/moderator"
)

const maxCountPerMessage = 50

// Notification is one item that awaits moderation.
type Notification struct {
	Title   string
	PlaceID string
	// Note is a diner's text, and may be empty.
	Note string
}

// namedNotification has the name of its place, or the id if the place is not cached.
type namedNotification struct {
	Notification
	PlaceName string
}

// Record adds notification to the outbox of every moderator, in the transaction of its cause.
func Record(tx *gorm.DB, notification Notification) error {
	err := tx.Exec("insert into notifications (moderator_id, title, place_id, note) select id, ?, ?, ? from moderators",
		notification.Title, notification.PlaceID, notification.Note).Error
	if err != nil {
		return fmt.Errorf("record notification: %w", err)
	}
	return nil
}

// Outbox sends the recorded notifications.
type Outbox struct {
	db        *gorm.DB
	mailer    *Mailer
	reviewURL string
}

// NewOutbox returns an Outbox whose messages link to reviewURL.
func NewOutbox(db *gorm.DB, mailer *Mailer, reviewURL string) *Outbox {
	return &Outbox{db: db, mailer: mailer, reviewURL: reviewURL}
}

// SendPending mails each moderator their oldest notifications, up to maxCountPerMessage. A refused
// address does not block the others.
func (o *Outbox) SendPending(ctx context.Context) error {
	var recipients []moderator.Moderator
	err := o.db.WithContext(ctx).Order("email").Find(&recipients, "id in (select moderator_id from notifications)").Error
	if err != nil {
		return fmt.Errorf("list notification recipients: %w", err)
	}
	var failures []error
	for _, recipient := range recipients {
		failures = append(failures, o.sendBatch(ctx, recipient))
	}
	return errors.Join(failures...)
}

// sendBatch commits the deletion of the rows only once the SMTP server has accepted their message.
// The lock on the moderator makes a concurrent job wait, and then find only newer rows.
func (o *Outbox) sendBatch(ctx context.Context, recipient moderator.Moderator) error {
	return o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("select from moderators where id = ? for no key update", recipient.ID).Error; err != nil {
			return fmt.Errorf("lock moderator: %w", err)
		}
		var batch []namedNotification
		err := tx.Raw(`with deleted as (
				delete from notifications
				where id in (select id from notifications where moderator_id = ? order by id limit ?) returning *
			)
			select title, place_id, note, coalesce(name, place_id) as place_name
			from deleted left join place_contents using (place_id) order by id`,
			recipient.ID, maxCountPerMessage).Scan(&batch).Error
		if err != nil {
			return fmt.Errorf("dequeue notifications: %w", err)
		}
		if len(batch) == 0 {
			return nil
		}
		return o.mailer.SendMessage(ctx, recipient.Email, formatSubject(batch), formatBody(batch, o.reviewURL))
	})
}
