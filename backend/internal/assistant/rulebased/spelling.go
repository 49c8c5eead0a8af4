package rulebased

import "strings"

// correctSpelling replaces the listed misspellings and their plurals, unless capitals mark the word
// as part of a name: "Kitchin Hall".
func (r *report) correctSpelling() {
	for index, current := range r.tokens {
		correction := r.vocabulary.findCorrection(strings.ToLower(current.text))
		isInName := current.isTitleCase() && (current.continuesPhrase() || r.getContinuation(index+1).isTitleCase())
		if correction != "" && !isInName {
			r.tokens[index].text, r.tokens[index].key = copyCase(current.text, correction), buildKey(correction)
		}
	}
}

// findCorrection returns an empty string if word is no listed misspelling.
func (v *vocabulary) findCorrection(word string) string {
	if correction, exists := v.spellings[word]; exists {
		return correction
	}
	// "Access" is not the plural of "acces".
	if correction, exists := v.spellings[strings.TrimSuffix(word, "s")]; exists && !strings.HasSuffix(correction, "s") {
		return correction + "s"
	}
	return ""
}

func copyCase(source, target string) string {
	switch source {
	case strings.ToUpper(source):
		return strings.ToUpper(target)
	case strings.ToLower(source):
		return target
	default:
		return capitalise(target)
	}
}
