package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLocationIsFoundInEachForm(t *testing.T) {
	for text, expected := range map[string]string{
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
	} {
		assert.Equal(t, expected, generateDraft(t, text).Location, "text=%q", text)
	}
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
	} {
		assert.Empty(t, generateDraft(t, text).Location, "text=%q", text)
	}
}

func TestAnswerToFollowUpBecomesLocation(t *testing.T) {
	assert.Equal(t, "Hartley", generateDraft(t, "hello\nthe tap is dripping\nhartley").Location)
}

func TestCorrectionReplacesLocation(t *testing.T) {
	draft := generateDraft(t, "light out in room 204\nsorry it's room 205")

	assert.Equal(t, "Room 205", draft.Location)
	assert.Equal(t, "Light out", draft.Title)
}
