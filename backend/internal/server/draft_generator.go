package server

import (
	"snagline/internal/assistant"
	"snagline/internal/assistant/modelserver"
	"snagline/internal/assistant/rulebased"
)

// NewDraftGenerator returns the model generator if config names a server, and otherwise the
// rule-based one.
func NewDraftGenerator(config modelserver.Config) (assistant.DraftGenerator, error) {
	if config.URL == "" {
		return rulebased.NewGenerator()
	}
	return modelserver.NewGenerator(config)
}
