package rulebased

import "testing"

func TestListedMisspellingIsCorrected(t *testing.T) {
	assertTitles(t, map[string]string{
		"toliet is bloked": "Toilet is blocked",
		"TWO SOKETS BROKN": "Two sockets broken",
	})
}

func TestWordResemblingMisspeltPluralIsKept(t *testing.T) {
	assertTitles(t, map[string]string{
		"no access to the mattress": "No access to the mattress",
	})
}

func TestNameResemblingMisspellingIsKept(t *testing.T) {
	assertLocations(t, map[string]string{
		"Kitchin Hall has no water": "Kitchin Hall",
		"No water at Sparkes":       "Sparkes",
	})
}
