package ticket

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryCategoryHasLabel(t *testing.T) {
	assert.ElementsMatch(t, Categories, slices.Collect(maps.Keys(categoryLabels)))
}

func TestEveryPriorityHasLabel(t *testing.T) {
	assert.ElementsMatch(t, Priorities, slices.Collect(maps.Keys(priorityLabels)))
}
