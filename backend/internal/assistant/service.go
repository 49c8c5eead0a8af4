package assistant

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/textinput"
	"snagline/internal/ticket"
)

const failureText = "I couldn’t draft a ticket just now. Try again, or fill in the form."

var textRule = textinput.Rule{Field: "text", Label: "Message", MinLength: 1, MaxLength: MaxTextLength}

// Service answers chat messages.
type Service struct {
	db        *gorm.DB
	generator DraftGenerator
	now       func() time.Time
}

// NewService returns a Service that drafts with generator.
func NewService(db *gorm.DB, generator DraftGenerator, now func() time.Time) *Service {
	return &Service{db: db, generator: generator, now: now}
}

// Result is a Reply with the caller's remaining quota.
type Result struct {
	Reply
	RemainingMessageCount int
}

// CreateDraft counts one message against the actor's quota and proposes a ticket for text.
// Invalid input is not counted. A generator failure is logged and becomes a plain-text reply.
func (s *Service) CreateDraft(ctx context.Context, actor account.Actor, text string, categories []ticket.Category) (Result, error) {
	fieldErrors := apperror.FieldErrors{}
	text = textRule.CleanText(text, fieldErrors)
	categories = cleanCategories(categories, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return Result{}, err
	}

	remainingMessageCount, err := s.consumeQuota(ctx, actor.UserID)
	if err != nil {
		return Result{}, err
	}

	reply, err := s.generator.GenerateDraft(ctx, text, categories)
	if err != nil {
		slog.WarnContext(ctx, "draft generation failed", "error", err)
		reply = Reply{Text: failureText}
	}
	return Result{Reply: reply, RemainingMessageCount: remainingMessageCount}, nil
}

func cleanCategories(categories []ticket.Category, fieldErrors apperror.FieldErrors) []ticket.Category {
	if len(categories) == 0 {
		return ticket.Categories
	}
	var distinct []ticket.Category
	for _, category := range categories {
		if !slices.Contains(ticket.Categories, category) {
			fieldErrors.Add("categories", "Choose categories from the list")
			return nil
		}
		if !slices.Contains(distinct, category) {
			distinct = append(distinct, category)
		}
	}
	return distinct
}
