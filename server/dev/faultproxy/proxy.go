// Package faultproxy is a TCP proxy on a loopback address. A test puts one in front of a shared
// service, and causes an outage that no other client of that service sees.
package faultproxy

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Mode is what a Proxy does with its connections.
type Mode int

// The modes.
const (
	// Forwarding passes data in both directions.
	Forwarding Mode = iota
	// Down closes every open and new connection, as a server does that restarts.
	Down
	// Stalled keeps connections open and discards their data, as a network partition does.
	Stalled
)

// Proxy forwards connections to one upstream address. It is safe for concurrent use.
type Proxy struct {
	// Address is the proxy's host:port.
	Address string

	upstreamNetwork string
	upstreamAddress string

	mutex   sync.Mutex
	mode    Mode
	clients []net.Conn
}

// Start returns a Proxy that forwards to the upstream until the test ends.
func Start(tb testing.TB, upstreamNetwork, upstreamAddress string) *Proxy {
	tb.Helper()
	// The test's context ends before its cleanups, which may still need the upstream.
	ctx := context.WithoutCancel(tb.Context())
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	proxy := &Proxy{Address: listener.Addr().String(), upstreamNetwork: upstreamNetwork, upstreamAddress: upstreamAddress}
	go proxy.acceptClients(ctx, listener)
	tb.Cleanup(func() {
		proxy.SetMode(Down)
		require.NoError(tb, listener.Close())
	})
	return proxy
}

// SetMode applies mode to the open connections and to later ones.
func (p *Proxy) SetMode(mode Mode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	if mode == Down {
		for _, client := range p.clients {
			_ = client.Close()
		}
		p.clients = nil
	}
}

func (p *Proxy) getMode() Mode {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.mode
}

func (p *Proxy) acceptClients(ctx context.Context, listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		p.clients = append(p.clients, client)
		p.mutex.Unlock()
		go p.serveClient(ctx, client)
	}
}

func (p *Proxy) serveClient(ctx context.Context, client net.Conn) {
	defer client.Close()
	if p.getMode() == Down {
		return
	}
	upstream, err := new(net.Dialer).DialContext(ctx, p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	go p.copyData(upstream, client)
	p.copyData(client, upstream)
}

// copyData closes destination when source ends.
func (p *Proxy) copyData(destination io.WriteCloser, source io.Reader) {
	defer destination.Close()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err == nil && p.getMode() == Forwarding {
			_, err = destination.Write(buffer[:byteCount])
		}
		if err != nil {
			return
		}
	}
}
