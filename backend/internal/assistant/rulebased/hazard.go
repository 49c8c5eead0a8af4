package rulebased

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
	return !r.endsNounPhrase(end) && !next.is(roomNoun|ordinal|compassPoint|nonPlace|commonWord) && !hasAnySuffix(next.key, "ing")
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

// isPastEvent reports whether match is an event that is long over: "flooded last year". Any word
// in the text that suggests otherwise keeps it a danger.
func (r *report) isPastEvent(match span) bool {
	if !r.hasClass(match, eventWord) || r.findClass(ongoingMarker) >= 0 {
		return false
	}
	clause := r.findClause(match.start)
	// "Last year the basement flooded", but not "last year's repair burst".
	if r.tokens[clause.start].is(pastMarker) && r.getToken(clause.start+2).is(functionWord) {
		return !r.hasClass(span{clause.start, match.start}, conjunction|problemWord)
	}
	end := match.end
	for end < clause.end && !r.tokens[end].is(conjunction|auxiliary|problemWord) {
		end++
	}
	return r.hasClass(span{match.end, end}, pastMarker)
}
