package rulebased

import (
	"slices"
	"unicode/utf8"

	"snagline/internal/ticket"
)

// findTitle returns the token indexes of the first statement that describes a problem, without
// the location and fillers. It is empty if the text holds nothing else.
func (r *report) findTitle(location location) []int {
	var statement, fallback []int
	strongestBoundary := joinedBoundary

	for index, word := range r.classifyTitleWords(location)[:len(r.tokens)] {
		strongestBoundary = max(strongestBoundary, word.boundary)
		if word.isOmitted {
			continue
		}
		if strongestBoundary >= commaBoundary {
			trimmed := r.trimStatement(statement)
			if r.isCompleteStatement(trimmed, strongestBoundary) {
				return trimmed
			}
			if !r.mentionsProblem(trimmed) {
				if len(trimmed) > len(fallback) {
					fallback = trimmed
				}
				statement = nil
			}
		}
		statement, strongestBoundary = append(statement, index), joinedBoundary
	}

	statement = r.trimStatement(statement)
	if r.mentionsProblem(statement) || len(statement) > len(fallback) {
		return statement
	}
	return fallback
}

func (r *report) isCompleteStatement(statement []int, next boundary) bool {
	if next >= sentenceBoundary {
		return r.mentionsProblem(statement)
	}
	return len(statement) >= 2 && r.containsClass(statement, problemWord)
}

func (r *report) mentionsProblem(statement []int) bool {
	return slices.ContainsFunc(statement, func(index int) bool {
		current := r.tokens[index]
		namesPlace := current.hasClass(roomNoun) || current.hasClass(numberedNoun) && !r.getPrevious(index).hasClass(determiner)
		return current.hasClass(tradeWord|problemWord) && !namesPlace
	})
}

func (r *report) containsClass(indexes []int, classes wordClass) bool {
	return slices.ContainsFunc(indexes, func(index int) bool { return r.tokens[index].hasClass(classes) })
}

// trimStatement removes a lead-in such as "there is a", and words left dangling at the end.
func (r *report) trimStatement(statement []int) []int {
	for len(statement) > 0 && r.startsWithLeadIn(statement) {
		statement = statement[1:]
	}
	for len(statement) > 0 && r.isDangling(statement[len(statement)-1]) {
		statement = statement[:len(statement)-1]
	}
	return statement
}

func (r *report) startsWithLeadIn(statement []int) bool {
	first, next := r.tokens[statement[0]], r.getContinuation(statement[0]+1)
	switch {
	case next.boundary == joinedBoundary:
		return false
	case first.hasClass(requestVerb) && (next.hasClass(requestVerb) || next.text != "" && !next.hasClass(leadIn|preposition)):
		// Without its verb, "need ten chairs" or "want the bed lowered" would not read as a request.
		return false
	default:
		return first.hasClass(leadIn) || first.hasClass(determiner|conjunction|auxiliary) && !first.hasClass(negator|action|tradeCompound)
	}
}

// isDangling reports whether a title cannot end with the token at index. A preposition of place can
// if it has no object: "won't turn on".
func (r *report) isDangling(index int) bool {
	last, next := r.tokens[index], r.getContinuation(index+1)
	if last.hasClass(locative) && !last.hasClass(preposition|placeConnector) {
		return next.hasClass(determiner) || next.boundary == joinedBoundary || !r.endsNounPhrase(index+1)
	}
	return last.hasClass(determiner|conjunction|auxiliary|preposition|placeConnector) && !last.hasClass(problemWord|tradeWord|numberedNoun)
}

// shortenTitle cuts an overlong title at the last clause that fits, or else before a preposition.
func (r *report) shortenTitle(indexes []int) []int {
	const minWordCount = 3
	count := min(len(indexes), ticket.TitleRule.MaxLength)
	for count > 1 && utf8.RuneCountInString(r.joinTitle(indexes[:count])) > ticket.TitleRule.MaxLength {
		count--
	}
	if count == len(indexes) {
		return indexes
	}
	// The cut keeps the first word that names the problem, if that fits.
	problemPosition := slices.IndexFunc(indexes[:count], func(index int) bool { return r.tokens[index].hasClass(symptom | action) })
	for _, classes := range []wordClass{conjunction, locative | preposition} {
		for end := count; end >= minWordCount && end > problemPosition; end-- {
			last, next := r.tokens[indexes[end-1]], r.tokens[indexes[end]]
			// "The broken or loose handle" cannot be cut before "or".
			isAdjective := last.hasClass(symptom) && r.getPrevious(indexes[end-1]).hasClass(determiner) && next.hasClass(conjunction)
			if (next.hasClass(classes) || !next.continuesPhrase()) && !last.hasClass(functionWord&^otherFunctionWord) && !isAdjective {
				return indexes[:end]
			}
		}
	}
	for count > 1 && r.tokens[indexes[count-1]].hasClass(functionWord) {
		count--
	}
	return indexes[:count]
}
