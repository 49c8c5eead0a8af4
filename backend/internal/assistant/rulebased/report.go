package rulebased

import "strings"

// report is the user's text as classified tokens.
type report struct {
	tokens     []token
	vocabulary *vocabulary
	// isUpperCase is set when most words are in capitals, so that capitals do not mark names.
	isUpperCase bool
	// prepositionStarts maps the end of each preposition to its start, as some have several words.
	prepositionStarts map[int]int
	// problemEnd is the index after the clause that first states the problem.
	problemEnd int
}

// punctuationClasses decide what punctuation means, so they are matched before the others.
const punctuationClasses = abbreviation | acronym | fieldLabel | clauseOpener

func parseReport(text string, vocabulary *vocabulary) *report {
	r := &report{tokens: splitTokens(text), vocabulary: vocabulary, prepositionStarts: map[int]int{}}
	r.correctSpelling()
	r.classifyPhrases(punctuationClasses)
	for index := range r.tokens {
		r.tokens[index].boundary = r.refineBoundary(index)
	}
	r.classifyPhrases(^punctuationClasses)
	r.markTradeWords()
	r.markSalutations()
	r.markPreambles()

	upperCaseCount := 0
	for index, current := range r.tokens {
		if current.hasDigit() && ordinalPattern.MatchString(current.key) {
			r.tokens[index].classes |= ordinal
		}
		// "Emergency" is a filler only when it states a priority, not in "emergency exit".
		if current.hasClass(hazardNoun) && r.getContinuation(index+1).hasClass(emergencyEquipment) {
			r.tokens[index].classes &^= filler
		}
		if current.text == strings.ToUpper(current.text) {
			upperCaseCount++
		}
	}
	r.isUpperCase = upperCaseCount*5 > len(r.tokens)*4
	r.problemEnd = r.findProblemEnd()
	return r
}

// refineBoundary discounts the punctuation of "Rm. 4", "Priority: low" and "10:30", and
// counts a full stop that lacks its space: "broken.Please".
func (r *report) refineBoundary(index int) boundary {
	previous, current := r.getToken(index-1), r.tokens[index]
	switch {
	case current.boundary == sentenceBoundary && (current.hasClass(clauseOpener) || current.key == "the"):
		return sentenceBoundary
	case previous.hasClass(abbreviation) && current.boundary == sentenceBoundary && strings.HasPrefix(current.separator, "."),
		previous.hasClass(numberLabel) && current.hasDigit() && strings.HasPrefix(current.separator, "."),
		previous.hasClass(fieldLabel) && strings.HasPrefix(current.separator, ":"):
		return classifySeparator(current.separator[1:])
	case current.separator == ":" && current.hasDigit() && previous.hasDigit():
		return joinedBoundary
	case current.separator == "." && previous.isPlainWord() && current.isPlainWord() && current.isCapitalised():
		return sentenceBoundary
	default:
		return current.boundary
	}
}

func (r *report) classifyPhrases(classes wordClass) {
	for _, section := range r.vocabulary.classes {
		if section.class&classes == 0 {
			continue
		}
		for match := range section.phrases.findAll(r.tokens) {
			r.addClass(match, section.class)
			if section.class&(locative|preposition) == 0 {
				continue
			}
			if start, exists := r.prepositionStarts[match.end]; !exists || match.start < start {
				r.prepositionStarts[match.end] = match.start
			}
		}
	}
}

func (r *report) markTradeWords() {
	for match := range r.vocabulary.categories.findAll(r.tokens) {
		r.addClass(match, tradeWord)
		if match.end-match.start > 1 {
			r.addClass(match, tradeCompound)
		}
	}
}

func (r *report) addClass(match span, class wordClass) {
	for index := match.start; index < match.end; index++ {
		r.tokens[index].classes |= class
	}
}
