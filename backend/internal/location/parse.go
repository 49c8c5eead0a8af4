package location

import (
	"fmt"
	"regexp"
	"strings"

	"snagline/internal/apperror"
	"snagline/internal/textinput"
	"snagline/internal/ticket"
)

const textField = "text"

// cellPattern matches a quoted or a plain cell, with its terminator. A comma between two digits
// is part of a number. encoding/csv does not fit: it rejects a typed `"Old" Library` or, with
// LazyQuotes, merges it with the following lines.
var cellPattern = regexp.MustCompile(`(?:"((?:[^"]|"")*)" *|((?:\d,\d|[^\t\n,;])*))[\t\n,;]`)

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

// parseNames returns one name for each row of text that is not blank, with its cells joined by
// commas. An error names the line on which the first invalid row starts.
func parseNames(text string) ([]string, error) {
	text = lineBreakReplacer.Replace(strings.TrimPrefix(text, "\uFEFF")) + "\n"
	var names, cells []string
	lineNumber, rowLineNumber := 1, 1
	for _, match := range cellPattern.FindAllStringSubmatch(text, -1) {
		source, quotedCell, plainCell := match[0], match[1], match[2]
		if cell := cleanCell(strings.ReplaceAll(quotedCell, `""`, `"`) + plainCell); cell != "" {
			cells = append(cells, cell)
		}
		lineNumber += strings.Count(source, "\n")
		if !strings.HasSuffix(source, "\n") {
			continue
		}
		if len(cells) > 0 {
			name := strings.Join(cells, ", ")
			if err := validateName(name, rowLineNumber); err != nil {
				return nil, err
			}
			names = append(names, name)
		}
		cells, rowLineNumber = nil, lineNumber
	}
	if len(names) == 0 {
		return nil, apperror.NewInvalid(textField, "Enter at least one location")
	}
	return names, nil
}

func cleanCell(cell string) string {
	return strings.Join(strings.Fields(strings.TrimFunc(cell, isSeparator)), " ")
}

func validateName(name string, lineNumber int) error {
	rule := textinput.Rule{Field: textField, Label: fmt.Sprintf("Line %d", lineNumber), MaxLength: ticket.LocationRule.MaxLength}
	fieldErrors := apperror.FieldErrors{}
	rule.CleanText(name, fieldErrors)
	return fieldErrors.Err()
}
