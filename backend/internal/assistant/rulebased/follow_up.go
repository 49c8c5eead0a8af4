package rulebased

import (
	"slices"

	"snagline/internal/ticket"
)

const (
	problemQuestion     = "What’s wrong there?"
	locationQuestion    = "Where is it? A building, floor or room is enough."
	waterHazardQuestion = "Is the water near any lights or sockets?"
)

func (r *report) chooseFollowUp(title []int, location location, priority ticket.Priority) string {
	switch {
	case len(title) == 0:
		return problemQuestion
	case location.isEmpty():
		return locationQuestion
	case priority != ticket.PriorityUrgent && r.findClass(liveEquipment) < 0 &&
		r.findWaterQuestionLine(location) == r.tokens[len(r.tokens)-1].lineIndex:
		return waterHazardQuestion
	default:
		return ""
	}
}

// findWaterQuestionLine returns the index of the line after which waterHazardQuestion is asked, or
// -1. The server keeps no conversation, so this is also how the answer is located.
func (r *report) findWaterQuestionLine(location location) int {
	waterIndex, overheadIndex := r.findClass(waterWord), r.findClass(overheadWord)
	if waterIndex < 0 || overheadIndex < 0 || location.isEmpty() {
		return -1
	}
	return r.tokens[max(waterIndex, overheadIndex, location.places[0].start)].lineIndex
}

func (r *report) confirmsWaterHazard(location location) bool {
	questionLine := r.findWaterQuestionLine(location)
	answerIndex := slices.IndexFunc(r.tokens, func(t token) bool { return t.lineIndex == questionLine+1 })
	return questionLine >= 0 && r.getToken(answerIndex).hasClass(affirmative) && !r.getContinuation(answerIndex+1).hasClass(negator)
}
