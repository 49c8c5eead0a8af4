package rulebased

// isNegated reports whether a negator governs the token at index, as in "no sign of smoke".
func (r *report) isNegated(index int) bool {
	for r.getPrevious(index).hasClass(negationBridge) {
		index--
	}
	return r.getPrevious(index).hasClass(negator)
}

// isHazardModifier reports whether match only qualifies a later noun, as in "fire door" and
// "smoke and carbon monoxide detectors".
func (r *report) isHazardModifier(match span) bool {
	if !r.tokens[match.start].hasClass(hazardNoun) || !r.tokens[match.end-1].hasClass(hazardNoun) {
		return false
	}
	end := match.end
	for r.getContinuation(end).hasClass(hazardNoun) || r.getContinuation(end).hasClass(conjunction) && r.getContinuation(end+1).hasClass(hazardNoun) {
		end++
	}
	next := r.getContinuation(end)
	if r.tokens[end-1].hasClass(tradeCompound|placeNoun) || next.hasClass(emergencyEquipment) {
		return true
	}
	return !r.endsNounPhrase(end) && !next.hasClass(roomNoun|ordinal|compassPoint|nonPlace|commonWord) && !hasAnySuffix(next.key, "ing")
}

// hasNearbyPair reports whether words of the two classes occur close together, neither negated.
// "Leaking water" is not a sign of gas.
func (r *report) hasNearbyPair(firstClass, secondClass wordClass) bool {
	const maxDistance = 5
	for firstIndex, first := range r.tokens {
		if !first.hasClass(firstClass) || r.isNegated(firstIndex) {
			continue
		}
		for index := firstIndex - maxDistance; index <= firstIndex+maxDistance; index++ {
			isPhraseStart := r.getToken(index).hasClass(secondClass) && !r.getPrevious(index).hasClass(secondClass)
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
		if !r.tokens[index].hasClass(liveEquipment) {
			continue
		}
		match := r.findPreposition(r.findNounPhraseStart(index))
		if !match.isEmpty() && !r.isNegated(match.start) && !r.getContinuation(index+1).hasClass(auxiliary) {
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
	if r.tokens[clause.start].hasClass(pastMarker) && r.getToken(clause.start+2).hasClass(functionWord) {
		return !r.hasClass(span{clause.start, match.start}, conjunction|problemWord)
	}
	end := match.end
	for end < clause.end && !r.tokens[end].hasClass(conjunction|auxiliary|problemWord) {
		end++
	}
	return r.hasClass(span{match.end, end}, pastMarker)
}
