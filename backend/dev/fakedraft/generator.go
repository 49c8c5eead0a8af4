// Package fakedraft provides a draft generator with a fixed result, for tests.
package fakedraft

import (
	"context"

	"snagline/internal/assistant"
	"snagline/internal/ticket"
)

// Generator is an assistant.DraftGenerator that returns one fixed draft, or Err if it is set.
type Generator struct {
	Err error
}

// GenerateDraft ignores its arguments.
func (g Generator) GenerateDraft(context.Context, string, []ticket.Category) (assistant.Reply, error) {
	if g.Err != nil {
		return assistant.Reply{}, g.Err
	}
	return assistant.Reply{Draft: &assistant.Draft{
		Title:    "Water leaking from ceiling",
		Category: ticket.CategoryPlumbing,
		Priority: ticket.PriorityHigh,
		Location: "Room 204",
		FollowUp: "Is the water near any lights or sockets?",
	}}, nil
}
