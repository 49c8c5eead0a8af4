package rulebased

const maxNameLength = 3

// matchNounPlace matches the phrase around a place noun at index, starting no earlier than
// minStart: "room 204", "second floor", "Parker Hall", "12 High Street".
func (r *report) matchNounPlace(index, minStart int) place {
	modifiesNextNoun := r.tokens[index].hasClass(placeModifier) && !r.tokens[index].hasClass(roomNoun|areaNoun) && r.getContinuation(index+1).hasClass(placeNoun)
	if !r.isPlaceNoun(index) || modifiesNextNoun {
		return place{}
	}
	head := span{index, index + 1}
	for !r.endsFloorName(head.end-1) && r.getContinuation(head.end).hasClass(roomNoun|areaNoun) && r.isPlaceNoun(head.end) {
		head.end++
	}
	noun := r.tokens[head.end-1]
	result := place{span: span{r.findQualifierStart(head, minStart), r.findIdentifierEnd(head.end)}, head: head}

	isQualified := result.start < head.start || head.end-head.start > 1
	followsFloor := index == minStart && r.getPrevious(index).hasClass(numberedNoun)
	switch {
	case result.end > head.end && noun.hasClass(placeNoun&^streetNoun):
		result.score = codeScore
	case noun.hasClass(roomNoun), noun.hasClass(areaNoun|numberedNoun) && isQualified:
		result.score = roomScore
	case noun.hasClass(fixtureNoun) && (isQualified || followsFloor || r.followsLocative(r.findNounPhraseStart(index))):
		result.score = fixtureScore
	case noun.hasClass(areaNoun) && minStart > 0 && r.findPreposition(index) == span{minStart, minStart + 1}:
		// The noun completes the previous place: "north side of the building".
		result.score = fixtureScore
	case noun.hasClass(streetNoun):
		return r.matchStreet(head, minStart)
	default:
		return place{}
	}
	if isQualified {
		result.score += qualifierScore
	}
	if r.getContinuation(result.end).hasClass(compassPoint) && r.endsNounPhrase(result.end+1) {
		result.end++
	}
	return result
}

func (r *report) isPlaceNoun(index int) bool {
	current := r.getToken(index)
	return current.hasClass(placeNoun) && !current.hasClass(tradeCompound|nonPlace)
}

// endsFloorName keeps "third floor" out of the head of "third floor lounge".
func (r *report) endsFloorName(index int) bool {
	return r.tokens[index].hasClass(floorNoun) && r.getPrevious(index).hasClass(ordinal|placeModifier)
}

// findQualifierStart extends a place to the left over its modifiers and its name.
func (r *report) findQualifierStart(head span, minStart int) int {
	noun := r.tokens[head.end-1]
	takesName := noun.hasClass(roomNoun | areaNoun)
	isIntroduced := r.followsLocative(r.findNounPhraseStart(head.start))

	start, nameLength := head.start, 0
	for ; start > minStart; start-- {
		previous := r.getPrevious(start)
		// A trade word says what the place is for: "pump room", "in the food prep area".
		isPurpose := start == head.start && (r.tokens[start].hasClass(areaNoun) || isIntroduced) ||
			isIntroduced && noun.hasClass(areaNoun) && !r.tokens[start].hasClass(placeModifier|ordinal) && !r.isProperNoun(start)
		switch {
		case previous.hasClass(placeModifier|ordinal) && (!previous.hasClass(tradeCompound) || takesName):
		case previous.isName() && r.tokens[start].hasClass(ordinal) && (r.startsMessage(start-1) || r.followsLocative(start-1)):
		case !takesName || nameLength == maxNameLength || previous.hasClass(functionWord|filler|problemWord) && !r.isLetterPrefix(start-1):
			return start
		case previous.hasClass(fittingNoun) && !r.isProperNoun(start-1):
			return start
		case previous.isName(), previous.hasClass(placeNoun), previous.hasClass(tradeWord) && isPurpose, r.isLetterPrefix(start - 1),
			previous.isTitleCase() && !previous.hasDigit() && previous.continuesPhrase() && isIntroduced:
			nameLength++
		case previous.hasDigit() && (start < head.start || isIntroduced || len(previous.text) >= 3):
			return max(r.findHouseNumberStart(start-1), minStart)
		default:
			return start
		}
	}
	return start
}

// isLetterPrefix reports whether the token at index is a letter that names a place, as in "C block".
func (r *report) isLetterPrefix(index int) bool {
	current := r.getToken(index)
	if len(current.text) != 1 || !current.hasLetter() || !r.getToken(index+1).continuesPhrase() || current.hasClass(tradeWord) {
		return false
	}
	return !current.hasClass(functionWord) || (current.text == "A" && !r.isUpperCase && current.continuesPhrase())
}

// matchStreet matches a name that ends in a noun with other meanings, such as "Close" or "Drive".
// It needs a house number, a preposition of place, or capitals where a person's name is unlikely.
func (r *report) matchStreet(head span, minStart int) place {
	start := head.start
	for start > minStart && head.start-start < maxNameLength && (r.getPrevious(start).isName() || r.getPrevious(start).hasClass(placeModifier|placeNoun)) {
		start--
	}
	result := place{span: span{start, head.end}, score: roomScore + qualifierScore}
	switch {
	case start == head.start && (start != minStart || start == 0 || !r.isProperNoun(start)):
		return place{}
	case start > minStart && r.getPrevious(start).hasDigit():
		result.start = max(r.findHouseNumberStart(start-1), minStart)
		return result
	case r.isProperNoun(head.start) && (r.followsLocative(start) || !r.getPrevious(start).hasClass(preposition|action|tradeWord)),
		r.getPrevious(start).hasClass(locative), r.isHeading(start):
		return result
	default:
		return place{}
	}
}
