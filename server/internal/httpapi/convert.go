package httpapi

import (
	"time"

	"sumac/internal/sliceutil"
)

// convertStrings converts between string types, such as a domain enum and the API's.
func convertStrings[To, From ~string](items []From) []To {
	return sliceutil.Map(items, func(item From) To { return To(item) })
}

// normalizeTimestamp returns instant in UTC and in whole milliseconds, the precision of the app.
func normalizeTimestamp(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

// getOrDefault returns the value of an optional field, or defaultValue if it is absent.
func getOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// omitZero returns nil for the zero value, so that an optional field is left out.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
