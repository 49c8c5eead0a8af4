package rulebased

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"snagline/internal/ticket"
)

// A vocabulary file has sections headed "[name]", each with phrases separated by commas or line
// breaks. "a|b c" stands for "a c" and "b c", and "#" starts a comment line. Matching ignores case,
// apostrophes, hyphens and regular plurals.
//
//go:embed vocabulary/*.txt
var vocabularyFiles embed.FS

var weightsByName = map[string]float64{"decisive": 12, "strong": 6, "moderate": 3, "weak": 1}

type categoryTerm struct {
	category ticket.Category
	weight   float64
}

type vocabulary struct {
	// Each class has its own trie, so that a longer phrase hides a shorter one only within a class.
	classes    []classPhrases
	categories phraseTrie[categoryTerm]
	priorities phraseTrie[ticket.Priority]
	// spellings maps a misspelling to its correction, both in lower case.
	spellings map[string]string
}

type classPhrases struct {
	class   wordClass
	phrases phraseTrie[struct{}]
}

func loadVocabulary() (*vocabulary, error) {
	paths, err := fs.Glob(vocabularyFiles, "vocabulary/*.txt")
	if err != nil {
		return nil, fmt.Errorf("list vocabulary files: %w", err)
	}
	result := &vocabulary{spellings: map[string]string{}}
	for _, path := range paths {
		content, err := vocabularyFiles.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read vocabulary path=%s: %w", path, err)
		}
		for name, phrases := range parseSections(string(content)) {
			if err := result.addSection(name, phrases); err != nil {
				return nil, fmt.Errorf("load vocabulary path=%s: %w", path, err)
			}
		}
	}
	return result, nil
}

// addSection accepts the name of a word class, "spelling", "priority PRIORITY" or "CATEGORY WEIGHT".
func (v *vocabulary) addSection(name string, phrases []string) error {
	firstWord, secondWord, _ := strings.Cut(name, " ")
	switch {
	case classesBySection[name] != 0:
		section := classPhrases{class: classesBySection[name]}
		section.phrases.addPhrases(phrases, struct{}{})
		v.classes = append(v.classes, section)
	case name == "spelling":
		for _, phrase := range phrases {
			misspelling, correction, _ := strings.Cut(strings.TrimSpace(phrase), " ")
			v.spellings[misspelling] = correction
		}
	case firstWord == "priority" && slices.Contains(ticket.Priorities, ticket.Priority(secondWord)):
		v.priorities.addPhrases(phrases, ticket.Priority(secondWord))
	case slices.Contains(ticket.Categories, ticket.Category(firstWord)) && weightsByName[secondWord] > 0:
		v.categories.addPhrases(phrases, categoryTerm{ticket.Category(firstWord), weightsByName[secondWord]})
	default:
		return fmt.Errorf("unknown section name=%q", name)
	}
	return nil
}

func parseSections(content string) map[string][]string {
	sections := map[string][]string{}
	var name string
	for line := range strings.Lines(content) {
		line = strings.TrimSpace(line)
		switch {
		case line == "" || strings.HasPrefix(line, "#"):
		case strings.HasPrefix(line, "["):
			name = strings.Trim(line, "[]")
		default:
			for pattern := range strings.SplitSeq(line, ",") {
				sections[name] = append(sections[name], expandAlternatives(pattern)...)
			}
		}
	}
	return sections
}

func expandAlternatives(pattern string) []string {
	phrases := []string{""}
	for alternatives := range strings.FieldsSeq(pattern) {
		var extended []string
		for _, phrase := range phrases {
			for word := range strings.SplitSeq(alternatives, "|") {
				extended = append(extended, phrase+" "+word)
			}
		}
		phrases = extended
	}
	return phrases
}
