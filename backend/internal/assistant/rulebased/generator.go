// Package rulebased drafts tickets from English text without a model. It splits the text into
// tokens, classifies them by the phrase lists in the vocabulary directory, and applies a small
// grammar to find the location and the title.
package rulebased

import (
	"context"

	"snagline/internal/assistant"
	"snagline/internal/ticket"
)

const promptText = "Tell me what’s wrong and where it is. For example: “The tap in the staff kitchen is dripping.”"

// Generator is an assistant.DraftGenerator that is safe for concurrent use.
type Generator struct {
	vocabulary *vocabulary
}

// NewGenerator loads the embedded vocabulary.
func NewGenerator() (*Generator, error) {
	vocabulary, err := loadVocabulary()
	if err != nil {
		return nil, err
	}
	return &Generator{vocabulary: vocabulary}, nil
}

// GenerateDraft returns a draft, or asks what is wrong if text holds only a greeting or the like.
func (g *Generator) GenerateDraft(_ context.Context, text string, categories []ticket.Category) (assistant.Reply, error) {
	report := parseReport(text, g.vocabulary)
	if !report.hasContent(report.getFullSpan()) {
		return assistant.Reply{Text: promptText}, nil
	}

	location := report.findLocation(true)
	category := report.chooseCategory(location, categories)
	// In an IT request, an unknown name or code is usually an application or a device.
	if category == ticket.CategoryIT {
		location = report.findLocation(false)
	}

	title := report.findTitle(location)
	priority := report.choosePriority(location)
	return assistant.Reply{Draft: &assistant.Draft{
		Title:    report.formatTitle(title),
		Category: category,
		Priority: priority,
		Location: report.formatLocation(location),
		FollowUp: report.chooseFollowUp(title, location, priority),
	}}, nil
}
