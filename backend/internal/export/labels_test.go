package export

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/ticket"
)

func TestEveryCategoryHasALabel(t *testing.T) {
	assert.ElementsMatch(t, ticket.Categories, slices.Collect(maps.Keys(categoryLabels)))
}

func TestEveryPriorityHasALabel(t *testing.T) {
	assert.ElementsMatch(t, ticket.Priorities, slices.Collect(maps.Keys(priorityLabels)))
}
