package rulebased

import "snagline/internal/ticket"

// choosePriority ranks danger first, then the priority that the user states, then the kind of fault.
func (r *report) choosePriority(location place) ticket.Priority {
	stated, implied := map[ticket.Priority]bool{}, map[ticket.Priority]bool{}
	for match, priority := range r.vocabulary.priorities.findAll(r.tokens) {
		isStated := r.tokens[match.start].is(filler)
		switch {
		case isStated && r.isNegated(match.start):
			stated[ticket.PriorityLow] = true
		case isStated:
			stated[priority] = true
		case priority == ticket.PriorityLow && match.start >= r.findSegmentEnd(0, sentenceBoundary):
			// A minor detail in a later sentence does not make the fault minor.
		case !r.isNegated(match.start) && !r.isHazardModifier(match):
			implied[priority] = true
		}
	}

	if implied[ticket.PriorityUrgent] || r.hasNearbyPair(gasWord, gasSign) || r.hasNearbyPair(stoppedWord, occupantPhrase) ||
		r.hasWaterOnEquipment() || r.confirmsWaterHazard(location) {
		return ticket.PriorityUrgent
	}
	for _, priority := range []ticket.Priority{ticket.PriorityLow, ticket.PriorityUrgent, ticket.PriorityHigh, ticket.PriorityMedium} {
		if stated[priority] {
			return priority
		}
	}
	for _, priority := range []ticket.Priority{ticket.PriorityHigh, ticket.PriorityLow} {
		if implied[priority] {
			return priority
		}
	}
	return ticket.PriorityMedium
}

// isNegated reports whether a negator governs the token at index, as in "no sign of smoke".
func (r *report) isNegated(index int) bool {
	for r.getPrevious(index).is(negationBridge) {
		index--
	}
	return r.getPrevious(index).is(negator)
}

// isHazardModifier reports whether match only qualifies a later noun, as in "fire door" and
// "smoke and carbon monoxide detectors".
func (r *report) isHazardModifier(match span) bool {
	if !r.tokens[match.start].is(hazardNoun) || !r.tokens[match.end-1].is(hazardNoun) {
		return false
	}
	end := match.end
	for r.getContinuation(end).is(hazardNoun) || r.getContinuation(end).is(conjunction) && r.getContinuation(end+1).is(hazardNoun) {
		end++
	}
	next := r.getContinuation(end)
	if r.tokens[end-1].is(tradeCompound|placeNoun) || next.is(emergencyEquipment) {
		return true
	}
	return !r.endsNounPhrase(end) && !next.is(roomNoun|ordinal|compassPoint) && !hasAnySuffix(next.key, "ing")
}

// hasNearbyPair reports whether words of the two classes occur close together, neither negated.
// "Leaking water" is not a sign of gas.
func (r *report) hasNearbyPair(firstClass, secondClass wordClass) bool {
	const maxDistance = 5
	for firstIndex, first := range r.tokens {
		if !first.is(firstClass) || r.isNegated(firstIndex) {
			continue
		}
		for index := firstIndex - maxDistance; index <= firstIndex+maxDistance; index++ {
			isPhraseStart := r.getToken(index).is(secondClass) && !r.getPrevious(index).is(secondClass)
			if isPhraseStart && !r.isNegated(index) && r.getContinuation(index+1).key != "water" {
				return true
			}
		}
	}
	return false
}

// hasWaterOnEquipment detects "dripping onto the sockets", but not "tap drips and the light is out".
func (r *report) hasWaterOnEquipment() bool {
	waterIndex := r.findClass(waterWord)
	if waterIndex < 0 {
		return false
	}
	for index := waterIndex + 1; index < len(r.tokens); index++ {
		if !r.tokens[index].is(liveEquipment) {
			continue
		}
		match := r.findPreposition(r.findNounPhraseStart(index))
		if !match.isEmpty() && !r.isNegated(match.start) && !r.getContinuation(index+1).is(auxiliary) {
			return true
		}
	}
	return false
}
