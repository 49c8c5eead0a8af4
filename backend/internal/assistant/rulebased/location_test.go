package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertLocations(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		assert.Equal(t, expected, generateDraft(t, text).Location, "text=%q", text)
	}
}

func TestLocationIsFoundInEachForm(t *testing.T) {
	assertLocations(t, map[string]string{
		"spill in the second floor kitchen":            "Second floor kitchen",
		"Bldg. 4 Rm. 12A too cold":                     "Bldg. 4 Rm. 12A",
		"window won't shut in 2.14":                    "2.14",
		"light out in b204":                            "B204",
		"leak in room two oh four it's getting worse":  "Room two oh four",
		"stained tiles in rooms 101, 103 and 105":      "Rooms 101, 103 and 105",
		"no heating at 14 Maple Close":                 "14 Maple Close",
		"Graffiti at 5th and Main":                     "5th and Main",
		"Oakwood - no heating":                         "Oakwood",
		"PARKER HALL 610 ROOM IS TOO HOT":              "Parker Hall 610",
		"3rd floor east is very cold":                  "3rd floor east",
		"aircon leaking in accounts":                   "Accounts",
		"no soap in the ladies toilets on level 2":     "Ladies toilets on level 2",
		"Showers run cold at Riverside Leisure Centre": "Riverside Leisure Centre",
	})
}

func TestLocationIsEmptyWhenTextNamesNone(t *testing.T) {
	for _, text := range []string{
		"water on the floor",
		"lights flicker in the morning",
		"heater comes on at 6am and goes off at 10:30",
		"switch is in pieces",
		"exit sign is out",
		"pump 2 seal is leaking",
		"Outlook crashes when I open a file in Foxit",
		"URGENT - no heating",
		"tap drips\nI don't know",
		"printer offline\nthanks",
		"this is a common fault",
		"large area of plaster has come away",
		"replace the hinge at earliest convenience",
		"cannot save on H drive",
		"the loose rail could result in injuries",
		"the heater is broken, call me at 555-0134",
		"blind is stuck, contact Ana at 4411",
	} {
		assert.Empty(t, generateDraft(t, text).Location, "text=%q", text)
	}
}

func TestLocationJoinsPlacesNamedApart(t *testing.T) {
	assertLocations(t, map[string]string{
		"I'm in the Darwin building and the projector in room 12 is dead": "Darwin building, room 12",
		"Light is out in room 204. This is in Parker Hall":                "Room 204, Parker Hall",
		"Floor 2. The tap drips in room 2":                                "Floor 2, room 2",
		"Bed 4 call bell not working, Ward 12":                            "Bed 4, Ward 12",
	})
}

func TestLocationOmitsPlaceMentionedInPassing(t *testing.T) {
	assertLocations(t, map[string]string{
		"Sink blocked in room 4. I put a bucket in the kitchen.": "Room 4",
		"Room 310 is too cold. Contact Ana in Parker Hall":       "Room 310",
	})
}

func TestLocationPrefersPlaceStatedWithProblem(t *testing.T) {
	assertLocations(t, map[string]string{
		"Kitchen tap is loose. You can park by the main entrance": "Kitchen",
	})
}

func TestLocationKeepsRelativePreposition(t *testing.T) {
	assertLocations(t, map[string]string{
		"light out outside room 4": "Outside room 4",
		"graffiti behind the gym":  "Behind the gym",
	})
}

func TestLocationOmitsPrepositionOfEquipment(t *testing.T) {
	assertLocations(t, map[string]string{
		"leak under the kitchen sink": "Kitchen",
	})
}

func TestLocationOmitsFaultyFitting(t *testing.T) {
	assertLocations(t, map[string]string{
		"leak in ceiling room 204":     "Room 204",
		"water on floor mens restroom": "Mens restroom",
	})
}

func TestLocationOmitsVerbBeforePlaceNoun(t *testing.T) {
	assertLocations(t, map[string]string{
		"the outage affects room 22": "Room 22",
	})
}

func TestLocationKeepsWholeName(t *testing.T) {
	assertLocations(t, map[string]string{
		"ants in the food prep area":          "Food prep area",
		"Pothole on State Street":             "State Street",
		"gate is stuck at 21 north avenue":    "21 north avenue",
		"fan is noisy in the bathroom of 412": "Bathroom of 412",
	})
}
