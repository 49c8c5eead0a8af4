package ticket

import (
	"gorm.io/gorm"

	"snagline/internal/pagination"
)

const recentTicketLimit = 2000

// searchPage runs in two steps, because no single plan suits both common and rare terms. Common
// terms fill the page from the most recent tickets. Rare ones have few candidates in the index.
func (q listQuery) searchPage(filter Filter) ([]Summary, error) {
	terms := parseSearchTerms(filter.Query)
	filter.Query = ""

	summaries, err := q.searchCandidates(q.selectRecent(filter), terms)
	if err != nil || len(summaries) == pagination.FetchLimit {
		return summaries, err
	}
	var recentCount int64
	err = q.db.Table("(?) AS tickets", q.selectRecent(filter)).Count(&recentCount).Error
	if err != nil || recentCount < recentTicketLimit {
		return summaries, err
	}
	return q.searchCandidates(q.selectIndexed(filter, terms), terms)
}

func (q listQuery) selectRecent(filter Filter) *gorm.DB {
	return q.selectMatching(filter).Order(ListOrder).Limit(recentTicketLimit)
}

func (q listQuery) selectIndexed(filter Filter, terms []searchTerm) *gorm.DB {
	tickets := q.selectMatching(filter)
	for _, term := range terms {
		if term.hasTrigram() {
			tickets = tickets.Where(term.buildIndexCondition())
		}
	}
	// OFFSET 0 hides the page's order from the planner, which would otherwise scan in that order.
	return q.db.Raw("? OFFSET 0", tickets)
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
