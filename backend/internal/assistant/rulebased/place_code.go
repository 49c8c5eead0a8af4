package rulebased

import (
	"regexp"
	"strings"
)

// maxListLength keeps matching linear in a text that is one long list of numbers.
const maxListLength = 12

var (
	// measurePattern matches times, dates, sizes, telephone numbers and ratings such as 240v.
	measurePattern = regexp.MustCompile(`^(?:[\d.:-]+(?:%|°|am|pm|v|kw|mm|cm|ft|kg|gb|tb|hr|min|amp|volt|watt)|\d+x\d*|x\d+|\d+[:/]\d+.*|\d+[-.]\d+[-.]\d{2,}|\d{3}-\d{4}|\D*\d{6,}\D*)$`)
	// roomCodePattern matches codes that name a room even without a noun: B204, 2.14, 305e, 12-4.
	roomCodePattern = regexp.MustCompile(`\d{3}|\pL.*\d\d|\d\d.*\pL|\d[-.]\d|^\pL{1,3}[-.]?\d$|^\d[a-f]$`)
)

// findIdentifierEnd returns the end of the number, letter or code that begins at start and
// identifies the place noun before it. It returns start if there is none.
func (r *report) findIdentifierEnd(start int) int {
	index := start
	first, second := r.getContinuation(index), r.getContinuation(index+1)
	isPrefix := first.hasClass(numberLabel) || (len(first.text) <= 3 && first.isName())
	if isPrefix && (second.hasDigit() || second.hasClass(numberWord)) && !second.hasClass(ordinal) {
		index++
	}

	current := r.getContinuation(index)
	switch {
	case r.isCode(index) && current.continuesPhrase():
		return r.findCodeListEnd(index)
	case current.hasClass(numberWord):
		for r.getContinuation(index).hasClass(numberWord) {
			index++
		}
		if r.getContinuation(index).hasClass(measure) || r.getContinuation(index).key == "of" && !r.isPlaceAhead(index) {
			return start
		}
		return index
	case len(current.text) == 1 && current.hasLetter() && !current.hasClass(tradeCompound) && current.key != "i" && !r.getContinuation(index+1).hasClass(areaNoun):
		if current.key != "a" || r.isProperNoun(index) || !r.getToken(index+1).continuesPhrase() || r.getToken(index+1).hasClass(functionWord) {
			return index + 1
		}
	}
	return start
}

// isPlaceAhead reports whether a place noun follows within a few words of index.
func (r *report) isPlaceAhead(index int) bool {
	return r.hasClass(span{index, min(index+maxLinkLength, len(r.tokens))}, areaNoun)
}

func (r *report) findCodeStart(index int) int {
	for r.getToken(index).boundary == joinedBoundary && r.isCodePart(index-1) {
		index--
	}
	return index
}

// findHouseNumberStart returns the start of the number at index, with its label: "no 23".
func (r *report) findHouseNumberStart(index int) int {
	start := r.findCodeStart(index)
	if r.getPrevious(start).hasClass(numberLabel) {
		return start - 1
	}
	return start
}

func (r *report) findCodeEnd(index int) int {
	end := index + 1
	for r.getToken(end).boundary == joinedBoundary && r.isCodePart(end) {
		end++
	}
	return end
}

func (r *report) isCodePart(index int) bool {
	current := r.getToken(index)
	return (current.hasDigit() && !current.hasClass(ordinal)) || current.isName() || (len(current.text) == 1 && !current.hasClass(tradeWord))
}

// findCodeListEnd extends the code at index over a list such as "12, 14 and 16".
func (r *report) findCodeListEnd(index int) int {
	for range maxListLength {
		end := r.findCodeEnd(index)
		next := end
		if r.getToken(end).key == "and" {
			next++
		} else if !strings.ContainsAny(r.getToken(end).separator, ",&") {
			return end
		}
		isSimilar := len(r.getToken(next).text) >= min(len(r.tokens[index].text), 2)
		if !r.isCode(next) || !isSimilar || max(r.getToken(end).boundary, r.getToken(next).boundary) > commaBoundary {
			return end
		}
		index = next
	}
	return r.findCodeEnd(index)
}

// getCode returns the lower-case text of the joined tokens around index.
func (r *report) getCode(index int) string {
	start, end := r.findCodeStart(index), r.findCodeEnd(index)
	var code strings.Builder
	code.WriteString(r.tokens[start].key)
	for _, part := range r.tokens[start+1 : end] {
		code.WriteString(part.separator + part.key)
	}
	return code.String()
}

// isCode reports whether the token at index has a digit and is not an ordinal or a measure.
func (r *report) isCode(index int) bool {
	current := r.getToken(index)
	return current.hasDigit() && !current.hasClass(ordinal|tradeWord) &&
		!r.getContinuation(r.findCodeEnd(index)).hasClass(measure) && !measurePattern.MatchString(r.getCode(index))
}

// isContactNumber detects "call me at 4411".
func (r *report) isContactNumber(index int) bool {
	const maxDistance = 5
	return r.tokens[index].hasDigit() && r.getToken(index-1).key == "at" && r.hasClass(span{max(index-maxDistance, 0), index}, contactWord)
}

// matchCode matches a room or building code that has no place noun: "in B204", "Parker 601 - …".
// allowsNames also admits one that no preposition introduces.
func (r *report) matchCode(index, minStart int, allowsNames bool) place {
	if !r.isCode(index) {
		return place{}
	}
	codeStart := max(r.findCodeStart(index), minStart)
	start := codeStart
	for start > minStart && codeStart-start < 2 && (r.getPrevious(start).isName() || r.getPrevious(start).hasClass(placeModifier)) {
		start--
	}
	result := place{span: span{start, r.findCodeListEnd(index)}, score: codeScore}
	isRoomCode := roomCodePattern.MatchString(r.getCode(index))
	isNamed := start < codeStart || r.getContinuation(result.end).isName()
	previous := r.getToken(start - 1)

	switch {
	case r.hasClass(span{max(start-1, 0), index}, referenceLabel), r.isContactNumber(start):
		return place{}
	case r.getContinuation(result.end).hasClass(compassPoint) && r.getContinuation(result.end+1).hasClass(siteNoun):
		// The street takes the number as part of its own phrase: "21 North Avenue".
	case r.getContinuation(result.end).hasClass(compassPoint) && (r.followsLocative(start) || r.startsMessage(start)):
		result.end++
		return result
	case start > minStart && r.getPrevious(start).hasClass(numberLabel) && r.followsLocative(start-1):
		result.start--
		return result
	case r.getPrevious(start).hasClass(locative) && previous.key != "on":
		if (isRoomCode && (allowsNames || start == codeStart)) || (isNamed && allowsNames) {
			return result
		}
	case minStart > 0 && start == minStart+1 && previous.key == "of" && isRoomCode:
		return result
	case !allowsNames:
	case r.followsLocative(start) && start == index && isRoomCode && r.tokens[index].hasLetter():
		result.score = nameScore
		return result
	case r.startsMessage(start), start == minStart && r.tokens[start].boundary <= dashBoundary:
		if isRoomCode || (start < codeStart && r.isHeading(start)) {
			return result
		}
	case isRoomCode && r.getToken(result.end).boundary >= commaBoundary:
		if !r.tokens[start].continuesPhrase() || previous.hasClass(symptom) {
			result.score = nameScore
			return result
		}
	}
	return place{}
}
