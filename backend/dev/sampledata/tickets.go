package sampledata

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"

	"snagline/internal/attachment"
	"snagline/internal/ticket"
)

func (s *seeder) planTicketSteps(sample sampleTicket, endTime time.Time) []step {
	ticketID := uuid.New()
	stepTime := endTime.Add(-sample.Age)
	steps := []step{{
		time: stepTime,
		name: fmt.Sprintf("ticket title=%q", sample.Title),
		run:  func(ctx context.Context) error { return s.createTicket(ctx, ticketID, sample) },
	}}
	for _, photoName := range sample.Photos {
		stepTime = stepTime.Add(time.Second)
		steps = append(steps, step{
			time: stepTime,
			name: fmt.Sprintf("photo name=%q", photoName),
			run:  func(ctx context.Context) error { return s.attachPhoto(ctx, ticketID, sample.Reporter, photoName) },
		})
	}

	status := ticket.StatusOpen
	for index, event := range sample.History {
		previousStatus := status
		status = cmp.Or(event.Status, status)
		stepTime = stepTime.Add(event.After)
		steps = append(steps, step{
			time: stepTime,
			name: fmt.Sprintf("event title=%q index=%d", sample.Title, index),
			run:  func(ctx context.Context) error { return s.addEvent(ctx, ticketID, previousStatus, event) },
		})
	}
	return steps
}

func (s *seeder) createTicket(ctx context.Context, ticketID uuid.UUID, sample sampleTicket) error {
	_, err := s.services.Tickets.CreateTicket(ctx, s.actorsByLogin[sample.Reporter], ticket.CreateInput{
		ClientID:    ticketID,
		Title:       sample.Title,
		Description: sample.Description,
		Location:    sample.Location,
		Category:    sample.Category,
		Priority:    &sample.Priority,
		Source:      sample.Source,
	})
	return err
}

func (s *seeder) attachPhoto(ctx context.Context, ticketID uuid.UUID, login, photoName string) error {
	scene, exists := s.organisation.photos[photoName]
	if !exists {
		return fmt.Errorf("photos.yaml has no scene name=%q", photoName)
	}
	var content bytes.Buffer
	if err := jpeg.Encode(&content, drawScene(scene), &jpeg.Options{Quality: 90}); err != nil {
		return fmt.Errorf("encode photo name=%q: %w", photoName, err)
	}
	upload := attachment.Upload{TicketID: ticketID, ClientID: uuid.New(), Content: &content}
	_, err := s.services.Attachments.CreateAttachment(ctx, s.actorsByLogin[login], upload)
	return err
}

func (s *seeder) addEvent(ctx context.Context, ticketID uuid.UUID, status ticket.Status, event sampleEvent) error {
	input := ticket.EventInput{ClientID: uuid.New(), Type: ticket.EventComment, Text: event.Text}
	switch {
	case event.Assign != "":
		input.Type, input.ToValue = ticket.EventAssigned, s.actorsByLogin[event.Assign].UserID.String()
	case event.Status != "":
		input.Type, input.FromValue, input.ToValue = ticket.EventStatusChanged, string(status), string(event.Status)
	case event.Priority != "":
		input.Type, input.ToValue = ticket.EventPriorityChanged, string(event.Priority)
	}
	_, err := s.services.Tickets.AddEvent(ctx, s.actorsByLogin[event.By], ticketID, input)
	return err
}
