// Package assistant turns a description of a problem into a ticket draft, within a daily quota.
// The description is neither stored nor logged.
package assistant

import (
	"context"

	"snagline/api"
)

// Length limits in code points. A draft within them is accepted by the ticket form.
const (
	MaxTextLength     = 2000
	MinTitleLength    = 3
	MaxTitleLength    = 80
	MaxLocationLength = 120
	MaxFollowUpLength = 300
)

// Draft holds proposed values for the ticket form.
type Draft struct {
	Title    string
	Category api.Category
	Priority api.Priority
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
	GenerateDraft(ctx context.Context, text string, categories []api.Category) (Reply, error)
}
