// Package hours turns a place's opening periods into the instants at which it is open.
package hours

import "time"

// Schedule is the opening hours of one place, and is stored as JSON. In both period lists, nil
// means unknown and empty means never open.
type Schedule struct {
	// TimeZone is an IANA name. Without a valid one the open status is unknown.
	TimeZone string
	// Regular is the usual week.
	Regular []Period
	// Current has dated periods, holidays included. It overrides Regular for seven days from the
	// local date of FetchedAt.
	Current []Period
	// FetchedAt is when the provider returned Current.
	FetchedAt time.Time
}

// Period is one opening, in Google's wire format. Without Close the place is always open.
type Period struct {
	Open  Point  `json:"open"`
	Close *Point `json:"close,omitempty"`
}

// Point is a local time of the week, in Google's wire format.
type Point struct {
	// Day is 0 for Sunday.
	Day    int `json:"day"`
	Hour   int `json:"hour"`
	Minute int `json:"minute"`
	// Date is set in current periods only.
	Date *Date `json:"date,omitempty"`
	// Truncated marks an edge of the seven-day window, not a real opening or closing time.
	Truncated bool `json:"truncated,omitempty"`
}

// Date is a local calendar date.
type Date struct {
	Year  int `json:"year"`
	Month int `json:"month"`
	Day   int `json:"day"`
}
