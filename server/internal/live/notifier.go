package live

import (
	"encoding/json"
	"fmt"

	"sumac/internal/apigen"
	"sumac/internal/pubsub"
)

// Notifier sends messages to the sockets of every instance. Its methods never block or fail.
type Notifier struct {
	relay *pubsub.Relay
}

// NewNotifier returns a Notifier that publishes through relay.
func NewNotifier(relay *pubsub.Relay) *Notifier {
	return &Notifier{relay: relay}
}

// NotifyUser sends a message of messageType to every socket of userID.
func (n *Notifier) NotifyUser(userID string, messageType apigen.LiveServerMessageType) {
	n.relay.Publish(pubsub.Event{Topic: buildUserTopic(userID), Payload: encodeHint(messageType)})
}

// NotifyWatchers sends message to every socket that watches its place, unless the socket already
// has that revision of the place or a later one.
func (n *Notifier) NotifyWatchers(message apigen.PlaceChangedMessage, revision int64) {
	// The message holds no value that JSON cannot encode.
	payload, _ := json.Marshal(message)
	n.relay.Publish(pubsub.Event{Topic: buildPlaceTopic(message.PlaceID), Payload: payload, Revision: revision})
}

// CloseRevokedSockets closes the sockets of userID whose session no longer exists. A socket checks
// its session on each of its user's events, so an empty one is enough.
func (n *Notifier) CloseRevokedSockets(userID string) {
	n.relay.Publish(pubsub.Event{Topic: buildUserTopic(userID)})
}

func buildUserTopic(userID string) pubsub.Topic {
	return pubsub.Topic("user:" + userID)
}

func buildPlaceTopic(placeID string) pubsub.Topic {
	return pubsub.Topic("place:" + placeID)
}

// encodeHint returns the LiveServerMessage that has only a type.
func encodeHint(messageType apigen.LiveServerMessageType) []byte {
	return fmt.Appendf(nil, `{"type":%q}`, messageType)
}
