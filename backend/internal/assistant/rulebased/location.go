package rulebased

import "cmp"

// Scores of the evidence that a phrase is the report's location. Linked phrases add up.
const (
	fixtureScore   = 1
	nameScore      = 2
	roomScore      = 3
	qualifierScore = 1
	locativeScore  = 1
	codeScore      = 5
	headingScore   = 10

	maxLinkLength     = 5
	maxLocationLength = 16
)

// place is a phrase that names a location.
type place struct {
	span
	// head is the noun that says what kind of place it is. It is empty for a bare name or code.
	head  span
	score int
	// superseded is the earlier location that this one corrects, or nil.
	superseded *place
}

// findLocation returns the best-scoring run of linked places, or an empty place. It is always one
// span of the text, so no location is invented. allowsNames admits names and codes that no place
// noun supports.
func (r *report) findLocation(allowsNames bool) place {
	var best, chain place
	for _, current := range r.findPlaces(allowsNames) {
		if !chain.isEmpty() && r.areLinked(chain, current) {
			if chain.end == current.start && !current.head.isEmpty() {
				chain.head = current.head
			}
			chain.end = current.end
			chain.score += current.score
		} else {
			chain = current
			chain.start = r.findPartStart(current.start)
			chain.score += r.scoreContext(chain)
			if !best.isEmpty() && r.followsCorrection(chain.start) {
				chain.superseded, best = cmp.Or(best.superseded, new(best)), place{}
			}
		}
		if chain.score > best.score {
			best = chain
		}
	}
	if best.isEmpty() {
		return r.matchLocationAnswer()
	}
	return best
}

func (r *report) findPlaces(allowsNames bool) []place {
	var places []place
	for index, minStart := 0, 0; index < len(r.tokens); {
		current := r.matchNounPlace(index, minStart)
		if current.isEmpty() {
			current = r.matchCode(index, minStart, allowsNames)
		}
		if current.isEmpty() {
			current = r.matchDepartmentOrJunction(index)
		}
		if current.isEmpty() && allowsNames {
			current = r.matchName(index, minStart)
		}
		if !current.isEmpty() {
			places = append(places, current)
			minStart = current.end
		}
		index = max(index+1, current.end)
	}
	return places
}

// findPartStart extends a place over the part of it that is meant: "corner of Oak Street".
func (r *report) findPartStart(start int) int {
	link := r.findPreposition(start)
	if link.end-link.start == 1 && r.tokens[link.start].key == "of" {
		part := r.getPrevious(link.start)
		if part.is(placeConnector|placeModifier) && !part.is(functionWord|symptom) {
			return link.start - 1
		}
	}
	return start
}

// areLinked reports whether only linking words separate two places: "kitchen on the second floor".
func (r *report) areLinked(first, second place) bool {
	if second.start-first.end > maxLinkLength || second.end-first.start > maxLocationLength {
		return false
	}
	if r.tokens[first.end].is(determiner) && first.end < second.start {
		return false
	}
	for index := first.end; index < second.start; index++ {
		link := r.tokens[index]
		if link.boundary > dashBoundary || !link.is(locative|determiner|placeConnector|placeModifier) {
			return false
		}
	}
	return r.tokens[second.start].boundary <= dashBoundary
}

func (r *report) scoreContext(current place) int {
	score := 0
	if r.followsLocative(current.start) {
		score += locativeScore
	}
	if current.score > nameScore && r.isHeading(current.start) || current.score >= codeScore && r.startsMessage(current.start) {
		score += headingScore
	} else if current.score > roomScore && r.startsMessage(current.start) {
		score += locativeScore
	}
	return score
}

// followsCorrection reports whether start is in a later message such as "sorry, it's room 205".
func (r *report) followsCorrection(start int) bool {
	for index := start - 1; r.getToken(index).lineIndex > 0 && r.tokens[index].is(functionWord|filler|correction); index-- {
		if r.tokens[index].is(correction) {
			return true
		}
	}
	return false
}

// matchLocationAnswer takes a short second message that describes no problem as the answer to
// locationQuestion, which was asked because the first message named no place.
func (r *report) matchLocationAnswer() place {
	const maxAnswerLength = 6
	hasProblem := false
	for start := 0; start < len(r.tokens); {
		line := span{start, r.findSegmentEnd(start, lineBoundary)}
		if !hasProblem {
			hasProblem, start = r.hasContent(line), line.end
			continue
		}
		for !line.isEmpty() && r.tokens[line.start].is((functionWord|filler)&^negator) {
			line.start++
		}
		for !line.isEmpty() && r.tokens[line.end-1].is(filler) {
			line.end--
		}
		isAnswer := line.end-line.start <= maxAnswerLength && r.hasContent(line) && !r.hasClass(line, problemWord|auxiliary|nonPlace)
		if isAnswer {
			return place{span: line, score: nameScore}
		}
		break
	}
	return place{}
}
