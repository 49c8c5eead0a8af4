package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/ticket"
)

func TestDangerToPeopleIsUrgent(t *testing.T) {
	for _, text := range []string{
		"I can smell gas in the kitchen",
		"GAS LEAK",
		"smell of gass",
		"the plug is melting",
		"someone fell on the stairs and is hurt",
		"fire today in the bin store",
		"carbon monoxide alarm beeping",
		"wires hanging out of the wall",
		"there's a fire in the bin store",
		"bin on fire outside",
		"fire second floor kitchen",
		"lots of smoke filling the corridor",
		"light not working sparks coming out",
		"the basement is flooding",
		"someone is trapped in the lift",
		"lift stuck with two people inside",
		"water dripping onto the sockets",
		"not urgent but there are exposed wires",
		"ceiling leak in room 4\nyes",
	} {
		assert.Equal(t, ticket.PriorityUrgent, generateDraft(t, text).Priority, "text=%q", text)
	}
}

func TestHarmlessUseOfHazardWordIsNotUrgent(t *testing.T) {
	for _, text := range []string{
		"fire door squeaks",
		"fire risk assessment is due",
		"need a gas meter reading",
		"rail is loose and someone could get hurt",
		"fire extinguisher is missing",
		"smoke detector needs a battery",
		"replace the smoke and carbon monoxide detectors",
		"install a carbon monoxide/smoke detector",
		"emergency light is out",
		"flood light is out",
		"a bird is trapped in the atrium",
		"gas boiler needs a service",
		"gas boiler is leaking water",
		"socket is loose, no sign of sparks",
		"no smoke or fire just a rattle",
		"tap drips and the light is out",
		"ceiling leak in room 4\nno, not near any sockets",
	} {
		assert.NotEqual(t, ticket.PriorityUrgent, generateDraft(t, text).Priority, "text=%q", text)
	}
}

func TestStatedPriorityOverridesKindOfFault(t *testing.T) {
	for text, expected := range map[string]ticket.Priority{
		"pipe leaking, not urgent":               ticket.PriorityLow,
		"it isn't urgent but the tap is leaking": ticket.PriorityLow,
		"URGENT: door squeaks":                   ticket.PriorityUrgent,
		"fix the blind asap":                     ticket.PriorityHigh,
		"sink leaking. Priority: normal":         ticket.PriorityMedium,
	} {
		assert.Equal(t, expected, generateDraft(t, text).Priority, "text=%q", text)
	}
}

func TestLongPastEventIsNotUrgent(t *testing.T) {
	for _, text := range []string{
		"the basement flooded last year and the paint is peeling",
		"last winter the cellar flooded and the door is warped",
		"repaint the ceiling after the fire",
	} {
		assert.NotEqual(t, ticket.PriorityUrgent, generateDraft(t, text).Priority, "text=%q", text)
	}
}

func TestCurrentDangerBesidePastDateIsUrgent(t *testing.T) {
	for _, text := range []string{
		"basement flooded last night",
		"basement flooded last year and it is happening again",
		"the pipe that was fixed last month burst",
		"last week's repair burst",
		"I reported a gas smell last week",
	} {
		assert.Equal(t, ticket.PriorityUrgent, generateDraft(t, text).Priority, "text=%q", text)
	}
}
