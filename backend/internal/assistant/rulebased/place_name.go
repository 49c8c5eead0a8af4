package rulebased

import "strings"

const maxHeadingLength = 7

// matchName matches a place name that has no place noun: "at Riverside", "Maple - no heating".
// previousEnd is the end of the previous place, or 0.
func (r *report) matchName(index, previousEnd int) place {
	if !r.tokens[index].isName() || r.getPrevious(index).isName() && index != previousEnd {
		return place{}
	}
	start, end := index, index+1
	for start > previousEnd && (r.getPrevious(start).hasClass(placeModifier) || r.getPrevious(start).hasClass(tradeWord) && r.isProperNoun(start-1)) {
		start--
	}
	for end-index < maxNameLength && (r.getContinuation(end).isName() || r.getContinuation(end).hasClass(placeModifier)) {
		end++
	}
	// A following place noun or code takes the name as part of its own phrase.
	if next := r.getContinuation(end); next.hasClass(roomNoun|areaNoun|streetNoun) || next.hasDigit() && !next.hasClass(ordinal) {
		return place{}
	}

	name := span{start, end}
	if r.isHeading(start) || r.isIntroducedName(name) || r.extendsPlace(name, previousEnd) {
		return place{span: name, score: nameScore}
	}
	return place{}
}

// matchDepartmentOrJunction matches "in accounts" and "at 5th and Main".
func (r *report) matchDepartmentOrJunction(index int) place {
	previous, current := r.getPrevious(index), r.tokens[index]
	if previous.key == "in" && current.hasClass(department) && r.endsNounPhrase(index+1) {
		return place{span: span{index, index + 1}, score: nameScore}
	}

	secondIndex := index + 1
	if r.getContinuation(secondIndex).key == "and" {
		secondIndex++
	} else if !strings.Contains(r.getToken(secondIndex).separator, "&") {
		return place{}
	}
	isStreetName := func(t token) bool { return t.isName() || t.hasClass(ordinal|placeModifier) }
	isIntroduced := previous.key == "at" || previous.key == "on" || previous.key == "of" && r.getToken(index-2).hasClass(placeNoun)
	if isIntroduced && isStreetName(current) && isStreetName(r.getToken(secondIndex)) && r.endsNounPhrase(secondIndex+1) {
		return place{span: span{index, secondIndex + 1}, score: roomScore}
	}
	return place{}
}

// isIntroducedName accepts a name after a preposition of place. Without capitals to go by, it must
// end its phrase and directly follow "in" or "at".
func (r *report) isIntroducedName(name span) bool {
	if r.isProperNoun(name.end - 1) {
		return r.followsLocative(name.start)
	}
	previous := r.getPrevious(name.start)
	isGerund := hasAnySuffix(r.tokens[name.start].key, "ing")
	return (previous.key == "in" || previous.key == "at") && !previous.hasClass(nonPlace) && r.endsNounPhrase(name.end) && !isGerund
}

// extendsPlace accepts a name that completes the previous place: "room 403 Cordell", "floor 4 of Willard".
func (r *report) extendsPlace(name span, previousEnd int) bool {
	if previousEnd == 0 || r.tokens[name.start].boundary > commaBoundary {
		return false
	}
	if name.start == previousEnd+1 && r.tokens[previousEnd].key == "of" {
		return r.endsNounPhrase(name.end)
	}
	next := r.getContinuation(name.end)
	followsCode := r.getPrevious(name.start).hasDigit() && (next.text == "" || next.hasClass(conjunction) || r.tokens[name.end-1].isInitialism())
	return name.start == previousEnd && (r.isProperNoun(name.start) && r.endsNounPhrase(name.end) || followsCode)
}

func (r *report) isProperNoun(index int) bool {
	current := r.getToken(index)
	return !r.isUpperCase && current.isCapitalised() && current.boundary < dashBoundary
}

// startsMessage reports whether only fillers precede the token at index on its line.
func (r *report) startsMessage(index int) bool {
	for r.getToken(index).boundary < lineBoundary {
		index--
		if !r.tokens[index].hasClass(filler) {
			return false
		}
	}
	return true
}

// isHeading reports whether start begins the short first part of "PLACE - problem".
func (r *report) isHeading(start int) bool {
	if !r.startsMessage(start) || r.tokens[start].continuesPhrase() {
		return false
	}
	heading := span{start, r.findSegmentEnd(start, dashBoundary)}
	if heading.end-start > maxHeadingLength || r.getToken(heading.end).boundary != dashBoundary {
		return false
	}
	namesEquipment := r.hasClass(heading, tradeWord) && !r.hasClass(heading, roomNoun|areaNoun)
	return !namesEquipment && !r.hasClass(heading, problemWord|auxiliary|leadIn)
}
