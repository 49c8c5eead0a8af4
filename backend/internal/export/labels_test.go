package export

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/ticket"
)

func TestEveryCategoryHasLabel(t *testing.T) {
	assert.ElementsMatch(t, ticket.Categories, slices.Collect(maps.Keys(categoryLabels)))
}

func TestEveryPriorityHasLabel(t *testing.T) {
	assert.ElementsMatch(t, ticket.Priorities, slices.Collect(maps.Keys(priorityLabels)))
}
