package live

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"sumac/internal/account"
	"sumac/internal/apigen"
	"sumac/internal/pubsub"
)

const (
	messagesPerSecond = 2
	messageBurstSize  = 30
)

var (
	errProtocolViolation = errors.New("client sent malformed JSON, too many messages or too many place ids")
	errSlowClient        = errors.New("client's event buffer is full")
)

// client is the protocol state of one socket.
type client struct {
	accounts     *account.Service
	socket       socket
	subscription *pubsub.Subscription
	// sessionID and userTopic are empty while the socket is signed out.
	sessionID string
	userTopic pubsub.Topic
	// sentRevisions holds, for the topic of each watched place, the revision that was sent last.
	sentRevisions map[pubsub.Topic]int64
}

// runLoop serves the socket and returns the reason to close it.
func (c *client) runLoop(ctx context.Context) error {
	limiter := rate.NewLimiter(messagesPerSecond, messageBurstSize)
	pings := time.Tick(pingInterval)

	var err error
	for err == nil {
		select {
		case message, isOpen := <-c.socket.incoming:
			if !isOpen {
				return errDisconnected
			}
			if !limiter.Allow() {
				return errProtocolViolation
			}
			err = c.handleMessage(ctx, message)
		case event, isOpen := <-c.subscription.Events():
			if !isOpen {
				return errSlowClient
			}
			err = c.handleEvent(ctx, event)
		case <-pings:
			err = c.socket.writeMessage(websocket.PingMessage, nil)
		case <-ctx.Done():
			return ErrShuttingDown
		}
	}
	return err
}

// handleMessage ignores an unknown type, which a newer app may send.
func (c *client) handleMessage(ctx context.Context, data []byte) error {
	var message apigen.LiveClientMessage
	if json.Unmarshal(data, &message) != nil {
		return errProtocolViolation
	}
	switch string(message.Type) {
	case string(apigen.LiveClientMessageTypeAuthenticate):
		return c.authenticateSocket(ctx, message.SessionToken)
	case string(apigen.WatchPlacesMessageTypeWatchPlaces):
		return c.watchPlaces(data)
	default:
		return nil
	}
}

func (c *client) authenticateSocket(ctx context.Context, sessionToken string) error {
	session, err := c.accounts.AuthenticateToken(ctx, sessionToken)
	if err != nil {
		return err
	}
	c.sessionID, c.userTopic = session.ID, buildUserTopic(session.User.ID)
	c.updateSubscription()
	// The second check of the session catches a sign-out that preceded the subscription.
	return c.sendIfAuthorized(ctx, encodeHint(apigen.LiveServerMessageTypeReady))
}

func (c *client) handleEvent(ctx context.Context, event pubsub.Event) error {
	switch event.Topic {
	case pubsub.ResyncTopic:
		return c.sendIfAuthorized(ctx, encodeHint(apigen.LiveServerMessageTypeResync))
	case c.userTopic:
		return c.sendIfAuthorized(ctx, event.Payload)
	default:
		return c.sendPlaceChange(event)
	}
}

// sendIfAuthorized checks the session first, so a revoked one learns nothing even if Redis lost
// the event of its sign-out.
func (c *client) sendIfAuthorized(ctx context.Context, payload []byte) error {
	if c.sessionID != "" {
		if _, err := c.accounts.GetSession(ctx, c.sessionID); err != nil {
			return err
		}
	}
	return c.sendPayload(payload)
}

func (c *client) sendPayload(payload []byte) error {
	if len(payload) == 0 {
		return nil
	}
	return c.socket.writeMessage(websocket.TextMessage, payload)
}
