// Package pubsub delivers events to the subscribers of a topic, on every server instance. Delivery
// is best effort: a subscriber that may have missed an event is told so, or is dropped.
package pubsub

import (
	"encoding/json"
	"slices"
	"sync"
)

const subscriptionBufferSize = 64

// Topic names a stream of events.
type Topic string

// ResyncTopic has an event whenever events of any other topic may have been lost.
const ResyncTopic Topic = "resync"

// Event is one message of a topic. Payload may be empty.
type Event struct {
	Topic   Topic           `json:"topic"`
	Payload json.RawMessage `json:"payload,omitempty"`
	// Revision orders the events of a topic whose payloads replace each other. Otherwise it is 0.
	Revision int64 `json:"revision,omitempty"`
}

// Hub routes events to the subscriptions of one instance. It is safe for concurrent use.
type Hub struct {
	mutex sync.Mutex
	// Most topics have one subscriber, for which a set would take many times the memory of a slice.
	subscriptions map[Topic][]*Subscription
}

// Subscription receives the events of a changing set of topics.
type Subscription struct {
	hub    *Hub
	events chan Event
	// The hub's mutex guards the fields below.
	topics   []Topic
	isClosed bool
}

// NewHub returns a Hub without subscriptions.
func NewHub() *Hub {
	return &Hub{subscriptions: map[Topic][]*Subscription{}}
}

// Subscribe returns a subscription to topics. The caller must call Close.
func (h *Hub) Subscribe(topics ...Topic) *Subscription {
	subscription := &Subscription{hub: h, events: make(chan Event, subscriptionBufferSize)}
	subscription.SetTopics(topics...)
	return subscription
}

// Publish never blocks: it closes a subscription whose buffer is full.
func (h *Hub) Publish(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	// Closing a subscription removes it from the original slice.
	for _, subscription := range slices.Clone(h.subscriptions[event.Topic]) {
		select {
		case subscription.events <- event:
		default:
			subscription.closeLocked()
		}
	}
}

// Events returns the channel of events, which is closed when the subscription is.
func (s *Subscription) Events() <-chan Event { return s.events }

// SetTopics replaces the subscription's topics.
func (s *Subscription) SetTopics(topics ...Topic) {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	if !s.isClosed {
		s.setTopicsLocked(topics)
	}
}

// Close ends the subscription. It may be called more than once.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	if !s.isClosed {
		s.closeLocked()
	}
}

func (s *Subscription) closeLocked() {
	s.setTopicsLocked(nil)
	s.isClosed = true
	close(s.events)
}

func (s *Subscription) setTopicsLocked(topics []Topic) {
	subscriptions := s.hub.subscriptions
	for _, topic := range s.topics {
		subscriptions[topic] = slices.DeleteFunc(subscriptions[topic], func(other *Subscription) bool { return other == s })
		if len(subscriptions[topic]) == 0 {
			delete(subscriptions, topic)
		}
	}
	for _, topic := range topics {
		if !slices.Contains(subscriptions[topic], s) {
			subscriptions[topic] = append(subscriptions[topic], s)
		}
	}
	s.topics = topics
}
