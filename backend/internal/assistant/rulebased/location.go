package rulebased

import "slices"

const maxPlaceCount = 3

// location says where the problem is. Each place is a span of the text, so none is invented.
type location struct {
	// places are in the order of the text.
	places []place
	// retracted are the places that the user denied or corrected.
	retracted []place
}

func (l location) isEmpty() bool {
	return len(l.places) == 0
}

// findPlace returns the place that contains the token at index, or an empty one.
func (l location) findPlace(index int) place {
	for _, current := range l.places {
		if current.contains(index) {
			return current
		}
	}
	return place{}
}

// findLocation returns the best-scoring place, with those named elsewhere that complete it.
func (r *report) findLocation(allowsNames bool) location {
	stated, retracted := r.separateRetractedPlaces(r.applyLocationAnswer(r.findPlaces(allowsNames)))
	candidates := r.linkPlaces(stated)
	if len(candidates) == 0 {
		return location{retracted: retracted}
	}
	candidates = candidates[max(slices.IndexFunc(candidates, r.isContrasted), 0):]
	places := []place{slices.MaxFunc(candidates, func(first, second place) int {
		return r.scorePlace(first) - r.scorePlace(second)
	})}
	for _, candidate := range candidates {
		if len(places) < maxPlaceCount && r.completesLocation(candidate, places) {
			places = append(places, candidate)
		}
	}
	slices.SortFunc(places, func(first, second place) int { return first.start - second.start })
	return location{places: places, retracted: retracted}
}

// completesLocation accepts a place that has a sentence to itself or is stated with the problem. One
// mentioned in passing must add a scale, such as a room's building: a second room is elsewhere.
func (r *report) completesLocation(candidate place, places []place) bool {
	var scales wordClass
	for _, current := range places {
		if candidate == current || r.repeatsPlace(candidate, current) {
			return false
		}
		scales |= current.scales
	}
	switch {
	case candidate.score < roomScore && !r.isProperNoun(candidate.end-1), r.getPrevious(candidate.start).key == "this":
		return false
	case r.isWholeSentence(candidate.span), r.followsCorrection(candidate.start):
		return true
	case !r.followsLocative(candidate.start) && !r.isDetached(candidate.span) && r.getPrevious(candidate.start).key != "of":
		return false
	case candidate.start < r.problemEnd:
		return true
	default:
		introduction := span{r.findSegmentStart(candidate.start, sentenceBoundary), candidate.start}
		return candidate.scales&scales == 0 && !r.hasClass(introduction, contactWord)
	}
}

func (r *report) repeatsPlace(candidate, other place) bool {
	lastKey := r.tokens[candidate.end-1].key
	return candidate.scales&other.scales != 0 &&
		slices.ContainsFunc(r.tokens[other.start:other.end], func(t token) bool { return t.key == lastKey })
}

// isWholeSentence reports whether phrase is all that its sentence says: "This is in Parker Hall."
func (r *report) isWholeSentence(phrase span) bool {
	return !r.hasContent(span{r.findSegmentStart(phrase.start, sentenceBoundary), phrase.start}) &&
		!r.hasContent(span{phrase.end, r.findSegmentEnd(phrase.end-1, sentenceBoundary)})
}
