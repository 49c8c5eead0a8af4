package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertTitles(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		assert.Equal(t, expected, generateDraft(t, text).Title, "text=%q", text)
	}
}

func TestTitleOmitsGreetingsAndLeadIns(t *testing.T) {
	assertTitles(t, map[string]string{
		"Good morning, I would like to report that the heater is not working. Thanks": "Heater is not working",
		"Dear Support Team, could you please reset my password?":                      "Reset my password",
		"um hi this is Dave from accounts there's a broken chair":                     "Broken chair",
		"hello\nthe tap is dripping":                                                  "Tap is dripping",
	})
}

func TestTitleOmitsLocation(t *testing.T) {
	assertTitles(t, map[string]string{
		"the printer on the 3rd floor is jammed": "Printer is jammed",
		"Apt 4B: garbage disposal jammed":        "Garbage disposal jammed",
		"kitchen sink is blocked":                "Sink is blocked",
		"light won't turn on in room 4":          "Light won't turn on",
	})
}

func TestTitleKeepsPlaceNounThatSentenceNeeds(t *testing.T) {
	assertTitles(t, map[string]string{
		"staff toilet is blocked":        "Toilet is blocked",
		"room 12 is too hot":             "Room is too hot",
		"someone is trapped in the lift": "Someone is trapped in the lift",
	})
}

func TestTitleEndsWithFirstClauseOfSpeech(t *testing.T) {
	assertTitles(t, map[string]string{
		"so basically the toilet keeps running and I tried the handle":  "Toilet keeps running",
		"coffee spilled on the carpet can someone come and clean it up": "Coffee spilled on the carpet",
	})
}

func TestTitleKeepsAcronymsInCapitals(t *testing.T) {
	assertTitles(t, map[string]string{
		"A/C NOT WORKING":     "A/C not working",
		"REPLACE TWO VFDS":    "Replace two VFDs",
		"vpn keeps dropping":  "VPN keeps dropping",
		"2ND SINK CLOGGED":    "2nd sink clogged",
		"iPad will not start": "iPad will not start",
	})
}

func TestLongTitleIsCutBeforeConjunction(t *testing.T) {
	assertTitles(t, map[string]string{
		"the storm door makes a very loud noise every single time that it closes during the night": "Storm door makes a very loud noise every single time",
	})
}
