package rulebased

import (
	"slices"

	"snagline/internal/ticket"
)

// Factors on a term's weight. The subject of a report comes early, and is not a landmark.
const (
	locationFactor      = 0.2  // "the boiler room"
	landmarkFactor      = 0.45 // "above the sink"
	modifierFactor      = 0.45 // "toilet door"
	repetitionFactor    = 0.3
	laterTermFactor     = 0.9
	laterSentenceFactor = 0.7
)

// chooseCategory sums the weights of each category's terms. With no term for any of categories, it
// returns "other" if that is allowed.
func (r *report) chooseCategory(location location, categories []ticket.Category) ticket.Category {
	scores := r.scoreCategories(location)
	best := categories[0]
	if slices.Contains(categories, ticket.CategoryOther) {
		best = ticket.CategoryOther
	}
	for _, category := range categories {
		if scores[category] > scores[best] {
			best = category
		}
	}
	return best
}

func (r *report) scoreCategories(location location) map[ticket.Category]float64 {
	type termKey struct {
		categoryTerm
		lastWord string
	}
	scores := map[ticket.Category]float64{}
	seenTerms := map[termKey]bool{}
	positionFactor, sentenceEnd := 1.0, 0

	for match, term := range r.vocabulary.categories.findAll(r.tokens) {
		if r.tokens[match.start].hasClass(filler) {
			continue
		}
		if match.start >= sentenceEnd {
			positionFactor *= laterSentenceFactor
			sentenceEnd = r.findSegmentEnd(match.start, sentenceBoundary)
		}
		weight := term.weight * positionFactor * r.getRoleFactor(match, location)
		key := termKey{term, r.tokens[match.end-1].key}
		if seenTerms[key] {
			weight *= repetitionFactor
		}
		scores[term.category] += weight
		seenTerms[key] = true
		positionFactor *= laterTermFactor
	}
	return scores
}

func (r *report) getRoleFactor(match span, location location) float64 {
	lastIndex := match.end - 1
	enclosingPlace := location.findPlace(lastIndex)
	switch {
	case r.followsLocative(r.findNounPhraseStart(match.start)) && !r.hasClass(match, problemWord):
		if !enclosingPlace.isEmpty() {
			return locationFactor
		}
		return landmarkFactor
	case !enclosingPlace.isEmpty() && !enclosingPlace.head.contains(lastIndex):
		return locationFactor
	case r.getContinuation(match.end).hasClass(tradeWord) && !r.endsNounPhrase(match.end) && location.findPlace(match.end).isEmpty() && !r.hasClass(match, problemWord):
		return modifierFactor
	default:
		return 1
	}
}
