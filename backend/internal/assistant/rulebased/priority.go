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

	if implied[ticket.PriorityUrgent] || r.hasGasEscape() || r.hasWaterOnEquipment() || r.confirmsWaterHazard(location) {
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

// isHazardModifier reports whether match only qualifies the next noun, as in "fire door".
func (r *report) isHazardModifier(match span) bool {
	first, last := r.tokens[match.start], r.tokens[match.end-1]
	if !first.is(hazardNoun) || !last.is(hazardNoun) {
		return false
	}
	return last.is(tradeCompound) || r.getContinuation(match.end).is(emergencyEquipment) || !r.endsNounPhrase(match.end)
}

// hasGasEscape reports whether a sign of an escape, such as a smell, is within a few words of gas.
func (r *report) hasGasEscape() bool {
	const maxDistance = 4
	for gasIndex, current := range r.tokens {
		if !current.is(gasWord) {
			continue
		}
		for index := gasIndex - maxDistance; index <= gasIndex+maxDistance; index++ {
			if r.getToken(index).is(gasSign) && !r.isNegated(index) && !r.isNegated(gasIndex) {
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
