package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/ticket"
)

func TestCategoryFollowsTradeVocabulary(t *testing.T) {
	for expected, texts := range map[ticket.Category][]string{
		ticket.CategoryElectrical: {"socket has no power", "GFCI OUTLET TRIPPED"},
		ticket.CategoryPlumbing:   {"tap drips", "faucet drips", "W/C not flushing"},
		ticket.CategoryHVAC:       {"A/C not working", "AHU-3 noisy", "radiator is cold"},
		ticket.CategoryCleaning:   {"bins need emptying", "out of toilet paper"},
		ticket.CategorySecurity:   {"door won't lock", "smoke alarm beeping"},
		ticket.CategoryStructural: {"ceiling tile fell", "fire door squeaks"},
		ticket.CategoryIT:         {"account locked out", "Excel crashes", "laptop won't charge"},
		ticket.CategoryOther:      {"the thingamajig is wonky", "wasps everywhere", "there is a mouse in the cupboard"},
	} {
		for _, text := range texts {
			assert.Equal(t, expected, generateDraft(t, text).Category, "text=%q", text)
		}
	}
}

func TestCategoryIgnoresLocationsAndLandmarks(t *testing.T) {
	for _, text := range []string{"light out in the boiler room", "server room light out", "light above the sink is out"} {
		assert.Equal(t, ticket.CategoryElectrical, generateDraft(t, text).Category, "text=%q", text)
	}
}

func TestCategoryOfLeakFollowsItsSource(t *testing.T) {
	assert.Equal(t, ticket.CategoryStructural, generateDraft(t, "water is dripping into the gym from the skylight").Category)
}

func TestCategoryOfDirtyPlantIsItsTrade(t *testing.T) {
	assert.Equal(t, ticket.CategoryHVAC, generateDraft(t, "furnace filter is dirty").Category)
}

func TestCategoryIsOneOfRequestedCategories(t *testing.T) {
	reply := generateReply(t, "tap drips", []ticket.Category{ticket.CategoryIT, ticket.CategoryOther})

	assert.Equal(t, ticket.CategoryOther, reply.Draft.Category)
}
