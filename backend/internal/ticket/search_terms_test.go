package ticket

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHasTrigramAcceptsOnlyTermsThatIndexCanNarrow(t *testing.T) {
	for text, expected := range map[string]bool{
		"tap": true, "142": true, "#14": true, "50%": true, "b-1": true, "кух": true,
		"a": false, "ab": false, "#1": false, "%%%": false, "a--": false, "🔥🔥🔥": false,
	} {
		assert.Equal(t, expected, searchTerm{text: text}.hasTrigram(), text)
	}
}

func TestParseTicketNumberAcceptsOnlyHashAndDigits(t *testing.T) {
	for word, expected := range map[string]int{
		"#142": 142, "#2147483647": math.MaxInt32,
		"142": 0, "#": 0, "#007": 0, "#14a": 0, "#-1": 0, "#+1": 0, "#2147483648": 0,
	} {
		assert.Equal(t, expected, parseTicketNumber(word), word)
	}
}

func FuzzSearchFindsTicketByItsOwnDescription(f *testing.F) {
	f.Add("Café  Süd #142")
	f.Add("ΟΔΟΣ won´t ﬁt \u0301")
	f.Fuzz(func(t *testing.T, input string) {
		description := strings.ToValidUTF8(input, "")
		searchText := buildSearchSuffix(&Ticket{Description: description})

		for _, term := range parseSearchTerms(description) {
			assert.Contains(t, searchText, term.text)
		}
	})
}
