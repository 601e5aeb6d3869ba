package apitest

import (
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// Write implements io.Writer.
func (b *LogBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(record)
}

// String returns everything logged so far.
func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// WaitForText returns once the log contains text.
func (b *LogBuffer) WaitForText(tb testing.TB, text string) {
	tb.Helper()
	require.Eventually(tb, func() bool { return strings.Contains(b.String(), text) },
		WaitTimeout, 5*time.Millisecond, "log lacks %q", text)
}

// WaitForOrigin waits for the record with message, and returns the HTTP origin of its loopback address.
func (b *LogBuffer) WaitForOrigin(tb testing.TB, message string) string {
	tb.Helper()
	b.WaitForText(tb, message)
	match := regexp.MustCompile(regexp.QuoteMeta(message) + `.*(127\.0\.0\.1:\d+)`).FindStringSubmatch(b.String())
	require.NotNil(tb, match, "record %q has no loopback address", message)
	return "http://" + match[1]
}
