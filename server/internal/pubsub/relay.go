package pubsub

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	outboxSize     = 1024
	publishTimeout = 2 * time.Second
	retryDelay     = 500 * time.Millisecond
)

// envelope is an event on the Redis channel. Instances of two releases share it during a deployment.
type envelope struct {
	InstanceID string `json:"instanceId"`
	Event
}

// MarshalBinary implements encoding.BinaryMarshaler, through which go-redis encodes a message.
func (e envelope) MarshalBinary() ([]byte, error) { return json.Marshal(e) }

// Relay joins the hubs of all instances through one Redis channel.
type Relay struct {
	hub        *Hub
	client     *redis.Client
	logger     *slog.Logger
	channel    string
	instanceID string

	outbox           chan Event
	hasDroppedEvents atomic.Bool

	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// StartRelay returns at once, and connects in the background. The caller must call Close.
func StartRelay(hub *Hub, client *redis.Client, logger *slog.Logger) *Relay {
	ctx, cancel := context.WithCancel(context.Background())
	relay := &Relay{
		hub:    hub,
		client: client,
		logger: logger,
		// A Redis channel spans all database numbers, which separate deployments may use.
		channel:    fmt.Sprintf("sumac:%d:events", client.Options().DB),
		instanceID: rand.Text(),
		outbox:     make(chan Event, outboxSize),
		cancel:     cancel,
	}
	relay.goroutines.Go(func() { relay.sendEvents(ctx) })
	relay.goroutines.Go(func() { relay.maintainSubscription(ctx) })
	return relay
}

// Publish delivers event on this instance and queues it for the others. It never waits for Redis.
func (r *Relay) Publish(event Event) {
	r.hub.Publish(event)
	select {
	case r.outbox <- event:
	default:
		r.hasDroppedEvents.Store(true)
	}
}

// Close sends the queued events, unless Redis fails, and stops the relay.
func (r *Relay) Close() {
	r.cancel()
	r.goroutines.Wait()
}

func (r *Relay) sendEvents(ctx context.Context) {
	for ctx.Err() == nil || len(r.outbox) > 0 {
		select {
		case event := <-r.outbox:
			if !r.sendEvent(ctx, event) {
				return
			}
			if r.hasDroppedEvents.Swap(false) && !r.sendEvent(ctx, Event{Topic: ResyncTopic}) {
				return
			}
		case <-ctx.Done():
		}
	}
}

// sendEvent retries until Redis accepts event. It returns false for a failure after ctx has ended.
func (r *Relay) sendEvent(ctx context.Context, event Event) bool {
	for attemptIndex := 0; ; attemptIndex++ {
		attemptCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
		err := r.client.Publish(attemptCtx, r.channel, envelope{r.instanceID, event}).Err()
		cancel()
		if err == nil {
			return true
		}
		if attemptIndex == 0 {
			r.logger.WarnContext(ctx, "Redis publish failed", "error", err)
		}
		if !waitForRetry(ctx) {
			return false
		}
	}
}

// waitForRetry returns false if ctx ends before retryDelay.
func waitForRetry(ctx context.Context) bool {
	select {
	case <-time.After(retryDelay):
		return true
	case <-ctx.Done():
		return false
	}
}
