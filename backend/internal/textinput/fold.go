package textinput

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// variantReplacer covers letters that have no Unicode decomposition, and the typographic quotes
// that phone keyboards substitute.
var variantReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ς", "σ",
	"‘", "'", "’", "'", "“", `"`, "”", `"`,
)

// FoldText returns text in lower case without accents, for comparison and search. The result is
// stored in search columns, so a change here needs a migration.
func FoldText(text string) string {
	unaccented := strings.Map(dropAccent, norm.NFKD.String(text))
	return variantReplacer.Replace(strings.ToLower(unaccented))
}

// dropAccent removes only the Combining Diacritical Marks block. Other combining marks, such as
// Devanagari vowel signs, distinguish words.
func dropAccent(character rune) rune {
	if character >= '\u0300' && character <= '\u036F' {
		return -1
	}
	return character
}
