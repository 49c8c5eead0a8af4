// Package pagination implements the API's keyset paging.
package pagination

const (
	// PageSize is the number of items on a full page.
	PageSize = 25
	// FetchLimit is the number of rows to query. The extra row shows that another page exists.
	FetchLimit = PageSize + 1
)

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NewPage builds a page from rows that were queried with FetchLimit.
func NewPage[T any](rows []T, encodeCursor func(lastItem T) string) Page[T] {
	if len(rows) <= PageSize {
		return Page[T]{Items: rows}
	}
	return Page[T]{Items: rows[:PageSize], NextCursor: new(encodeCursor(rows[PageSize-1]))}
}
