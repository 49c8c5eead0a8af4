package rulebased

const maxAddresseeLength = 4

// markSalutations marks greetings and self-introductions as fillers, with the names in them.
func (r *report) markSalutations() {
	for index, current := range r.tokens {
		if current.hasClass(greeting) {
			r.addClass(span{index, r.findAddresseeEnd(index)}, filler)
		}
		if current.hasClass(selfIntroduction) && !r.getPrevious(index).hasClass(selfIntroduction) {
			r.addClass(span{index, r.findSelfIntroductionEnd(index)}, filler)
		}
	}
}

// findAddresseeEnd extends the greeting at index to the comma or line break after a short name.
func (r *report) findAddresseeEnd(index int) int {
	addressee := span{index + 1, r.findSegmentEnd(index, commaBoundary)}
	isName := addressee.end-addressee.start <= maxAddresseeLength && addressee.end < len(r.tokens) &&
		!r.hasClass(addressee, problemWord|tradeWord|placeNoun|auxiliary|determiner|locative)
	if isName {
		return addressee.end
	}
	// Unpunctuated speech: "hi John the sink is blocked".
	if r.getContinuation(index+1).isName() && r.getContinuation(index+2).hasClass(determiner|clauseOpener) {
		return index + 2
	}
	return addressee.start
}

// findSelfIntroductionEnd returns start if no name follows, as in "this is broken".
func (r *report) findSelfIntroductionEnd(start int) int {
	end := start
	for r.getToken(end).hasClass(selfIntroduction) {
		end++
	}
	nameStart := end
	for end-nameStart < 2 && r.getContinuation(end).isName() {
		end++
	}
	isWholeMessage := end == len(r.tokens) && !r.getToken(start-1).hasClass(greeting)
	switch next := r.getContinuation(end); {
	case end == nameStart, isWholeMessage:
		return start
	case next.key == "from" && r.getContinuation(end+1).hasClass(department|roomNoun):
		return end + 2
	case next.key == "here":
		return end + 1
	default:
		return end
	}
}
