package push

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func listRetryDelays(sendErr error) []float64 {
	var delaySeconds []float64
	var age time.Duration
	for range 100 {
		delay, shouldRetry := getRetryDelay(sendErr, age)
		if !shouldRetry {
			break
		}
		delaySeconds = append(delaySeconds, delay.Seconds())
		age += delay
	}
	return delaySeconds
}

func TestRetryScheduleIsBounded(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		sendErr         error
		expectedSeconds []float64
	}{
		"timeout":                   {context.DeadlineExceeded, []float64{10, 10, 20, 40, 80, 160, 320, 640, 1280}},
		"provider's delay":          {&RetryAfterError{Delay: 15 * time.Minute}, []float64{900, 900, 1800}},
		"delay beyond retry period": {&RetryAfterError{Delay: 2 * time.Hour}, nil},
		"rejection":                 {ErrRejected, nil},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expectedSeconds, listRetryDelays(testCase.sendErr), name)
	}
}
