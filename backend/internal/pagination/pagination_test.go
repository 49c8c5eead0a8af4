package pagination_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/apperror"
	"snagline/internal/pagination"
)

func TestNewPageHasNoCursorWhenRowsFitExactly(t *testing.T) {
	page := pagination.NewPage(make([]int, pagination.PageSize), strconv.Itoa)

	assert.Len(t, page.Items, pagination.PageSize)
	assert.Nil(t, page.NextCursor)
}

func TestNewPageTakesCursorFromItsLastItem(t *testing.T) {
	rows := make([]int, pagination.FetchLimit)
	rows[pagination.PageSize-1] = 7

	page := pagination.NewPage(rows, strconv.Itoa)

	assert.Len(t, page.Items, pagination.PageSize)
	assert.Equal(t, new("7"), page.NextCursor)
}

func TestParseCursorKeepsMicroseconds(t *testing.T) {
	expected := pagination.Cursor{Time: time.Date(2027, 1, 9, 8, 30, 0, 123_456_000, time.UTC), ID: uuid.New()}

	actual, err := pagination.ParseCursor(expected.Encode())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func FuzzParseCursorReturnsStorableTimeOrFieldError(f *testing.F) {
	f.Add(pagination.Cursor{Time: time.Unix(1_800_000_000, 0), ID: uuid.Max}.Encode())
	f.Add(strings.Repeat("_", 32))
	f.Add(strings.Repeat("f", 32))
	f.Add("not a cursor")
	f.Fuzz(func(t *testing.T, text string) {
		cursor, err := pagination.ParseCursor(text)
		if err != nil {
			assert.True(t, apperror.HasKind(err, apperror.KindInvalid))
			return
		}
		assert.WithinRange(t, cursor.Time, time.Time{}, time.Date(10000, 1, 1, 0, 0, 0, 0, time.UTC))
	})
}
