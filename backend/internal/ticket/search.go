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

	summaries, err := q.fetchPage(q.selectRecent(filter).Scopes(filterByTerms(terms)))
	if err != nil || len(summaries) == pagination.FetchLimit {
		return summaries, err
	}
	var recentCount int64
	err = q.selectRecent(filter).Count(&recentCount).Error
	if err != nil || recentCount < recentTicketLimit {
		return summaries, err
	}
	return q.fetchPage(q.applyFilter(q.selectIndexed(terms), filter).Scopes(filterByTerms(terms)))
}

func (q listQuery) selectRecent(filter Filter) *gorm.DB {
	return q.db.Table("(?) AS tickets", q.selectMatching(filter).Order(listOrder).Limit(recentTicketLimit))
}

// selectIndexed returns the organisation's candidates, to which the caller must apply the filter.
func (q listQuery) selectIndexed(terms []searchTerm) *gorm.DB {
	tickets := q.db.Table("tickets").Where("tickets.org_id = ?", q.actor.OrgID)
	for _, term := range terms {
		if term.hasTrigram() {
			tickets = tickets.Where(term.buildIndexCondition())
		}
	}
	// OFFSET 0 hides the filter and the order from the planner, which would prefer their indexes.
	return q.db.Table("(? OFFSET 0) AS tickets", tickets)
}

// filterByTerms is the GORM scope of the tickets that contain every term.
func filterByTerms(terms []searchTerm) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for _, term := range terms {
			db = db.Where(term.buildScanCondition())
		}
		return db
	}
}
