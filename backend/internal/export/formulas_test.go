package export

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeFormulasPrefixesEveryPossibleCellStart(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1":         "'=1+1",
		"+44 20":       "'+44 20",
		"-1 car park":  "'-1 car park",
		"@SUM(A1)":     "'@SUM(A1)",
		"＝1+1":         "'＝1+1",
		"\u200B =1":    "\u200B '=1",
		"Leak;=1+1":    "Leak;'=1+1",
		`Leak; "=1+1"`: `Leak; "'=1+1"`,
		"Leak\t=1":     "Leak\t'=1",
		"Leak\n\n=1":   "Leak\n\n'=1",
	} {
		assert.Equal(t, expected, escapeFormulas(text))
	}
}

func TestEscapeFormulasKeepsOrdinaryText(t *testing.T) {
	for _, text := range []string{"", "Level -1", "a = b + c", "sam@example.com", `Café "Süd"; room 2`} {
		assert.Equal(t, text, escapeFormulas(text))
	}
}
