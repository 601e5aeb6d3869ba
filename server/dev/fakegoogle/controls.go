package fakegoogle

import (
	"io"
	"net/http"
	"net/url"
	"slices"
)

// Endpoint names one of Google's methods.
type Endpoint string

// The endpoints that a Server serves.
const (
	TextSearch   Endpoint = "text_search"
	NearbySearch Endpoint = "nearby_search"
	Details      Endpoint = "details"
	PhotoMedia   Endpoint = "photo_media"
	Autocomplete Endpoint = "autocomplete"
	Geocode      Endpoint = "geocode"
	Routes       Endpoint = "routes"
)

// Fault is a way in which an endpoint fails.
type Fault string

// The faults that SetFault injects.
const (
	FaultNone        Fault = ""
	FaultServerError Fault = "server_error" // 500 INTERNAL
	FaultHang        Fault = "hang"         // no response until the client disconnects
	FaultRefusedKey  Fault = "refused_key"  // 403 PERMISSION_DENIED
	FaultQuota       Fault = "quota"        // 429 RESOURCE_EXHAUSTED
	FaultBrokenJSON  Fault = "broken_json"  // 200 with a truncated body
	FaultLaterPage   Fault = "later_page"   // 500 for a Text Search with a pageToken
)

// maxRecordedRequests bounds an endpoint's request log in a long-running process.
const maxRecordedRequests = 1000

// Request is a request that a Server received.
type Request struct {
	Path      string
	Query     url.Values
	FieldMask string
	Body      string
}

type endpointState struct {
	fault     Fault
	callCount int
	requests  []Request
}

// SetFault makes endpoints, or every endpoint if none is given, fail until FaultNone is set.
func (s *Server) SetFault(fault Fault, endpoints ...Endpoint) {
	s.visitEndpoints(endpoints, func(state *endpointState) { state.fault = fault })
}

// CountCalls returns the number of requests to endpoints, or to every endpoint if none is given.
// Failed requests count too.
func (s *Server) CountCalls(endpoints ...Endpoint) int {
	callCount := 0
	s.visitEndpoints(endpoints, func(state *endpointState) { callCount += state.callCount })
	return callCount
}

// ListRequests returns the last 1,000 requests to endpoint, oldest first.
func (s *Server) ListRequests(endpoint Endpoint) []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.endpoints[endpoint].requests)
}

// ExpirePhotoNames invalidates every photo name that was issued so far.
func (s *Server) ExpirePhotoNames() {
	s.photoGeneration.Add(1)
}

func (s *Server) visitEndpoints(endpoints []Endpoint, visitState func(*endpointState)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for endpoint, state := range s.endpoints {
		if len(endpoints) == 0 || slices.Contains(endpoints, endpoint) {
			visitState(state)
		}
	}
}

func (s *Server) getFault(endpoint Endpoint) Fault {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.endpoints[endpoint].fault
}

func (s *Server) recordRequest(endpoint Endpoint, request *http.Request, body []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state := s.endpoints[endpoint]
	state.callCount++
	if len(state.requests) == maxRecordedRequests {
		state.requests = state.requests[1:]
	}
	state.requests = append(state.requests, Request{
		Path:      request.URL.Path,
		Query:     request.URL.Query(),
		FieldMask: request.Header.Get(fieldMaskHeader),
		Body:      string(body),
	})
}

// injectFault reports whether fault replaced the normal response.
func injectFault(fault Fault, writer http.ResponseWriter, request *http.Request) bool {
	switch fault {
	case FaultServerError:
		writeError(writer, errInternal)
	case FaultRefusedKey:
		writeError(writer, errRefusedKey)
	case FaultQuota:
		writeError(writer, errQuota)
	case FaultHang:
		<-request.Context().Done()
	case FaultBrokenJSON:
		writer.Header().Set("Content-Type", "application/json")
		_, _ = io.WriteString(writer, `{"places":[{"id":`)
	case FaultNone, FaultLaterPage:
		return false
	}
	return true
}
