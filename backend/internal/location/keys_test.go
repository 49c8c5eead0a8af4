package location

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMatchKeyIgnoresCaseAndSpacing(t *testing.T) {
	for name, variant := range map[string]string{
		"Room 204":         "  ROOM204",
		"Library, Level 1": "library\u00A0 level 1",
		"Straße Süd":       "STRASSE SU\u0308D",
		"Men's toilets":    "Men’s toilets",
		"Кухня":            "КУХНЯ",
		"Giriş kapısı":     "GİRİŞ KAPISI",
	} {
		assert.Equal(t, BuildMatchKey(name), BuildMatchKey(variant))
	}
}

func TestMatchKeyDistinguishesDifferentLocations(t *testing.T) {
	for name, other := range map[string]string{
		"Block 1, 12": "Block 11, 2",
		"Level -1":    "Level 1",
		"Hus A":       "Hus Ä",
	} {
		assert.NotEqual(t, BuildMatchKey(name), BuildMatchKey(other))
	}
}
