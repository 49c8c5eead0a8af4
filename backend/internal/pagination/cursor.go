package pagination

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"snagline/internal/apperror"
)

const (
	timeByteCount   = 8
	cursorByteCount = timeByteCount + len(uuid.Nil)
	// maxUnixMicro is the end of the year 9999. PostgreSQL rejects the largest 64-bit values.
	maxUnixMicro = 253_402_300_799_999_999
)

// Cursor is the sort key of the last item on a page that is ordered by time and ID.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// IsZero reports whether c stands for the first page.
func (c Cursor) IsZero() bool {
	return c.Time.IsZero()
}

// Encode returns the opaque form that clients receive.
func (c Cursor) Encode() string {
	data := binary.BigEndian.AppendUint64(nil, uint64(c.Time.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(data, c.ID[:]...))
}

// ParseCursor is the inverse of Encode. An empty text gives the zero Cursor.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return Cursor{}, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || len(data) != cursorByteCount {
		return Cursor{}, NewCursorError()
	}
	unixMicro := binary.BigEndian.Uint64(data)
	if unixMicro > maxUnixMicro {
		return Cursor{}, NewCursorError()
	}
	return Cursor{
		Time: time.UnixMicro(int64(unixMicro)).UTC(),
		ID:   uuid.UUID(data[timeByteCount:]),
	}, nil
}

// NewCursorError reports a cursor that the server did not issue.
func NewCursorError() error {
	return apperror.NewInvalid("cursor", "This page can’t be loaded. Refresh the list.")
}
