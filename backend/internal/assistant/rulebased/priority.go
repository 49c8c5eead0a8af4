package rulebased

import "snagline/internal/ticket"

// choosePriority ranks danger first, then the priority that the user states, then the kind of fault.
func (r *report) choosePriority(location location) ticket.Priority {
	stated, implied := map[ticket.Priority]bool{}, map[ticket.Priority]bool{}
	for match, priority := range r.vocabulary.priorities.findAll(r.tokens) {
		isStated := r.tokens[match.start].hasClass(filler)
		switch {
		case isStated && r.isNegated(match.start):
			stated[ticket.PriorityLow] = true
		case isStated:
			stated[priority] = true
		case priority == ticket.PriorityLow && match.start >= r.findSegmentEnd(0, sentenceBoundary):
			// A minor detail in a later sentence does not make the fault minor.
		case !r.isNegated(match.start) && !r.isHazardModifier(match) && !r.isPastEvent(match):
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
