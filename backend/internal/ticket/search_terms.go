package ticket

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/database"
	"snagline/internal/textinput"
)

// trigramPattern matches the terms of three or more characters from which pg_trgm extracts a
// trigram. It pads a run of letters and digits where the term shows that the run starts or ends.
var trigramPattern = regexp.MustCompile(`[\pL\p{Nd}]{2}.|.[\pL\p{Nd}]{2}|.[^\pL\p{Nd}][\pL\p{Nd}]`)

// searchTerm is one folded word of a query.
type searchTerm struct {
	text string
	// ticketNumber is 142 for the text "#142", and 0 for any other form.
	ticketNumber int
}

// buildSearchSuffix returns the part of search_text that follows the number. The separators are
// white space, so no term can match across two fields.
func buildSearchSuffix(ticket *Ticket) string {
	return textinput.FoldText(" " + ticket.Title + " " + ticket.Location + " " + ticket.Description)
}

func parseSearchTerms(query string) []searchTerm {
	words := strings.Fields(textinput.FoldText(textinput.TrimSpace(query)))
	slices.Sort(words)
	var terms []searchTerm
	for _, word := range slices.Compact(words) {
		terms = append(terms, searchTerm{text: word, ticketNumber: parseTicketNumber(word)})
	}
	return terms
}

func parseTicketNumber(word string) int {
	// 31 bits are the positive range of the integer column.
	number, err := strconv.ParseUint(strings.TrimPrefix(word, "#"), 10, 31)
	if err != nil || word != "#"+strconv.FormatUint(number, 10) {
		return 0
	}
	return int(number)
}

// hasTrigram reports whether the search index can narrow the term. Any other term would read the
// whole index.
func (t searchTerm) hasTrigram() bool {
	return trigramPattern.MatchString(t.text)
}

// buildScanCondition returns a condition that the planner cannot answer from the search index.
func (t searchTerm) buildScanCondition() clause.Expr {
	return t.includeNumber(gorm.Expr("strpos(tickets.search_text, ?) > 0", t.text))
}

// buildIndexCondition returns the equivalent condition that the search index supports.
func (t searchTerm) buildIndexCondition() clause.Expr {
	pattern := database.BuildContainsPattern(t.text)
	return t.includeNumber(gorm.Expr("tickets.search_text LIKE ?", pattern))
}

func (t searchTerm) includeNumber(textCondition clause.Expr) clause.Expr {
	if t.ticketNumber == 0 {
		return textCondition
	}
	return gorm.Expr("(tickets.number = ? OR ?)", t.ticketNumber, textCondition)
}
