package location

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"snagline/internal/textinput"
)

var (
	numberPattern = regexp.MustCompile(`\d+`)
	// variantReplacer covers the quotes that phone keyboards substitute, and the Turkish forms of i,
	// which Unicode case folding keeps apart from their capitals.
	variantReplacer = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "ı", "i", "i\u0307", "i")
)

// BuildMatchKey returns a key that is equal for names that differ only in case, spaces, commas and
// semicolons. Accents and the boundary between two numbers are kept: "Block 1, 12" is not
// "Block 11, 2". The result is stored, so a change here needs a migration.
func BuildMatchKey(name string) string {
	var key strings.Builder
	var previous rune
	isAfterSeparator := false
	for _, character := range variantReplacer.Replace(cases.Fold().String(norm.NFKC.String(name))) {
		if isSeparator(character) {
			isAfterSeparator = true
			continue
		}
		if isAfterSeparator && unicode.IsDigit(previous) && unicode.IsDigit(character) {
			key.WriteByte(' ')
		}
		key.WriteRune(character)
		previous, isAfterSeparator = character, false
	}
	return key.String()
}

// isSeparator includes format characters, such as a byte order mark or a zero-width space.
func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || character == ',' || character == ';' || unicode.Is(unicode.Cf, character)
}

// buildSortKey returns a key whose byte order puts "Room 2" before "room 10".
func buildSortKey(name string) string {
	return numberPattern.ReplaceAllStringFunc(textinput.FoldText(name), func(number string) string {
		return fmt.Sprintf("%010s", number)
	})
}
