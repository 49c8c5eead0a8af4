package push

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/oauth2"
)

// The retry delays that FCM documents for a response without a Retry-After header.
const (
	fcmQuotaRetryDelay       = time.Minute
	fcmServerErrorRetryDelay = 10 * time.Second
)

type fcmErrorResponse struct {
	Error struct {
		Status  string `json:"status"`
		Details []struct {
			ErrorCode string `json:"errorCode"`
		} `json:"details"`
	} `json:"error"`
}

func classifyFCMRequestError(err error) error {
	if tokenError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		status := tokenError.Response.StatusCode
		if status != http.StatusTooManyRequests && status < http.StatusInternalServerError {
			return fmt.Errorf("request FCM access token status=%d body=%q: %w", status, tokenError.Body, ErrRejected)
		}
	}
	return fmt.Errorf("send FCM request: %w", err)
}

func classifyFCMResponse(response *http.Response) error {
	if response.StatusCode == http.StatusOK {
		return nil
	}
	errorCode := readFCMErrorCode(response)
	var cause error
	switch {
	// The status alone is not enough: a wrong project ID is also a 404.
	case errorCode == "UNREGISTERED":
		cause = ErrUnregistered
	case response.StatusCode == http.StatusTooManyRequests:
		cause = &RetryAfterError{Delay: parseRetryAfter(response.Header, fcmQuotaRetryDelay)}
	case response.StatusCode >= http.StatusInternalServerError:
		cause = &RetryAfterError{Delay: parseRetryAfter(response.Header, fcmServerErrorRetryDelay)}
	default:
		cause = ErrRejected
	}
	return fmt.Errorf("FCM response status=%d errorCode=%q: %w", response.StatusCode, errorCode, cause)
}

// readFCMErrorCode returns an empty string for a body that is not JSON, such as a proxy's page.
func readFCMErrorCode(response *http.Response) string {
	var body fcmErrorResponse
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return ""
	}
	for _, detail := range body.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return body.Error.Status
}

func parseRetryAfter(header http.Header, defaultDelay time.Duration) time.Duration {
	value := header.Get("Retry-After")
	if seconds, err := strconv.Atoi(value); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryTime, err := http.ParseTime(value); err == nil {
		return time.Until(retryTime)
	}
	return defaultDelay
}
