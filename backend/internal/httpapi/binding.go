package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/url"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snagline/internal/apperror"
)

const maxJSONBodyBytes = 64 << 10

type jsonBodyKey struct{}

var errMalformedBody = apperror.NewInvalid("body", "The request couldn’t be read")

// parameterNamePattern matches the generated router's binding errors, which have no type.
var parameterNamePattern = regexp.MustCompile(`^(?:Invalid format for parameter|Expected one value for) ([\w-]+)`)

// checkQuerySyntax rejects a malformed pair, which URL.Query would drop, leaving a list unfiltered.
func checkQuerySyntax(c *gin.Context) {
	for pair := range strings.SplitSeq(c.Request.URL.RawQuery, "&") {
		if _, err := url.ParseQuery(pair); err != nil {
			name, _, _ := strings.Cut(pair, "=")
			writeError(c, newFormatError(name))
			return
		}
	}
}

// readJSONBody enforces the size limit and keeps the body for writeBodyError. It also rejects
// trailing data and invalid UTF-8, which json.Decoder would ignore and replace.
func readJSONBody(c *gin.Context) {
	if c.Request.ContentLength == 0 || c.FullPath() == uploadRoute {
		return
	}
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxJSONBodyBytes+1))
	switch {
	case err != nil:
		writeError(c, apperror.NewRequestTimeout("The request didn’t arrive completely. Try again."))
	case len(body) > maxJSONBodyBytes:
		writeError(c, apperror.NewTooLarge("This is too much text to send at once"))
	case len(body) > 0 && (!utf8.Valid(body) || !json.Valid(body)):
		writeError(c, errMalformedBody)
	default:
		c.Set(jsonBodyKey{}, body)
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

// writeParameterError reports a path, query or header value that does not fit its type.
func writeParameterError(c *gin.Context, err error, _ int) {
	name := "parameters"
	if match := parameterNamePattern.FindStringSubmatch(err.Error()); match != nil {
		name = match[1]
	}
	writeError(c, newFormatError(name))
}

// writeBodyError reports a body that does not fit the route's request type.
func writeBodyError(c *gin.Context, err error) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		writeError(c, newFormatError(typeError.Field))
		return
	}
	value, _ := c.Get(jsonBodyKey{})
	body, _ := value.([]byte)
	writeError(c, findMalformedField(body))
}

// findMalformedField locates a malformed UUID or time, for which encoding/json names no field. It
// relies on the API's naming convention, which a test checks against openapi.yaml.
func findMalformedField(body []byte) error {
	var fields map[string]json.RawMessage
	if json.Unmarshal(body, &fields) != nil {
		return errMalformedBody
	}
	for name, value := range fields {
		if json.Unmarshal(value, newFieldTarget(name)) != nil {
			return newFormatError(name)
		}
	}
	return errMalformedBody
}

func newFieldTarget(name string) any {
	switch {
	case strings.HasSuffix(name, "Id"):
		return new(uuid.UUID)
	case strings.HasSuffix(name, "Ids"):
		return new([]uuid.UUID)
	case strings.HasSuffix(name, "At"):
		return new(time.Time)
	default:
		return new(json.RawMessage)
	}
}

func newFormatError(field string) error {
	return apperror.NewInvalid(field, "The value of “"+field+"” isn’t in the right format")
}
