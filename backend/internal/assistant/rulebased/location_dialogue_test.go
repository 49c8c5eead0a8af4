package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAnswerToFollowUpBecomesLocation(t *testing.T) {
	assert.Equal(t, "Hartley", generateDraft(t, "hello\nthe tap is dripping\nhartley").Location)
}

func TestCorrectionReplacesLocation(t *testing.T) {
	draft := generateDraft(t, "light out in room 204\nsorry it's room 205")

	assert.Equal(t, "Room 205", draft.Location)
	assert.Equal(t, "Light out", draft.Title)
}

func TestAnswerAfterAnotherMessageBecomesLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"the heater is broken\nit makes a clicking noise\nHartley": "Hartley",
	})
}

func TestAnswerKeepsWordsBeforePlaceNoun(t *testing.T) {
	assertLocations(t, map[string]string{
		"the heater is broken\nit's in the back near the loading dock": "Back near the loading dock",
	})
}

func TestLaterMessagesAddToLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"leak in the kitchen\nsecond floor\nBuilding B": "Kitchen, second floor, Building B",
	})
}

func TestReplyThatIsNoAnswerGivesNoLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"tap drips\nwhat do you mean":   "",
		"tap drips\ncancel":             "",
		"tap drips\nnot in the kitchen": "",
	})
}

func TestSignatureIsNotLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"The door is broken.\nRegards\nSam Patel": "",
		"The door is broken. Thanks,\nSam":        "",
	})
}

func TestCorrectionKeepsPlacesOfOtherScales(t *testing.T) {
	assertLocations(t, map[string]string{
		"leak in room 4 of Oak House\nsorry room 5":                 "Oak House, room 5",
		"leak in the kitchen on the second floor sorry third floor": "Kitchen, third floor",
	})
}

func TestDeniedPlaceIsNotLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"it's not in room 14 it's in the staff room the tap drips": "Staff room",
		"there is a leak in the kitchen but not in the bathroom":   "Kitchen",
	})
}

func TestPlaceContrastedWithWorkingOneIsLocation(t *testing.T) {
	assertLocations(t, map[string]string{
		"wifi works in the lobby but not in the library": "Library",
	})
}
