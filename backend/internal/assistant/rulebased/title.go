package rulebased

import "slices"

// findTitle returns the token indexes of the first statement that describes a problem, without
// the location and fillers. It is empty if the text holds nothing else.
func (r *report) findTitle(location place) []int {
	if location.superseded != nil {
		location = *location.superseded
	}
	omitted, keptHead := r.findOmittedSpan(location)
	var statement, fallback []int
	strongestBoundary := joinedBoundary

	for index, current := range r.tokens {
		isOmitted := omitted.contains(index) && !keptHead.contains(index)
		if !isOmitted || index == omitted.start {
			strongestBoundary = max(strongestBoundary, r.getClauseBoundary(index, omitted))
		}
		if isOmitted || current.is(filler) {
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

// findOmittedSpan returns the tokens that leave the title with the location, and the part of them
// that stays because the sentence needs it: "Toilet is blocked" for "ladies toilet is blocked".
func (r *report) findOmittedSpan(location place) (omitted, keptHead span) {
	if location.isEmpty() {
		return span{}, span{}
	}
	next := r.getContinuation(location.end)
	isModifier := !r.endsNounPhrase(location.end) && !next.is(leadIn|nonPlace|waterWord) && !next.hasDigit()
	introduction := r.findPreposition(location.start)
	isFixture := r.hasClass(location.head, fixtureNoun) && !r.hasClass(location.head, roomNoun|areaNoun)
	isDetached := r.getPrevious(location.start).text == "" && next.text == ""

	switch {
	case isModifier && isFixture:
		return location.span, location.head
	case isModifier && (introduction.isEmpty() || next.is(tradeWord) && location.head.end == location.end && !r.startsMessage(introduction.start)):
		return location.span, span{}
	case !introduction.isEmpty() && (location.head.isEmpty() || !r.getPrevious(introduction.start).is(motionVerb)):
		return span{introduction.start, location.end}, span{}
	case isFixture, !isDetached && r.needsHead(location):
		return location.span, location.head
	default:
		return location.span, span{}
	}
}

// needsHead reports whether the location is the subject or the object of its sentence.
func (r *report) needsHead(location place) bool {
	previous, next := r.getPrevious(location.start), r.getContinuation(location.end)
	if next.is(auxiliary) || previous.is(determiner|action|locative|preposition) && !r.isOnlyContent(location) {
		return true
	}
	clause := span{location.start, r.findSegmentEnd(location.end-1, commaBoundary)}
	for r.tokens[clause.start].continuesPhrase() {
		clause.start--
	}
	for index := clause.start; index < clause.end; index++ {
		if !location.contains(index) && !r.tokens[index].is(functionWord|filler|leadIn|problemWord) {
			return false
		}
	}
	return !r.isOnlyContent(location) && !r.hasClass(clause, tradeCompound)
}

func (r *report) isOnlyContent(location place) bool {
	return !r.hasContent(span{0, location.start}) && !r.hasContent(span{location.end, r.findSegmentEnd(location.end-1, lineBoundary)})
}

// getClauseBoundary also counts the points at which unpunctuated speech starts a new clause: an
// opener such as "because", and a subject after the location.
func (r *report) getClauseBoundary(index int, omitted span) boundary {
	current := r.tokens[index]
	if current.is(clauseOpener) && current.is(filler) {
		return max(current.boundary, sentenceBoundary)
	}
	opensClause := current.is(clauseOpener) && !r.getPrevious(index).is(clauseOpener|conjunction)
	followsLocation := index == omitted.end && r.hasClass(omitted, locative) && !current.is(auxiliary|problemWord|locative|preposition)
	if opensClause || followsLocation {
		return max(current.boundary, commaBoundary)
	}
	return current.boundary
}

func (r *report) isCompleteStatement(statement []int, next boundary) bool {
	if next >= sentenceBoundary {
		return r.mentionsProblem(statement)
	}
	return len(statement) >= 2 && r.containsClass(statement, problemWord)
}

func (r *report) mentionsProblem(statement []int) bool {
	return slices.ContainsFunc(statement, func(index int) bool {
		return r.tokens[index].is(tradeWord|problemWord) && !r.tokens[index].is(roomNoun|numberedNoun)
	})
}

func (r *report) containsClass(indexes []int, classes wordClass) bool {
	return slices.ContainsFunc(indexes, func(index int) bool { return r.tokens[index].is(classes) })
}

// trimStatement removes a lead-in such as "there is a", and words left dangling at the end.
func (r *report) trimStatement(statement []int) []int {
	for len(statement) > 0 {
		first := r.tokens[statement[0]]
		isJoined := r.getToken(statement[0]+1).boundary == joinedBoundary
		if !first.is(leadIn|determiner|conjunction|auxiliary) || first.is(negator|tradeCompound) && !first.is(leadIn) || isJoined {
			break
		}
		statement = statement[1:]
	}
	for len(statement) > 0 {
		last := r.tokens[statement[len(statement)-1]]
		if !last.is(determiner|conjunction|auxiliary|preposition|placeConnector) || last.is(problemWord|tradeWord) {
			break
		}
		statement = statement[:len(statement)-1]
	}
	return statement
}
