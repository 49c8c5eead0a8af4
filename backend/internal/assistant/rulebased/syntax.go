package rulebased

import "slices"

// getToken returns an empty token after a line break for an index outside the text, so that the
// grammar needs no bounds checks.
func (r *report) getToken(index int) token {
	if index < 0 || index >= len(r.tokens) {
		return token{boundary: lineBoundary}
	}
	return r.tokens[index]
}

// getPrevious returns the token before index, or an empty token if punctuation separates them.
func (r *report) getPrevious(index int) token {
	if !r.getToken(index).continuesPhrase() {
		return token{}
	}
	return r.getToken(index - 1)
}

// getContinuation returns the token at index, or an empty token if punctuation precedes it.
func (r *report) getContinuation(index int) token {
	if !r.getToken(index).continuesPhrase() {
		return token{boundary: lineBoundary}
	}
	return r.getToken(index)
}

func (r *report) getFullSpan() span {
	return span{0, len(r.tokens)}
}

// findSegmentEnd returns the index of the first token after start whose boundary is at least limit.
func (r *report) findSegmentEnd(start int, limit boundary) int {
	end := start + 1
	for r.getToken(end).boundary < limit {
		end++
	}
	return end
}

// findSegmentStart returns the index of the last token up to index whose boundary is at least limit.
func (r *report) findSegmentStart(index int, limit boundary) int {
	for r.getToken(index).boundary < limit {
		index--
	}
	return index
}

// isDetached reports whether punctuation sets phrase apart on both sides.
func (r *report) isDetached(phrase span) bool {
	return !r.tokens[phrase.start].continuesPhrase() && !r.getToken(phrase.end).continuesPhrase()
}

// findClass returns the index of the first token in one of classes, or -1.
func (r *report) findClass(classes wordClass) int {
	return slices.IndexFunc(r.tokens, func(t token) bool { return t.hasClass(classes) })
}

func (r *report) hasClass(within span, classes wordClass) bool {
	return slices.ContainsFunc(r.tokens[within.start:within.end], func(t token) bool { return t.hasClass(classes) })
}

func (r *report) hasContent(within span) bool {
	return slices.ContainsFunc(r.tokens[within.start:within.end], func(t token) bool {
		return !t.hasClass(functionWord | filler | leadIn | smallTalk)
	})
}

// findPreposition returns the preposition that directly introduces the phrase at start, allowing
// for determiners. The span is empty if there is none.
func (r *report) findPreposition(start int) span {
	end := start
	for r.getPrevious(end).hasClass(determiner) {
		end--
	}
	prepositionStart, exists := r.prepositionStarts[end]
	if !exists || !r.getToken(end).continuesPhrase() {
		return span{start, start}
	}
	return span{prepositionStart, end}
}

// followsLocative reports whether a preposition of place directly introduces the phrase at start.
func (r *report) followsLocative(start int) bool {
	match := r.findPreposition(start)
	return !match.isEmpty() && r.tokens[match.end-1].hasClass(locative)
}

// findNounPhraseStart returns the start of the run of up to four content words that ends at index.
func (r *report) findNounPhraseStart(index int) int {
	start := index
	for index-start < 3 && r.getToken(start).continuesPhrase() && !r.getPrevious(start).hasClass(functionWord|problemWord) {
		start--
	}
	return start
}

// endsNounPhrase reports whether the token at index cannot continue the noun phrase before it.
func (r *report) endsNounPhrase(index int) bool {
	next := r.getToken(index)
	return !next.continuesPhrase() || next.hasClass(functionWord|filler|problemWord)
}
