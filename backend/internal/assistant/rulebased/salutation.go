package rulebased

const maxAddresseeLength = 4

// markSalutations marks greetings and self-introductions as fillers, with the names in them.
func (r *report) markSalutations() {
	for index, current := range r.tokens {
		switch {
		case current.is(greeting):
			r.addClass(span{index, r.findAddresseeEnd(index)}, filler)
		case current.is(selfIntroduction) && !r.getPrevious(index).is(selfIntroduction):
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
	return addressee.start
}

// findSelfIntroductionEnd returns start if no name follows, as in "this is broken".
func (r *report) findSelfIntroductionEnd(start int) int {
	end := start
	for r.getToken(end).is(selfIntroduction) {
		end++
	}
	nameStart := end
	for end-nameStart < 2 && r.getContinuation(end).isName() {
		end++
	}
	isWholeMessage := end == len(r.tokens) && !r.getToken(start-1).is(greeting)
	if end == nameStart || isWholeMessage {
		return start
	}
	if r.getContinuation(end).key == "from" && r.getContinuation(end+1).is(department) {
		end += 2
	}
	return end
}
