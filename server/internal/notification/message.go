package notification

import (
	"fmt"
	"strings"
	"unicode"
)

// formatSubject uses only our own text, so that nothing from a diner or a provider is in a header.
func formatSubject(batch []namedNotification) string {
	if len(batch) == 1 {
		return "Sumac moderation: " + batch[0].Title
	}
	return fmt.Sprintf("Sumac moderation: %d new items", len(batch))
}

// formatBody quotes each line of a note, so that a diner's text cannot be mistaken for the server's.
func formatBody(batch []namedNotification, reviewURL string) string {
	var body strings.Builder
	for _, item := range batch {
		fmt.Fprintf(&body, "%s: %s\n", item.Title, item.PlaceName)
		for line := range strings.FieldsFuncSeq(item.Note, isControlOrLineSeparator) {
			fmt.Fprintf(&body, "> %s\n", line)
		}
		body.WriteString("\n")
	}
	fmt.Fprintf(&body, "Review at %s\n", reviewURL)
	return body.String()
}

func isControlOrLineSeparator(char rune) bool {
	return unicode.In(char, unicode.Cc, unicode.Zl, unicode.Zp)
}
