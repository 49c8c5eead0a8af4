package main

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"snagline/dev/harness"
)

const writeTimeout = 2 * time.Minute

// retryDelays are the outbox's first delays of 5 s, 30 s and 2 min, divided by 200.
var retryDelays = []time.Duration{25 * time.Millisecond, 150 * time.Millisecond, 600 * time.Millisecond}

// sender retries as the app's outbox does.
type sender struct {
	system     *system
	writeCount atomic.Int64
	retryCount atomic.Int64
	// replayCount is the number of writes that had committed before their response was lost.
	replayCount atomic.Int64
}

// sendWrite repeats request until a replica acknowledges it, and returns the response's body.
func (s *sender) sendWrite(ctx context.Context, request harness.Request) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	for attemptIndex := 0; ; attemptIndex++ {
		response, sendErr := s.system.pickReplica().Send(ctx, request)
		if sendErr == nil && !isRetryable(response.Status) {
			return response.Body, s.recordResponse(request, response, attemptIndex > 0)
		}
		if sendErr == nil {
			sendErr = harness.NewStatusError(request, response)
		}
		s.retryCount.Add(1)
		if err := harness.Sleep(ctx, retryDelays[min(attemptIndex, len(retryDelays)-1)]); err != nil {
			return nil, fmt.Errorf("retry write: %w; last attempt: %w", err, sendErr)
		}
	}
}

func (s *sender) recordResponse(request harness.Request, response harness.Response, isRetry bool) error {
	isReplay := isRetry && response.Status == http.StatusOK
	if !isReplay && response.Status != http.StatusCreated {
		return harness.NewStatusError(request, response)
	}
	if isReplay {
		s.replayCount.Add(1)
	}
	s.writeCount.Add(1)
	return nil
}

func isRetryable(status int) bool {
	return status == http.StatusRequestTimeout || status == http.StatusTooManyRequests ||
		status >= http.StatusInternalServerError
}
