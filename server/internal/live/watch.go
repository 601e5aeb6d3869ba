package live

import (
	"encoding/json"
	"maps"
	"slices"

	"sumac/internal/apigen"
	"sumac/internal/pubsub"
)

const maxWatchedPlaceCount = 200

// watchPlaces replaces the socket's set of watched places with that of a WatchPlacesMessage.
func (c *client) watchPlaces(data []byte) error {
	var message apigen.WatchPlacesMessage
	if json.Unmarshal(data, &message) != nil || len(message.PlaceIds) > maxWatchedPlaceCount {
		return errProtocolViolation
	}
	revisions := make(map[pubsub.Topic]int64, len(message.PlaceIds))
	for _, placeID := range message.PlaceIds {
		topic := buildPlaceTopic(placeID)
		revisions[topic] = c.sentRevisions[topic]
	}
	c.sentRevisions = revisions
	c.updateSubscription()
	return c.sendPayload(encodeHint(apigen.LiveServerMessageTypeWatching))
}

// sendPlaceChange drops an outdated event, since concurrent votes can be published out of order.
func (c *client) sendPlaceChange(event pubsub.Event) error {
	if sentRevision, isWatched := c.sentRevisions[event.Topic]; !isWatched || event.Revision <= sentRevision {
		return nil
	}
	c.sentRevisions[event.Topic] = event.Revision
	return c.sendPayload(event.Payload)
}

func (c *client) updateSubscription() {
	topics := slices.AppendSeq([]pubsub.Topic{pubsub.ResyncTopic}, maps.Keys(c.sentRevisions))
	if c.userTopic != "" {
		topics = append(topics, c.userTopic)
	}
	c.subscription.SetTopics(topics...)
}
