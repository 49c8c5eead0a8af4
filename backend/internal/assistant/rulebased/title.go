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
		namesPlace := current.is(roomNoun) || current.is(numberedNoun) && !r.getPrevious(index).is(determiner)
		return current.is(tradeWord|problemWord) && !namesPlace
	})
}

func (r *report) containsClass(indexes []int, classes wordClass) bool {
	return slices.ContainsFunc(indexes, func(index int) bool { return r.tokens[index].is(classes) })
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
	case first.is(requestVerb) && (next.is(requestVerb) || next.text != "" && !next.is(leadIn|preposition)):
		// Without its verb, "need ten chairs" or "want the bed lowered" would not read as a request.
		return false
	default:
		return first.is(leadIn) || first.is(determiner|conjunction|auxiliary) && !first.is(negator|action|tradeCompound)
	}
}

// isDangling reports whether a title cannot end with the token at index. A preposition of place can
// if it has no object: "won't turn on".
func (r *report) isDangling(index int) bool {
	last, next := r.tokens[index], r.getContinuation(index+1)
	if last.is(locative) && !last.is(preposition|placeConnector) {
		return next.is(determiner) || next.boundary == joinedBoundary || !r.endsNounPhrase(index+1)
	}
	return last.is(determiner|conjunction|auxiliary|preposition|placeConnector) && !last.is(problemWord|tradeWord|numberedNoun)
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
	problemPosition := slices.IndexFunc(indexes[:count], func(index int) bool { return r.tokens[index].is(symptom | action) })
	for _, classes := range []wordClass{conjunction, locative | preposition} {
		for end := count; end >= minWordCount && end > problemPosition; end-- {
			last, next := r.tokens[indexes[end-1]], r.tokens[indexes[end]]
			// "The broken or loose handle" cannot be cut before "or".
			isAdjective := last.is(symptom) && r.getPrevious(indexes[end-1]).is(determiner) && next.is(conjunction)
			if (next.is(classes) || !next.continuesPhrase()) && !last.is(functionWord&^otherFunctionWord) && !isAdjective {
				return indexes[:end]
			}
		}
	}
	for count > 1 && r.tokens[indexes[count-1]].is(functionWord) {
		count--
	}
	return indexes[:count]
}
