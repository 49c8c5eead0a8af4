package rulebased

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// boundary is the strength of the separator before a token, in increasing order.
type boundary int

const (
	joinedBoundary boundary = iota // no white space, as in B-12, 2.14 and A/C
	spaceBoundary
	commaBoundary
	dashBoundary // also a colon or a bracket
	sentenceBoundary
	lineBoundary
)

var (
	wordPattern       = regexp.MustCompile(`[\pL\pN][\pL\pN\pM]*(?:['’]\pL+|[%°])?`)
	ordinalPattern    = regexp.MustCompile(`^\d+(?:st|nd|rd|th)$`)
	apostropheRemover = strings.NewReplacer("'", "", "’", "")

	// distinctPlurals differ in meaning from their singulars.
	distinctPlurals = []string{"commons", "goods", "grounds", "ladies", "leaves", "sharps", "teams"}
)

type token struct {
	text string
	// key is the form under which the vocabulary holds text.
	key string
	// separator is the text between the previous token and this one.
	separator string
	boundary  boundary
	lineIndex int
	classes   wordClass
}

func splitTokens(text string) []token {
	matches := wordPattern.FindAllStringIndex(text, -1)
	tokens := make([]token, len(matches))
	offset, lineIndex := 0, -1
	for index, match := range matches {
		current := token{text: text[match[0]:match[1]], separator: text[offset:match[0]], boundary: lineBoundary}
		if index > 0 {
			current.boundary = classifySeparator(current.separator)
		}
		if current.boundary == lineBoundary {
			lineIndex++
		}
		current.key, current.lineIndex = buildKey(current.text), lineIndex
		tokens[index], offset = current, match[1]
	}
	return tokens
}

func classifySeparator(separator string) boundary {
	switch {
	case strings.ContainsAny(separator, "\n\r"):
		return lineBoundary
	case len(separator) == 1 && strings.ContainsAny(separator, "-./&_@"):
		return joinedBoundary
	case strings.ContainsAny(separator, ".!?;"):
		return sentenceBoundary
	case strings.ContainsAny(separator, "-–—:|()[]*>"):
		return dashBoundary
	case strings.ContainsAny(separator, ",/"):
		return commaBoundary
	default:
		return spaceBoundary
	}
}

// buildKey folds case, apostrophes and regular plurals.
func buildKey(word string) string {
	key := apostropheRemover.Replace(strings.ToLower(word))
	switch {
	case len(key) < 4 || hasAnySuffix(key, "ss", "us", "is") || slices.Contains(distinctPlurals, key):
		return key
	case len(key) > 4 && strings.HasSuffix(key, "ies"):
		return strings.TrimSuffix(key, "ies") + "y"
	case hasAnySuffix(key, "ches", "shes", "sses", "xes"):
		return strings.TrimSuffix(key, "es")
	default:
		return strings.TrimSuffix(key, "s")
	}
}

func hasAnySuffix(text string, suffixes ...string) bool {
	for _, suffix := range suffixes {
		if strings.HasSuffix(text, suffix) {
			return true
		}
	}
	return false
}

func (t token) hasClass(classes wordClass) bool {
	return t.classes&classes != 0
}

func (t token) hasDigit() bool {
	return strings.ContainsFunc(t.text, unicode.IsDigit)
}

func (t token) hasLetter() bool {
	return strings.ContainsFunc(t.text, unicode.IsLetter)
}

func (t token) isCapitalised() bool {
	initial, _ := utf8.DecodeRuneInString(t.text)
	return unicode.IsUpper(initial)
}

func (t token) isTitleCase() bool {
	return t.isCapitalised() && t.text != strings.ToUpper(t.text)
}

// continuesPhrase reports whether no punctuation separates the token from the previous one.
func (t token) continuesPhrase() bool {
	return t.boundary <= spaceBoundary
}

// isName reports whether the token could be part of a proper name: it is in no list of the
// vocabulary, and does not look like a participle or an adverb.
func (t token) isName() bool {
	hasInitialCapital := t.continuesPhrase() && t.isTitleCase()
	return t.classes&^(acronym|abbreviation|preamble) == 0 && t.hasLetter() && !t.hasDigit() &&
		(hasInitialCapital || len(t.key) < 5 || !hasAnySuffix(t.key, "ed", "ly"))
}

// isInitialism reports whether the token is a single letter other than the article, or has no vowel.
func (t token) isInitialism() bool {
	return (len(t.key) == 1 && t.key != "a") || (!t.hasDigit() && !strings.ContainsAny(t.key, "aeiouy"))
}

// isShouted reports whether the token is an ordinary word in capitals, not a possible acronym.
func (t token) isShouted() bool {
	const maxAcronymLength = 4
	isOrdinary := t.hasClass(problemWord) || t.classes != 0 && len(t.text) > maxAcronymLength
	return isOrdinary && !t.hasDigit() && t.text == strings.ToUpper(t.text)
}

func (t token) isPlainWord() bool {
	return len(t.text) > 1 && !t.hasDigit() && !t.hasClass(abbreviation|acronym)
}
