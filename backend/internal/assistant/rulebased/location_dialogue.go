package rulebased

import (
	"slices"
	"strings"
)

const maxAnswerLength = 6

// applyLocationAnswer finds the answer to locationQuestion, which is asked after each message from
// the first with content until one names a place. An answer needs no place noun: "Hartley".
func (r *report) applyLocationAnswer(places []place) []place {
	isAsked := false
	for start := 0; start < len(r.tokens); {
		line := span{start, r.findSegmentEnd(start, lineBoundary)}
		answer := r.trimAnswer(line)
		if len(places) > 0 && line.contains(places[0].start) {
			// The words before the place noun are part of the answer: "the back near the loading dock".
			if isAsked && r.isLocationAnswer(span{answer.start, places[0].start}) {
				places[0].start = answer.start
			}
			return places
		}
		if isAsked && r.isLocationAnswer(answer) && r.hasContent(answer) {
			return slices.Insert(places, 0, place{span: answer, score: roomScore})
		}
		isAsked, start = isAsked || r.hasContent(line), line.end
	}
	return places
}

// trimAnswer removes the words around the place in "it's in the annex, thanks".
func (r *report) trimAnswer(line span) span {
	for ; !line.isEmpty(); line.start++ {
		first := r.tokens[line.start]
		if first.key == "my" || first.key != "is" && !first.hasClass(filler|leadIn|locative|determiner) {
			break
		}
	}
	for !line.isEmpty() && r.tokens[line.end-1].hasClass(filler) {
		line.end--
	}
	return line
}

func (r *report) isLocationAnswer(answer span) bool {
	return !answer.isEmpty() && answer.end-answer.start <= maxAnswerLength && !r.isSignature(answer.start) &&
		!r.hasClass(answer, problemWord|auxiliary|otherFunctionWord|nonPlace|commonWord|clauseOpener|filler)
}

// isSignature reports whether a sign-off leads to the token at index. One that only ends the
// previous message, as in "the tap drips thanks", does not.
func (r *report) isSignature(index int) bool {
	previousLine := span{r.findSegmentStart(index-1, lineBoundary), index}
	return r.getToken(index-1).hasClass(signOff) && (strings.HasPrefix(r.tokens[index].separator, ",") || !r.hasContent(previousLine))
}

// separateRetractedPlaces sets aside each denied place ("not room 14"), and each that a later one
// of the same scale corrects ("sorry, it's room 205").
func (r *report) separateRetractedPlaces(places []place) (kept, retracted []place) {
	for _, current := range places {
		if denial := r.findDenial(current); !denial.isEmpty() && (len(places) > 1 || r.startsMessage(denial.start)) {
			retracted = append(retracted, place{span: denial})
			continue
		}
		isCorrected := func(earlier place) bool { return earlier.scales&current.scales != 0 || earlier.scales == 0 }
		if index := slices.IndexFunc(kept, isCorrected); index >= 0 && r.followsCorrection(current.start) {
			retracted = append(retracted, kept[index])
			kept = slices.Delete(kept, index, index+1)
		}
		kept = append(kept, current)
	}
	return kept, retracted
}

// findDenial returns a phrase such as "not in the kitchen" that ends with current, or an empty span.
func (r *report) findDenial(current place) span {
	start := r.findPreposition(current.start).start
	if r.getPrevious(start).hasClass(determiner) {
		start--
	}
	// "Heating not on" states a fault.
	if r.getPrevious(start).key != "not" || r.tokens[start].key == "on" || r.isContrasted(current) || !r.endsNounPhrase(current.end) {
		return span{}
	}
	return span{start - 1, current.end}
}

// isContrasted detects the place of the fault in "works in the lobby but not in the library".
func (r *report) isContrasted(current place) bool {
	start := r.findPreposition(current.start).start
	if r.getPrevious(start).key != "not" || r.getPrevious(start-1).key != "but" {
		return false
	}
	statement := span{r.findSegmentStart(start, sentenceBoundary), start - 1}
	return r.hasClass(statement, workingWord) && !r.hasClass(statement, negator)
}

func (r *report) followsCorrection(start int) bool {
	for index := start - 1; r.getToken(index).hasClass(functionWord | filler | correction); index-- {
		if r.tokens[index].hasClass(conjunction) {
			return false
		}
		if r.tokens[index].hasClass(correction) {
			return true
		}
	}
	return false
}
