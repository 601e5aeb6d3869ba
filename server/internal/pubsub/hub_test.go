package pubsub_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/pubsub"
)

// drainTopics returns the topic of each buffered event of a closed subscription.
func drainTopics(subscription *pubsub.Subscription) (topics []pubsub.Topic) {
	for event := range subscription.Events() {
		topics = append(topics, event.Topic)
	}
	return topics
}

func TestSubscriptionReceivesOnlyItsCurrentTopics(t *testing.T) {
	hub := pubsub.NewHub()
	subscription := hub.Subscribe("a", "b")
	subscription.SetTopics("b", "c")

	for _, topic := range []pubsub.Topic{"a", "b", "c", "d"} {
		hub.Publish(pubsub.Event{Topic: topic})
	}

	subscription.Close()
	assert.Equal(t, []pubsub.Topic{"b", "c"}, drainTopics(subscription))
}

func TestFullSubscriptionIsClosedWithoutBlockingOthers(t *testing.T) {
	hub := pubsub.NewHub()
	stalled, reading := hub.Subscribe("a"), hub.Subscribe("a")

	for range 100 {
		hub.Publish(pubsub.Event{Topic: "a"})
		assert.Equal(t, pubsub.Event{Topic: "a"}, <-reading.Events())
	}

	assert.Len(t, drainTopics(stalled), 64)
}

func TestClosedSubscriptionCannotSubscribeAgain(t *testing.T) {
	hub := pubsub.NewHub()
	subscription := hub.Subscribe("a")
	subscription.Close()

	subscription.SetTopics("a")
	hub.Publish(pubsub.Event{Topic: "a"})

	assert.Empty(t, drainTopics(subscription))
}
