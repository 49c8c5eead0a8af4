// Package assistant turns a description of a problem into a ticket draft, within a daily quota.
// The description is neither stored nor logged.
package assistant

import (
	"context"

	"snagline/internal/ticket"
)

// MaxTextLength is the limit, in code points, of the text that a draft is made from.
const MaxTextLength = 2000

// Draft holds proposed values for the ticket form.
type Draft struct {
	Title    string
	Category ticket.Category
	Priority ticket.Priority
	// Location is empty when the text names none.
	Location string
	// FollowUp is one question about what is missing, or empty.
	FollowUp string
}

// Reply holds a Draft or, when Draft is nil, a plain Text to show to the user.
type Reply struct {
	Draft *Draft
	Text  string
}

// DraftGenerator proposes a ticket for text, which holds the user's messages, one per line.
// The draft's category is one of categories, which is never empty.
// An error must not contain text, because it is logged.
type DraftGenerator interface {
	GenerateDraft(ctx context.Context, text string, categories []ticket.Category) (Reply, error)
}
