package export

import (
	"strings"
	"unicode"
)

const formulaPrefixes = "=+-@＝＋－＠"

// escapeFormulas inserts an apostrophe before each formula prefix that could start a cell. Besides
// the start of text, that is after a semicolon, tab or line break: a spreadsheet whose list
// separator is not a comma ignores this file's quoting and splits there.
func escapeFormulas(text string) string {
	var escaped strings.Builder
	escaped.Grow(len(text))
	isCellStart := true
	for _, character := range text {
		if isCellStart && strings.ContainsRune(formulaPrefixes, character) {
			escaped.WriteByte('\'')
		}
		escaped.WriteRune(character)
		isCellStart = isCellBoundary(character) || (isCellStart && isPadding(character))
	}
	return escaped.String()
}

func isCellBoundary(character rune) bool {
	return character == ';' || character == '\t' || character == '\r' || character == '\n'
}

// isPadding reports whether a spreadsheet may drop character from the start of a cell.
func isPadding(character rune) bool {
	return character == '"' || unicode.IsSpace(character) || !unicode.IsGraphic(character)
}
