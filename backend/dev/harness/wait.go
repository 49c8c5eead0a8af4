package harness

import (
	"context"
	"time"
)

const pollInterval = 50 * time.Millisecond

// Sleep waits for duration, or returns the error of ctx.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}

// WaitUntil polls condition until it is true or fails. After timeout it returns
// context.DeadlineExceeded.
func WaitUntil(ctx context.Context, timeout time.Duration, condition func(context.Context) (bool, error)) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		if isMet, err := condition(ctx); isMet || err != nil {
			return err
		}
		if err := Sleep(ctx, pollInterval); err != nil {
			return err
		}
	}
}
