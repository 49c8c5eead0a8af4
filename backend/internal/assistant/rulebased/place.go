package rulebased

// Scores of the evidence that a phrase is the report's location. Linked phrases add up.
const (
	fixtureScore   = 1
	nameScore      = 2
	roomScore      = 3
	qualifierScore = 1
	locativeScore  = 1
	problemScore   = 2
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
	// scales holds siteNoun, floorNoun, dwellingNoun and roomNoun for the levels that it names.
	scales wordClass
}

// linkPlaces returns each run of linked places as one.
func (r *report) linkPlaces(places []place) []place {
	var chains []place
	for _, current := range places {
		if len(chains) == 0 || !r.areLinked(chains[len(chains)-1], current) {
			current.start = r.findPartStart(current.start)
			chains = append(chains, current)
			continue
		}
		chain := &chains[len(chains)-1]
		if chain.end == current.start && !current.head.isEmpty() && (current.scales != floorNoun || chain.head.isEmpty()) {
			chain.head = current.head
		}
		chain.end = current.end
		chain.score += current.score
		chain.scales |= current.scales
	}
	return chains
}

// findPlaces admits names and codes that no place noun supports only if allowsNames is set.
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
			current.scales = r.getScale(current)
			places = append(places, current)
			minStart = current.end
		}
		index = max(index+1, current.end)
	}
	return places
}

// getScale takes a noun of two scales for a site only with a name: "Parker Hall", not "main hall".
func (r *report) getScale(current place) wordClass {
	noun := r.getToken(current.head.end - 1)
	switch {
	case current.head.isEmpty() && r.tokens[current.end-1].isName(),
		noun.hasClass(siteNoun|streetNoun) && (!noun.hasClass(roomNoun) || r.getPrevious(current.head.start).isName()):
		return siteNoun
	case noun.hasClass(floorNoun):
		return floorNoun
	case noun.hasClass(dwellingNoun):
		return dwellingNoun
	default:
		return roomNoun
	}
}

// findPartStart extends a place over the part of it that is meant: "corner of Oak Street".
func (r *report) findPartStart(start int) int {
	link := r.findPreposition(start)
	if link.end-link.start == 1 && r.tokens[link.start].key == "of" {
		part := r.getPrevious(link.start)
		if part.hasClass(placeConnector|placeModifier) && !part.hasClass(functionWord|symptom) {
			return link.start - 1
		}
	}
	return start
}

// findRelativeStart extends a place over a preposition without which it would be another place:
// "outside room 4". In "under the kitchen sink", the preposition belongs to the sink.
func (r *report) findRelativeStart(current place) int {
	if current.head.end == current.end && !r.endsNounPhrase(current.end) {
		return current.start
	}
	introduction := r.findPreposition(current.start)
	for index := introduction.start; index < introduction.end; index++ {
		if r.tokens[index].hasClass(relativeLocative) {
			return index
		}
	}
	return current.start
}

// areLinked reports whether only linking words separate two places: "kitchen on the second floor".
func (r *report) areLinked(first, second place) bool {
	if second.start-first.end > maxLinkLength || second.end-first.start > maxLocationLength {
		return false
	}
	if r.tokens[first.end].hasClass(determiner) && first.end < second.start {
		return false
	}
	for index := first.end; index < second.start; index++ {
		link := r.tokens[index]
		if link.boundary > dashBoundary || !link.hasClass(locative|determiner|placeConnector|placeModifier) {
			return false
		}
	}
	return r.tokens[second.start].boundary <= dashBoundary
}

// scorePlace adds the evidence of a place's position in the text to its own.
func (r *report) scorePlace(current place) int {
	score := current.score
	if r.followsLocative(current.start) {
		score += locativeScore
	}
	if current.score >= roomScore && current.start < r.problemEnd {
		score += problemScore
	}
	if current.score > nameScore && r.isHeading(current.start) || current.score >= codeScore && r.startsMessage(current.start) {
		score += headingScore
	} else if current.score > roomScore && r.startsMessage(current.start) {
		score += locativeScore
	}
	return score
}
