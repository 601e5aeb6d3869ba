// Package report stores what diners tell the moderators about a place or a photo.
package report

import (
	"time"

	"sumac/internal/textinput"
)

const maxNoteLength = 500

// Reason says what is reported.
type Reason string

// The reasons. Only Photo goes with a PhotoID.
const (
	Closed           Reason = "closed"
	WrongInformation Reason = "wrong_information"
	Photo            Reason = "photo"
)

var reasonTitles = map[Reason]string{
	Closed:           "Reported as closed",
	WrongInformation: "Wrong information",
	Photo:            "Reported photo",
}

// Title returns the heading that moderators see.
func (r Reason) Title() string {
	return reasonTitles[r]
}

// Report is a row of reports.
type Report struct {
	ID string `gorm:"default:gen_random_uuid()"`
	// UserID is empty once the account is deleted.
	UserID  string
	PlaceID string
	Reason  Reason
	PhotoID *string
	// Note is empty for no note.
	Note       string
	CreatedAt  time.Time
	ResolvedAt *time.Time
}

// ParseNote trims text and checks its length.
func ParseNote(text string) (string, error) {
	return textinput.TrimAndCheckLength(text, maxNoteLength)
}
