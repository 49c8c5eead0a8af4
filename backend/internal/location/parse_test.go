package location

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseNamesReadsPastedText(t *testing.T) {
	for name, testCase := range map[string]struct {
		text     string
		expected []string
	}{
		"one name":                 {"Library, Level 1", []string{"Library, Level 1"}},
		"blank rows":               {"\nGym\n \n\t\t\n,,\n\"\"\nPool\n\n", []string{"Gym", "Pool"}},
		"CRLF":                     {"Gym\r\nPool\r\n", []string{"Gym", "Pool"}},
		"CR":                       {"Gym\rPool", []string{"Gym", "Pool"}},
		"byte order mark":          {"\uFEFF\"Gym\"", []string{"Gym"}},
		"spacing":                  {"  Main \u00A0 Hall\u200B ", []string{"Main Hall"}},
		"columns":                  {"Library\t\tLevel 1\t\n\tGym", []string{"Library, Level 1", "Gym"}},
		"quoted line break":        {"\"Plant\r\nroom\"\tB1\r\nGym", []string{"Plant room, B1", "Gym"}},
		"escaped quotes":           {`"R&D <Lab> ""Süd"""`, []string{`R&D <Lab> "Süd"`}},
		"unescaped quotes":         {`R&D <Lab> "Süd"`, []string{`R&D <Lab> "Süd"`}},
		"leading quoted word":      {"\"Old\" Library\nGym", []string{`"Old" Library`, "Gym"}},
		"unclosed quote":           {"\"Annex\nGym", []string{`"Annex`, "Gym"}},
		"quoted CSV columns":       {"\"Library\",\"Level 1\"\n\"Gym\";\"East\";", []string{"Library, Level 1", "Gym, East"}},
		"partly quoted CSV":        {"Café,\"Kitchen, east\"\nGym;Plant room", []string{"Café, Kitchen, east", "Gym, Plant room"}},
		"comma in a number":        {"Tank 1,000 L", []string{"Tank 1,000 L"}},
		"quotes after a comma":     {`Lab, "Süd"`, []string{`Lab, "Süd"`}},
		"name at the length limit": {strings.Repeat("é", 120), []string{strings.Repeat("é", 120)}},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parseNames(testCase.text)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseNamesReportsCauseAndLine(t *testing.T) {
	for text, expectedMessage := range map[string]string{
		" \n\t\n":         "Enter at least one location",
		"Gym\r\nPo\x00ol": "Line 2 contains a character that can’t be saved",
		"\"Plant\nroom\"\n\n" + strings.Repeat("x", 121): "Line 4 can have at most 120 characters",
	} {
		_, err := parseNames(text)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func FuzzParseNamesReturnsOnlyStorableNames(f *testing.F) {
	f.Add("\"Plant\r\nroom\"\tB1\r\n\"Old\" Library,,\n\u200B")
	f.Fuzz(func(t *testing.T, text string) {
		names, err := parseNames(text)

		require.Equal(t, err == nil, len(names) > 0)
		for _, name := range names {
			assert.NotEmpty(t, BuildMatchKey(name))
			assert.LessOrEqual(t, utf8.RuneCountInString(name), 120)
			assert.False(t, strings.ContainsAny(name, "\x00\t\r\n"))
		}
	})
}
