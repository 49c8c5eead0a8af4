package rulebased

// getClauseBoundary also counts the words with which unpunctuated speech starts a new clause.
func (r *report) getClauseBoundary(index int) boundary {
	current, next := r.getToken(index), r.getContinuation(index+1)
	isPossessive := current.key == "its" && (next.hasClass(tradeWord|placeNoun) && !next.hasClass(problemWord|auxiliary) || next.key == "own") &&
		r.getPrevious(index).hasClass(locative|preposition|placeConnector)
	switch {
	case !current.hasClass(clauseOpener), isPossessive, next.key == "be", current.key == "but" && next.key == "not":
		return current.boundary
	case current.hasClass(filler):
		return max(current.boundary, sentenceBoundary)
	case next.text == "", r.getPrevious(index).hasClass(clauseOpener | conjunction):
		return current.boundary
	default:
		return max(current.boundary, commaBoundary)
	}
}

func (r *report) findClause(index int) span {
	clause := span{index, index + 1}
	for r.getClauseBoundary(clause.start) < commaBoundary {
		clause.start--
	}
	for r.getClauseBoundary(clause.end) < commaBoundary {
		clause.end++
	}
	return clause
}

// findProblemEnd returns the end of the first clause that names a fault or a job, or else of the
// first sentence.
func (r *report) findProblemEnd() int {
	index := r.findClass(problemWord)
	if index < 0 {
		return r.findSegmentEnd(0, sentenceBoundary)
	}
	return r.findClause(index).end
}

// markPreambles marks each preamble phrase with the words that lead up to it in its sentence, unless
// they describe a problem: "I was walking past and noticed that".
func (r *report) markPreambles() {
	for index, current := range r.tokens {
		if !current.hasClass(preamblePhrase) || r.getPrevious(index).hasClass(preamblePhrase) {
			continue
		}
		match := span{r.findSegmentStart(index, sentenceBoundary), index + 1}
		for r.getContinuation(match.end).hasClass(preamblePhrase) {
			match.end++
		}
		if !r.hasClass(span{match.start, index}, symptom|action) {
			r.addClass(match, preamble)
		}
	}
}
