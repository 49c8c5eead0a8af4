// Package textinput validates and normalises text that users type.
package textinput

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"snagline/internal/apperror"
)

// Rule holds the limits of one text field, in code points after trimming.
type Rule struct {
	// Field is the name in the API.
	Field string
	// Label is the name in messages, capitalised.
	Label     string
	MinLength int
	MaxLength int
}

// SearchRule limits the q parameter of every list.
var SearchRule = Rule{Field: "q", Label: "Search", MaxLength: 200}

// CleanText returns value trimmed, and adds any violation of the rule to fieldErrors.
func (r Rule) CleanText(value string, fieldErrors apperror.FieldErrors) string {
	text := TrimSpace(value)
	length := utf8.RuneCountInString(text)
	switch {
	case !IsStorable(text):
		fieldErrors.Add(r.Field, r.Label+" contains a character that can’t be saved")
	case length == 0 && r.MinLength > 0:
		fieldErrors.Add(r.Field, r.Label+" is required")
	case length < r.MinLength:
		fieldErrors.Add(r.Field, fmt.Sprintf("%s needs at least %d characters", r.Label, r.MinLength))
	case length > r.MaxLength:
		fieldErrors.Add(r.Field, fmt.Sprintf("%s can have at most %d characters", r.Label, r.MaxLength))
	}
	return text
}

// IsStorable reports whether PostgreSQL accepts text: valid UTF-8 without NUL.
func IsStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// TrimSpace removes the same characters as JavaScript's String.prototype.trim, so that the app and
// the server compute equal lengths. Unlike strings.TrimSpace, that includes U+FEFF and not U+0085.
func TrimSpace(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}
