package hours

import (
	"sync"
	"time"
	_ "time/tzdata" // Minimal container images have no zone database.
)

// locationCache maps IANA names to *time.Location. time.LoadLocation parses a file on each call.
var locationCache sync.Map

func loadLocation(name string) (*time.Location, bool) {
	cached, _ := locationCache.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, true
	}
	// time.LoadLocation would accept these as UTC and as the server's zone.
	if name == "" || name == "Local" {
		return nil, false
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, false
	}
	locationCache.Store(name, location)
	return location, true
}
