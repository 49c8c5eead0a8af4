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
		"staff toilet is blocked":                "Toilet is blocked",
		"the gate at block C level two is stuck": "Gate is stuck",
		"room 12 is too hot":                     "Room is too hot",
		"someone is trapped in the lift":         "Someone is trapped in the lift",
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

func TestTitleOmitsPreamble(t *testing.T) {
	assertTitles(t, map[string]string{
		"I was walking past and noticed that a window is cracked": "Window is cracked",
		"there is no fire but the alarm keeps going off":          "Alarm keeps going off",
		"I would appreciate it if someone could replace the bulb": "Replace the bulb",
	})
}

func TestTitleOmitsNamesInSpokenGreeting(t *testing.T) {
	assertTitles(t, map[string]string{
		"Hi John the sink is blocked":                          "Sink is blocked",
		"hello it's Maria from accounts the printer is jammed": "Printer is jammed",
	})
}

func TestTitleOmitsEveryPlaceOfLocation(t *testing.T) {
	assertTitles(t, map[string]string{
		"At Riverside Primary the radiator in classroom 4 is cold": "Radiator is cold",
		"the 4th floor lounge is too hot":                          "Lounge is too hot",
		"rubbish dumped in the yard of this property":              "Rubbish dumped",
	})
}

func TestTitleOmitsRemarkInBrackets(t *testing.T) {
	assertTitles(t, map[string]string{
		"The heater (the one by the window) is broken": "Heater is broken",
	})
}

func TestTitleKeepsVerbOfRequest(t *testing.T) {
	assertTitles(t, map[string]string{
		"we need the heating turned up": "Need the heating turned up",
		"need help with my printer":     "Need help with my printer",
	})
}

func TestTitleIsNotCutInsideClause(t *testing.T) {
	assertTitles(t, map[string]string{
		"door is hanging off its hinges": "Door is hanging off its hinges",
		"the grab rail isn't there":      "Grab rail isn't there",
		"AC is running but not cooling":  "AC is running but not cooling",
	})
}

func TestTitleEndsAtFullStopWithoutSpace(t *testing.T) {
	assertTitles(t, map[string]string{
		"The blind is torn.Someone leaned on it": "Blind is torn",
	})
}

func TestTitleLowersWordsCapitalisedForEmphasis(t *testing.T) {
	assertTitles(t, map[string]string{
		"the RCD in my unit is still NOT WORKING": "RCD in my unit is still not working",
	})
}
