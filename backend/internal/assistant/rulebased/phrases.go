package rulebased

import "iter"

// span is the half-open range of token indexes from start to end.
type span struct {
	start, end int
}

func (s span) isEmpty() bool {
	return s.end <= s.start
}

func (s span) contains(index int) bool {
	return s.start <= index && index < s.end
}

// phraseTrie maps sequences of token keys to values. A phrase may have several.
type phraseTrie[Value any] struct {
	children map[string]*phraseTrie[Value]
	values   []Value
}

func (p *phraseTrie[Value]) addPhrases(phrases []string, value Value) {
	for _, phrase := range phrases {
		node := p
		for _, word := range splitTokens(phrase) {
			if node.children == nil {
				node.children = map[string]*phraseTrie[Value]{}
			}
			if node.children[word.key] == nil {
				node.children[word.key] = &phraseTrie[Value]{}
			}
			node = node.children[word.key]
		}
		node.values = append(node.values, value)
	}
}

// matchLongest returns the end and the values of the longest phrase that begins at start and
// crosses no punctuation. The end equals start if there is none.
func (p *phraseTrie[Value]) matchLongest(tokens []token, start int) (int, []Value) {
	end, node := start, p
	var values []Value
	for index := start; index < len(tokens); index++ {
		node = node.children[tokens[index].key]
		if node == nil || (index > start && !tokens[index].continuesPhrase()) {
			break
		}
		if len(node.values) > 0 {
			end, values = index+1, node.values
		}
	}
	return end, values
}

// findAll yields each value of each longest match, from left to right and without overlap.
func (p *phraseTrie[Value]) findAll(tokens []token) iter.Seq2[span, Value] {
	return func(yield func(span, Value) bool) {
		for start := 0; start < len(tokens); {
			end, values := p.matchLongest(tokens, start)
			for _, value := range values {
				if !yield(span{start, end}, value) {
					return
				}
			}
			start = max(end, start+1)
		}
	}
}
