package ticket

import (
	"snagline/internal/account"
	"snagline/internal/apperror"
)

type transition struct {
	from Status
	to   Status
}

// transitionRule says who besides a supervisor may make a transition, and what it requires.
type transitionRule struct {
	allowsAssignee   bool
	allowsReporter   bool
	forbiddenMessage string
	// missingCommentMessage is empty if a comment is optional.
	missingCommentMessage string
}

var transitionRules = map[transition]transitionRule{
	{StatusOpen, StatusInProgress}: {
		allowsAssignee:   true,
		forbiddenMessage: "Only the assignee or a supervisor can start work",
	},
	{StatusInProgress, StatusResolved}: {
		allowsAssignee:   true,
		forbiddenMessage: "Only the assignee or a supervisor can resolve this ticket",
	},
	{StatusResolved, StatusClosed}: {
		allowsReporter:   true,
		forbiddenMessage: "Only the reporter or a supervisor can close this ticket",
	},
	{StatusResolved, StatusInProgress}: {
		allowsReporter:        true,
		forbiddenMessage:      "Only the reporter or a supervisor can reopen this ticket",
		missingCommentMessage: "Say why you are reopening this ticket",
	},
	{StatusOpen, StatusClosed}: {
		forbiddenMessage:      "Only a supervisor can close an open ticket",
		missingCommentMessage: "Say why you are closing this ticket",
	},
}

// checkRules decides whether actor may apply input to a ticket that they may contribute to. The
// order of the checks is part of the API: state (409), transition (400), role (403), the rest (400).
func checkRules(actor account.Actor, ticket *Ticket, input EventInput) error {
	switch input.Type {
	case EventStatusChanged:
		return checkTransition(actor, ticket, input)
	case EventAssigned, EventPriorityChanged:
		if ticket.Status == StatusClosed {
			return errChanged
		}
		return actor.RequireSupervisor()
	case EventEdited:
		if !ticket.isOpenAndUnassigned() {
			return errChanged
		}
		if ticket.ReporterID != actor.UserID {
			return apperror.NewForbidden("Only the person who reported a ticket can edit it")
		}
		return nil
	default:
		return nil
	}
}

func checkTransition(actor account.Actor, ticket *Ticket, input EventInput) error {
	requested := transition{from: Status(input.FromValue), to: Status(input.ToValue)}
	rule, exists := transitionRules[requested]
	switch {
	case requested.from != ticket.Status:
		return errChanged
	case !exists:
		return apperror.NewInvalid("toValue", "The ticket can’t move to that status from its current one")
	case !rule.allowsActor(actor, ticket):
		return apperror.NewForbidden(rule.forbiddenMessage)
	case rule.missingCommentMessage != "" && input.Text == "":
		return apperror.NewInvalid("text", rule.missingCommentMessage)
	case requested.to == StatusInProgress && ticket.AssigneeID == nil:
		return apperror.NewInvalid("toValue", "Assign the ticket before starting work")
	default:
		return nil
	}
}

func (r transitionRule) allowsActor(actor account.Actor, ticket *Ticket) bool {
	isAssignee := ticket.AssigneeID != nil && *ticket.AssigneeID == actor.UserID
	isReporter := ticket.ReporterID == actor.UserID
	return actor.IsSupervisor() || (r.allowsAssignee && isAssignee) || (r.allowsReporter && isReporter)
}
