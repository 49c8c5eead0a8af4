package servertest

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset. It keeps running, so consecutive writes stay ordered.
type Clock struct {
	offsetNanoseconds atomic.Int64
}

// Now returns the server's current time.
func (c *Clock) Now() time.Time {
	return time.Now().UTC().Add(time.Duration(c.offsetNanoseconds.Load())).Truncate(time.Microsecond)
}

// Advance adds duration, which may be negative, to the offset.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}

// SetTime changes the offset so that the clock continues from target.
func (c *Clock) SetTime(target time.Time) {
	c.offsetNanoseconds.Store(int64(time.Until(target)))
}
