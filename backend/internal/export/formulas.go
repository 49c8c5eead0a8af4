package export

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	formulaPrefixes = "=+-@＝＋－＠"
	cellBoundaries  = ";\t\r\n"
)

// escapeFormulas inserts an apostrophe before each formula prefix that could start a cell. Besides
// the start of text, that is after a semicolon, tab or line break: a spreadsheet whose list
// separator is not a comma ignores this file's quoting and splits there.
func escapeFormulas(text string) string {
	var escaped strings.Builder
	escaped.Grow(len(text))
	for text != "" {
		cell := getFirstCell(text)
		content := strings.TrimLeftFunc(cell, isPadding)
		escaped.WriteString(strings.TrimSuffix(cell, content))
		if firstCharacter, _ := utf8.DecodeRuneInString(content); strings.ContainsRune(formulaPrefixes, firstCharacter) {
			escaped.WriteByte('\'')
		}
		escaped.WriteString(content)
		text = text[len(cell):]
	}
	return escaped.String()
}

// getFirstCell returns text up to and including its first cell boundary.
func getFirstCell(text string) string {
	if boundaryIndex := strings.IndexAny(text, cellBoundaries); boundaryIndex >= 0 {
		return text[:boundaryIndex+1]
	}
	return text
}

// isPadding reports whether a spreadsheet may drop character from the start of a cell.
func isPadding(character rune) bool {
	return character == '"' || unicode.IsSpace(character) || !unicode.IsGraphic(character)
}
