package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

var titleRule = textinput.Rule{Field: "title", Label: "Title", MinLength: 3, MaxLength: 5}

func TestCleanTextTrimsAndCountsCodePoints(t *testing.T) {
	for input, expected := range map[string]string{" abc\n": "abc", "\uFEFF\u00a0a b\u3000": "a b", " 🔧🔧🔧🔧🔧 ": "🔧🔧🔧🔧🔧"} {
		fieldErrors := apperror.FieldErrors{}

		assert.Equal(t, expected, titleRule.CleanText(input, fieldErrors))
		assert.Empty(t, fieldErrors)
	}
}

func TestCleanTextReportsViolation(t *testing.T) {
	expectedMessageByInput := map[string]string{
		"  ":      "Title is required",
		" ab ":    "Title needs at least 3 characters",
		"abcdef":  "Title can have at most 5 characters",
		"ab\x00c": "Title contains a character that can’t be saved",
		"ab\xffc": "Title contains a character that can’t be saved",
	}
	for input, expectedMessage := range expectedMessageByInput {
		fieldErrors := apperror.FieldErrors{}

		titleRule.CleanText(input, fieldErrors)

		assert.Equal(t, apperror.FieldErrors{"title": expectedMessage}, fieldErrors)
	}
}

func TestFoldTextRemovesCaseAndAccents(t *testing.T) {
	expectedByInput := map[string]string{
		"CAFÉ": "cafe", "Cafe\u0301": "cafe", "Straße": "strasse", "ŁÓDŹ": "lodz", "İzmir": "izmir", "Men’s": "men's", "Ｂ１２": "b12",
	}
	for input, expected := range expectedByInput {
		assert.Equal(t, expected, textinput.FoldText(input))
	}
}

func TestFoldTextKeepsVowelSigns(t *testing.T) {
	assert.Equal(t, "पुल", textinput.FoldText("पुल"))
}
