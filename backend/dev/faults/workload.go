package main

import (
	"context"
	"encoding/json"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"snagline/api"
	"snagline/dev/harness"
)

// acknowledgedTicket holds what the server has confirmed about one ticket.
type acknowledgedTicket struct {
	id            uuid.UUID
	number        int
	reporterToken string
	eventIDs      []uuid.UUID
	attachments   []api.Attachment
}

// workload takes tickets from report to closure. Each of their events notifies exactly one member.
type workload struct {
	sender     *sender
	isStopping atomic.Bool
	mutex      sync.Mutex
	tickets    []acknowledgedTicket
}

func (w *workload) runClient(ctx context.Context, team team) error {
	for !w.isStopping.Load() {
		ticket, err := w.reportTicket(ctx, team.reporter.Token)
		if err != nil {
			return err
		}
		if err := w.completeTicket(ctx, team, &ticket); err != nil {
			return err
		}
		w.mutex.Lock()
		w.tickets = append(w.tickets, ticket)
		w.mutex.Unlock()
	}
	return nil
}

func (w *workload) reportTicket(ctx context.Context, token string) (acknowledgedTicket, error) {
	ticket := acknowledgedTicket{id: uuid.New(), reporterToken: token}
	var created api.Ticket
	if err := w.sendAndDecode(ctx, harness.NewTicketRequest(token, ticket.id), &created); err != nil {
		return acknowledgedTicket{}, err
	}
	ticket.number, ticket.eventIDs = created.Number, []uuid.UUID{created.Events[0].ID}

	for _, generateFile := range []func(uuid.UUID) []byte{generatePhoto, generateVideo} {
		clientID := uuid.New()
		request := harness.NewUploadRequest(token, ticket.id, clientID, generateFile(clientID))
		var attachment api.Attachment
		if err := w.sendAndDecode(ctx, request, &attachment); err != nil {
			return acknowledgedTicket{}, err
		}
		ticket.attachments = append(ticket.attachments, attachment)
	}
	return ticket, nil
}

func (w *workload) completeTicket(ctx context.Context, team team, ticket *acknowledgedTicket) error {
	steps := []struct {
		actor api.Session
		event api.TicketEventInput
	}{
		{team.supervisor, api.TicketEventInput{Type: "priority_changed", ToValue: new("high")}},
		{team.supervisor, api.TicketEventInput{Type: "assigned", ToValue: new(team.technician.User.ID.String())}},
		{team.technician, buildStatusChange("open", "in_progress")},
		{team.technician, api.TicketEventInput{Type: "comment", Text: new("Valve replaced")}},
		{team.technician, buildStatusChange("in_progress", "resolved")},
		{team.reporter, buildStatusChange("resolved", "closed")},
	}
	for _, step := range steps {
		step.event.ClientID = uuid.New()
		if _, err := w.sender.sendWrite(ctx, harness.NewEventRequest(step.actor.Token, ticket.id, step.event)); err != nil {
			return err
		}
		ticket.eventIDs = append(ticket.eventIDs, step.event.ClientID)
	}
	return nil
}

func (w *workload) sendAndDecode(ctx context.Context, request harness.Request, result any) error {
	body, err := w.sender.sendWrite(ctx, request)
	if err != nil {
		return err
	}
	return json.Unmarshal(body, result)
}

func buildStatusChange(from, to string) api.TicketEventInput {
	return api.TicketEventInput{Type: "status_changed", FromValue: &from, ToValue: &to}
}
