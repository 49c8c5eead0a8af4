package ticket

import (
	"gorm.io/gorm"

	"snagline/internal/pagination"
)

const recentTicketCount = 2000

// searchPage runs in two steps, because no single plan suits both common and rare terms. Common
// terms fill the page from the most recent tickets. Rare ones have few candidates in the index.
func (q listQuery) searchPage(filter Filter) ([]Summary, error) {
	terms := parseSearchTerms(filter.Query)
	filter.Query = ""

	recent := q.selectMatching(filter).Order(ListOrder).Limit(recentTicketCount)
	summaries, err := q.searchCandidates(recent, terms)
	if err != nil || len(summaries) == pagination.FetchLimit {
		return summaries, err
	}

	indexed := q.selectMatching(filter)
	for _, term := range terms {
		if term.hasTrigram() {
			indexed = indexed.Where(term.buildIndexCondition())
		}
	}
	// OFFSET 0 hides the page's order from the planner, which would otherwise scan in that order.
	return q.searchCandidates(q.db.Raw("? OFFSET 0", indexed), terms)
}

func (q listQuery) searchCandidates(candidates *gorm.DB, terms []searchTerm) ([]Summary, error) {
	return q.fetchPage(q.db.Table("(?) AS tickets", candidates).Scopes(containing(terms)))
}

// containing is the GORM scope of the tickets that contain every term.
func containing(terms []searchTerm) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for _, term := range terms {
			db = db.Where(term.buildScanCondition())
		}
		return db
	}
}
