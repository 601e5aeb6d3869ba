package pubsub_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/database"
	"sumac/internal/pubsub"
)

var (
	firstEvent  = pubsub.Event{Topic: "shared", Payload: []byte("1")}
	secondEvent = pubsub.Event{Topic: "shared", Payload: []byte("2")}
	resyncEvent = pubsub.Event{Topic: pubsub.ResyncTopic}
)

type instance struct {
	*pubsub.Relay
	log          *apitest.LogBuffer
	subscription *pubsub.Subscription
}

func startInstance(t *testing.T, redisServer *miniredis.Miniredis) instance {
	t.Helper()
	client, err := database.NewRedisClient("redis://" + redisServer.Addr())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	hub := pubsub.NewHub()
	started := instance{log: &apitest.LogBuffer{}, subscription: hub.Subscribe("shared", pubsub.ResyncTopic)}
	started.Relay = pubsub.StartRelay(hub, client, slog.New(slog.NewTextHandler(started.log, nil)))
	t.Cleanup(started.Close)
	require.Equal(t, resyncEvent, started.receiveEvent(t))
	return started
}

func startInstances(t *testing.T) (redisServer *miniredis.Miniredis, sender, receiver instance) {
	t.Helper()
	t.Parallel()
	redisServer = miniredis.RunT(t)
	return redisServer, startInstance(t, redisServer), startInstance(t, redisServer)
}

func (i instance) receiveEvent(t *testing.T) (event pubsub.Event) {
	t.Helper()
	select {
	case event = <-i.subscription.Events():
	case <-time.After(apitest.WaitTimeout):
		t.Fatal("no event arrived")
	}
	return event
}

func TestEventReachesEachInstanceOnce(t *testing.T) {
	_, sender, receiver := startInstances(t)

	sender.Publish(firstEvent)
	assert.Equal(t, firstEvent, receiver.receiveEvent(t))
	receiver.Publish(secondEvent)

	assert.Equal(t, firstEvent, sender.receiveEvent(t))
	assert.Equal(t, secondEvent, sender.receiveEvent(t))
}

func TestEventThatRedisRefusedIsSentAgain(t *testing.T) {
	redisServer, sender, receiver := startInstances(t)
	redisServer.SetError("ERR unavailable")
	sender.Publish(firstEvent)
	sender.log.WaitForText(t, "Redis publish failed")

	redisServer.SetError("")

	assert.Equal(t, firstEvent, receiver.receiveEvent(t))
}

func TestOverflowOfTheOutboxMakesOtherInstancesResync(t *testing.T) {
	redisServer, sender, receiver := startInstances(t)
	redisServer.SetError("ERR unavailable")
	for range 1100 {
		sender.Publish(pubsub.Event{Topic: "unsubscribed"})
	}

	redisServer.SetError("")

	assert.Equal(t, resyncEvent, receiver.receiveEvent(t))
}

func TestCloseSendsQueuedEvents(t *testing.T) {
	_, sender, receiver := startInstances(t)
	sender.Publish(firstEvent)
	sender.Publish(secondEvent)

	sender.Close()

	assert.Equal(t, firstEvent, receiver.receiveEvent(t))
	assert.Equal(t, secondEvent, receiver.receiveEvent(t))
}
