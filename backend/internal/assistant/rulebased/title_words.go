package rulebased

import (
	"slices"
	"strings"
)

// titleWord is a token's part in the title.
type titleWord struct {
	isOmitted bool
	boundary  boundary
}

// classifyTitleWords omits fillers, preambles, remarks in brackets and the location. The result has
// one element for each token and one for the end of the text.
func (r *report) classifyTitleWords(location location) []titleWord {
	words := make([]titleWord, len(r.tokens)+1)
	for index := range words {
		words[index] = titleWord{r.getToken(index).hasClass(filler | preamble), r.getClauseBoundary(index)}
	}
	for _, current := range slices.Concat(location.places, location.retracted) {
		omitted, keptHead := r.findOmittedSpan(current)
		omitWords(words, omitted, keptHead)
		// In unpunctuated speech, a subject after the location starts a new clause.
		if r.hasClass(omitted, locative) && !r.getToken(omitted.end).hasClass(auxiliary|problemWord|locative|preposition) {
			words[omitted.end].boundary = max(words[omitted.end].boundary, commaBoundary)
		}
	}
	for _, remark := range r.findBracketedRemarks() {
		omitWords(words, remark, span{})
		if words[remark.start].boundary == dashBoundary && r.getToken(remark.end).separator == ") " {
			words[remark.start].boundary, words[remark.end].boundary = spaceBoundary, commaBoundary
		}
	}
	return words
}

func omitWords(words []titleWord, omitted, kept span) {
	for index := omitted.start; index < omitted.end; index++ {
		if kept.contains(index) {
			continue
		}
		words[index].isOmitted = true
		if index > omitted.start {
			words[index].boundary = joinedBoundary
		}
	}
}

// findBracketedRemarks leaves out those that name a fault, as in "sink (leaking)".
func (r *report) findBracketedRemarks() []span {
	var remarks []span
	for index := 1; index < len(r.tokens); index++ {
		if !strings.Contains(r.tokens[index].separator, "(") {
			continue
		}
		remark := span{index, r.findSegmentEnd(index, dashBoundary)}
		if !r.hasClass(remark, problemWord) {
			remarks = append(remarks, remark)
		}
	}
	return remarks
}

// findOmittedSpan returns the tokens that leave the title with the location, and the part of them
// that stays because the sentence needs it: "Toilet is blocked" for "ladies toilet is blocked".
func (r *report) findOmittedSpan(current place) (omitted, keptHead span) {
	next := r.getContinuation(current.end)
	isModifier := !r.endsNounPhrase(current.end) && !next.hasClass(leadIn|nonPlace|waterWord) && !next.hasDigit()
	introduction := r.findPreposition(current.start)
	isFixture := r.hasClass(current.head, fixtureNoun) && !r.hasClass(current.head, roomNoun|areaNoun)
	precedesEquipment := next.hasClass(tradeWord) || r.getContinuation(current.end+1).hasClass(tradeWord) && !r.endsNounPhrase(current.end+1)

	switch {
	case r.isContrasted(current):
		return current.span, current.span
	case isModifier && isFixture:
		return current.span, current.head
	case isModifier && (introduction.isEmpty() || precedesEquipment && current.head.end == current.end && !r.startsMessage(introduction.start)):
		return current.span, span{}
	case !introduction.isEmpty() && (current.head.isEmpty() || !r.getPrevious(introduction.start).hasClass(motionVerb)):
		return span{introduction.start, r.findComplementEnd(current.end)}, span{}
	case isFixture, !r.isDetached(current.span) && r.needsHead(current):
		return current.span, current.head
	default:
		return current.span, span{}
	}
}

// findComplementEnd returns the end of a phrase at start that means nothing without the place before
// it, such as "of this property", or else start.
func (r *report) findComplementEnd(start int) int {
	if r.getContinuation(start).key != "of" {
		return start
	}
	end := start + 1
	if r.getContinuation(end).hasClass(determiner) {
		end++
	}
	for !r.endsNounPhrase(end) {
		end++
	}
	return end
}

// needsHead reports whether the location is the subject or the object of its sentence.
func (r *report) needsHead(current place) bool {
	previous, next := r.getPrevious(current.start), r.getContinuation(current.end)
	if next.hasClass(auxiliary) || previous.hasClass(determiner|action|locative|preposition) && !r.isOnlyContent(current) {
		return true
	}
	clause := span{r.findSegmentStart(current.start, commaBoundary), r.findSegmentEnd(current.end-1, commaBoundary)}
	for index := clause.start; index < clause.end; index++ {
		if !current.contains(index) && !r.tokens[index].hasClass(functionWord|filler|leadIn|problemWord|nonPlace|measure) {
			return false
		}
	}
	return !r.isOnlyContent(current) && !r.hasClass(clause, tradeCompound)
}

func (r *report) isOnlyContent(current place) bool {
	return !r.hasContent(span{0, current.start}) && !r.hasContent(span{current.end, r.findSegmentEnd(current.end-1, lineBoundary)})
}
