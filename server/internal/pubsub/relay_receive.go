package pubsub

import (
	"context"
	"encoding/json"
	"errors"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

// idleTimeout is the silence after which the subscription is pinged, and then the wait for a reply.
const idleTimeout = 5 * time.Second

// maintainSubscription subscribes again after every failure, and logs each outage once.
func (r *Relay) maintainSubscription(ctx context.Context) {
	for attemptIndex := 0; ; attemptIndex++ {
		wasSubscribed, err := r.receiveEvents(ctx)
		if ctx.Err() == nil && (wasSubscribed || attemptIndex == 0) {
			r.logger.WarnContext(ctx, "Redis subscription failed", "error", err)
		}
		if !waitForRetry(ctx) {
			return
		}
	}
}

// receiveEvents passes other instances' events to the hub until the connection fails or ctx ends.
func (r *Relay) receiveEvents(ctx context.Context) (wasSubscribed bool, err error) {
	subscription := r.client.Subscribe(ctx, r.channel)
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	// Closing the subscription is the only way to interrupt a read.
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return wasSubscribed, err
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			wasSubscribed = true
			// Redis kept nothing that was published before this point.
			r.hub.Publish(Event{Topic: ResyncTopic})
			r.logger.InfoContext(ctx, "Redis subscription started")
		case *redis.Message:
			var received envelope
			if json.Unmarshal([]byte(reply.Payload), &received) == nil && received.InstanceID != r.instanceID {
				r.hub.Publish(received.Event)
			}
		}
	}
}

// receiveReply detects a stalled connection. PubSub.Channel does not: it never waits for its pong.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, idleTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, idleTimeout)
}
