package harness

import (
	"fmt"
	"strings"
)

// PrintTableHeader starts a Markdown table under a heading on standard output.
func PrintTableHeader(title string, columns ...string) {
	fmt.Printf("\n## %s\n\n", title)
	PrintTableRow(columns...)
	fmt.Println(strings.Repeat("| --- ", len(columns)) + "|")
}

// PrintTableRow adds a row to the current table.
func PrintTableRow(cells ...string) {
	fmt.Println("| " + strings.Join(cells, " | ") + " |")
}

// FormatVerdict returns the cell that says whether a target or a check is met.
func FormatVerdict(isMet bool) string {
	if isMet {
		return "yes"
	}
	return "**no**"
}
