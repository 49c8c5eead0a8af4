package rulebased

import (
	"strings"
	"sync"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/apperror"
	"snagline/internal/assistant"
	"snagline/internal/textinput"
	"snagline/internal/ticket"
)

var getGenerator = sync.OnceValues(NewGenerator)

func generateReply(t testing.TB, text string, categories []ticket.Category) assistant.Reply {
	t.Helper()
	generator, err := getGenerator()
	require.NoError(t, err)
	reply, err := generator.GenerateDraft(t.Context(), text, categories)
	require.NoError(t, err)
	return reply
}

func generateDraft(t testing.TB, text string) assistant.Draft {
	t.Helper()
	reply := generateReply(t, text, ticket.Categories)
	require.NotNil(t, reply.Draft, "text=%q", text)
	return *reply.Draft
}

func TestGenerateDraftIgnoresCaseAndSpacing(t *testing.T) {
	expected := assistant.Draft{
		Title:    "Water leaking from ceiling",
		Category: ticket.CategoryPlumbing,
		Priority: ticket.PriorityHigh,
		Location: "Room 204",
		FollowUp: waterHazardQuestion,
	}
	for _, text := range []string{
		"water leaking from ceiling in room 204",
		"WATER LEAKING FROM CEILING IN ROOM 204",
		"water  leaking\tfrom ceiling in room\u00a0 204 !!",
	} {
		assert.Equal(t, expected, generateDraft(t, text), "text=%q", text)
	}
}

func TestGenerateDraftAsksWhatIsWrongAfterSmallTalk(t *testing.T) {
	for _, text := range []string{"hi", "Hello there!", "Good morning, I need help", "thanks", "hello this is John", "I have a problem", "?", "👋"} {
		assert.Equal(t, assistant.Reply{Text: promptText}, generateReply(t, text, ticket.Categories), "text=%q", text)
	}
}

func TestFollowUpAsksForWhatIsMissing(t *testing.T) {
	for text, expected := range map[string]string{
		"the tap is dripping":                    locationQuestion,
		"room 204":                               problemQuestion,
		"the tap in the kitchen is dripping":     "",
		"leak in the ceiling\nroom 204":          waterHazardQuestion,
		"leak in the ceiling\nroom 204\nno":      "",
		"the tap is dripping\nthe staff kitchen": "",
	} {
		assert.Equal(t, expected, generateDraft(t, text).FollowUp, "text=%q", text)
	}
}

func FuzzGenerateDraft(f *testing.F) {
	for _, seed := range []string{
		"Hi team, water leaking from ceiling in rooms 12, 14 and 16 (Block C)\nyes",
		"BLDG. 4 RM #12A - A/C NOT WORKING. URGENT",
		"this is Dave from accounts lamp out at the corner of 5th and Main\nsorry no 23 Mill Close",
		"tap drips\nHartley",
		"Noticed that wify works in the lobby (by the desk) but not in room 4 of Oak House.Thanks,\nSam",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if !textinput.IsStorable(text) || utf8.RuneCountInString(text) > assistant.MaxTextLength {
			return
		}
		draft := generateReply(t, text, ticket.Categories).Draft
		if draft == nil {
			return
		}

		fieldErrors := apperror.FieldErrors{}
		ticket.TitleRule.CleanText(draft.Title, fieldErrors)
		assert.Empty(t, fieldErrors)
		assert.LessOrEqual(t, utf8.RuneCountInString(draft.Location), ticket.LocationRule.MaxLength)
		assert.NotContains(t, draft.Title+draft.Location, "\n")
		generator, err := getGenerator()
		require.NoError(t, err)
		textWords := joinWords(parseReport(text, generator.vocabulary).tokens)
		for part := range strings.SplitSeq(draft.Location, ", ") {
			assert.Contains(t, textWords, joinWords(splitTokens(part)))
		}
	})
}

func joinWords(tokens []token) string {
	words := make([]string, len(tokens))
	for index, current := range tokens {
		words[index] = foldCase(current.text)
	}
	return strings.Join(words, " ")
}

func foldCase(text string) string {
	return strings.ToLower(strings.ToUpper(text))
}

func BenchmarkGenerateDraft(b *testing.B) {
	const sentence = "Hi, the tap in the second floor kitchen of Parker Hall keeps dripping. "
	generateDraft(b, sentence) // Loads the vocabulary before any timing.
	for name, text := range map[string]string{
		"sentence":             sentence,
		"2000 character prose": strings.Repeat(sentence, 28),
		"2000 character code":  strings.Repeat("1-", 1000),
		"2000 character list":  strings.Repeat("1,", 1000),
		"250 places":           strings.Repeat("in lab. ", 250),
		"1000 lines":           strings.Repeat("x\n", 1000),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				generateDraft(b, text)
			}
		})
	}
}
