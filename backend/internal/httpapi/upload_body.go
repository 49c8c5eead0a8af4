package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"snagline/internal/apperror"
	"snagline/internal/attachment"
)

const uploadRoute = "/attachments"

// maxUploadBodyBytes exceeds attachment.MaxFileBytes, so that a file somewhat over the limit is
// still drained and its sender receives the 413.
const maxUploadBodyBytes = 64 << 20

var errUploadStalled = apperror.NewRequestTimeout("The upload stopped before it finished. Try again.")

// guardUploadBody limits the upload route's body by size and idle time, and drains it after the
// handler. It precedes authentication, because a phone whose body is not read gets a broken pipe
// instead of the response.
func guardUploadBody(idleTimeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() != uploadRoute {
			return
		}
		body := &uploadBody{
			ReadCloser:  http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes),
			controller:  http.NewResponseController(c.Writer),
			idleTimeout: idleTimeout,
		}
		if c.Request.ContentLength > maxUploadBodyBytes {
			body.err = attachment.ErrFileTooLarge
		}
		// net/http inspects the original request's body to decide whether to reuse the connection.
		c.Request = c.Request.Clone(c.Request.Context())
		c.Request.Body = body
		c.Next()
		// The response is still in net/http's buffer, and stands even if the drain fails.
		_ = drainBody(body)
	}
}

func drainBody(body io.Reader) error {
	_, err := io.Copy(io.Discard, body)
	return err
}

// uploadBody reports each transfer failure as an apperror, and repeats it on later reads.
type uploadBody struct {
	io.ReadCloser
	controller  *http.ResponseController
	idleTimeout time.Duration
	err         error
}

func (b *uploadBody) Read(buffer []byte) (int, error) {
	if b.err != nil {
		return 0, b.err
	}
	if err := b.extendDeadlines(); err != nil {
		return 0, fmt.Errorf("extend upload deadlines: %w", err)
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	b.err = classifyTransferError(err)
	return byteCount, b.err
}

// extendDeadlines also moves the write deadline, which net/http counts from the request's start.
func (b *uploadBody) extendDeadlines() error {
	readDeadline := time.Now().Add(b.idleTimeout)
	writeDeadline := readDeadline.Add(attachment.SaveTimeout)
	return errors.Join(b.controller.SetReadDeadline(readDeadline), b.controller.SetWriteDeadline(writeDeadline))
}

func classifyTransferError(err error) error {
	if err == nil || errors.Is(err, io.EOF) {
		return err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return attachment.ErrFileTooLarge
	}
	return errUploadStalled
}
