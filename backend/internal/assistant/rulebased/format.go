package rulebased

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"snagline/internal/ticket"
)

const (
	defaultTitle = "Problem to check"
	// An unknown word of up to this length keeps its capitals in a location, as it is probably a code.
	maxCodeWordLength = 3
)

var spacePattern = regexp.MustCompile(`[\s\pZ]+`)

func (r *report) formatTitle(indexes []int) string {
	if len(indexes) == 0 {
		return defaultTitle
	}
	title := r.joinTitle(r.shortenTitle(indexes))
	if utf8.RuneCountInString(title) < ticket.TitleRule.MinLength {
		title += " problem"
	}
	return capitalise(truncateText(title, ticket.TitleRule.MaxLength))
}

func (r *report) joinTitle(indexes []int) string {
	var title strings.Builder
	for position, index := range indexes {
		current := r.tokens[index]
		switch {
		case position == 0:
		case indexes[position-1] != index-1:
			title.WriteByte(' ')
		default:
			title.WriteString(r.formatSeparator(index))
		}
		title.WriteString(r.formatWord(current))
	}
	return title.String()
}

// formatSeparator drops quotes and brackets, whose partner may not be in the title.
func (r *report) formatSeparator(index int) string {
	current := r.tokens[index]
	isInchMark := current.separator == `" ` && r.tokens[index-1].hasDigit()
	switch {
	case current.boundary == joinedBoundary, isInchMark:
		return current.separator
	case strings.ContainsAny(current.separator, `"'“”‘’()[]*`):
		return " "
	default:
		return collapseSpaces(current.separator)
	}
}

func (r *report) formatWord(current token) string {
	switch {
	case current.hasClass(acronym) && len(current.text) > 2 && hasAnySuffix(current.text, "s", "S") && !strings.HasSuffix(current.key, "s"):
		return strings.ToUpper(current.key) + "s"
	case current.hasClass(acronym) && (r.isUpperCase || !current.isCapitalised()), current.key == "i":
		return strings.ToUpper(current.text)
	case current.isShouted():
		return strings.ToLower(current.text)
	case !r.isUpperCase, current.hasDigit() && !current.hasClass(ordinal), current.isInitialism():
		return current.text
	default:
		return strings.ToLower(current.text)
	}
}

// formatLocation joins the places that fit whole within the limit of the ticket's field.
func (r *report) formatLocation(location location) string {
	if location.isEmpty() {
		return ""
	}
	text := r.formatPlace(location.places[0])
	for _, current := range location.places[1:] {
		if extended := text + ", " + r.formatPlace(current); utf8.RuneCountInString(extended) <= ticket.LocationRule.MaxLength {
			text = extended
		}
	}
	return capitalise(truncateText(text, ticket.LocationRule.MaxLength))
}

// formatPlace returns the text of a place, changed only in case, white space and a closing bracket.
func (r *report) formatPlace(current place) string {
	phrase := span{r.findRelativeStart(current), current.end}
	var result strings.Builder
	for index := phrase.start; index < phrase.end; index++ {
		if index > phrase.start {
			result.WriteString(collapseSpaces(r.tokens[index].separator))
		}
		result.WriteString(r.formatLocationWord(index))
	}
	text := result.String()
	if strings.Count(text, "(") > strings.Count(text, ")") {
		text += ")"
	}
	return text
}

func (r *report) formatLocationWord(index int) string {
	current := r.tokens[index]
	isJoined := current.boundary == joinedBoundary || r.getToken(index+1).boundary == joinedBoundary
	isLetter := len(current.text) == 1 && (!current.hasClass(functionWord) || r.getPrevious(index).hasClass(placeNoun))
	switch {
	case isLetter, current.hasDigit() && !current.hasClass(ordinal):
		return strings.ToUpper(current.text)
	case !r.isUpperCase, current.hasClass(functionWord) && !current.hasClass(placeModifier|placeNoun):
		return r.formatWord(current)
	case current.isName() && (isJoined || len(current.text) <= maxCodeWordLength || current.isInitialism()):
		return current.text
	default:
		return capitalise(r.formatWord(current))
	}
}

func collapseSpaces(text string) string {
	if text == " " {
		return text
	}
	return spacePattern.ReplaceAllString(text, " ")
}

func capitalise(text string) string {
	initial, size := utf8.DecodeRuneInString(text)
	next, _ := utf8.DecodeRuneInString(text[size:])
	// A capital in second position marks a name such as iPad.
	if size == 0 || unicode.IsUpper(next) {
		return text
	}
	return string(unicode.ToUpper(initial)) + text[size:]
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	return strings.TrimSpace(string(characters[:min(len(characters), maxLength)]))
}
