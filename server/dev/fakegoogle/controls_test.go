package fakegoogle

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFaultAffectsOnlyItsEndpoint(t *testing.T) {
	server := buildServer(Place{})
	for fault, expectedStatus := range map[Fault]int{
		FaultServerError: http.StatusInternalServerError,
		FaultRefusedKey:  http.StatusForbidden,
		FaultQuota:       http.StatusTooManyRequests,
		FaultNone:        http.StatusOK,
	} {
		server.SetFault(fault, Details)

		assert.Equal(t, expectedStatus, sendRequest(t, server, "/v1/places/p0", "id", "").Code, fault)
		assert.Len(t, fetchPage(t, server, "").Places, 1)
	}
}

func TestBrokenJSONArrivesWithStatus200(t *testing.T) {
	server := buildServer(Place{})
	server.SetFault(FaultBrokenJSON)

	response := sendRequest(t, server, "/v1/places/p0", "id", "")

	assert.Equal(t, http.StatusOK, response.Code)
	assert.False(t, json.Valid(response.Body.Bytes()))
}

func TestHangLastsUntilTheClientCancels(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := buildServer(Place{})
		server.SetFault(FaultHang)
		ctx, cancel := context.WithTimeout(t.Context(), time.Hour)
		defer cancel()

		response := serveRequest(server, buildRequest(t, "/v1/places/p0", "id", "").WithContext(ctx))

		require.ErrorIs(t, ctx.Err(), context.DeadlineExceeded)
		assert.Empty(t, response.Body.String())
	})
}

func TestLaterPageFaultFailsOnlyAfterTheFirstPage(t *testing.T) {
	server := buildServer(make([]Place, 21)...)
	server.SetFault(FaultLaterPage)

	token := fetchPage(t, server, "").NextPageToken
	response := sendRequest(t, server, textSearchPath, "*", buildTextSearch("restaurant", token))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
}

func TestConcurrentCallsAreCountedPerEndpoint(t *testing.T) {
	catalog := NewFixedCatalog()
	server := New(catalog)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			catalog.Put(Place{ID: "p0", Location: paris})
			sendRequest(t, server, "/v1/places/p0", "id", "")
			sendRequest(t, server, textSearchPath, "places.id", buildTextSearch("restaurant", ""))
		})
	}
	group.Wait()

	assert.Equal(t, 20, server.CountCalls(Details))
	assert.Equal(t, 40, server.CountCalls())
}

func TestRequestsAreRecorded(t *testing.T) {
	server := buildServer()
	body := buildTextSearch("vegan", "")

	sendRequest(t, server, textSearchPath, "places.id", body)

	expected := Request{Path: textSearchPath, Query: map[string][]string{}, FieldMask: "places.id", Body: body}
	assert.Equal(t, []Request{expected}, server.ListRequests(TextSearch))
}
