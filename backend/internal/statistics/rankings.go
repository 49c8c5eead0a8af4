package statistics

import (
	"cmp"
	"maps"
	"slices"

	"snagline/internal/location"
	"snagline/internal/ticket"
)

const rankingLength = 5

// CategoryCount is the number of tickets reported in a category during the period.
type CategoryCount struct {
	Category    ticket.Category
	TicketCount int
}

// LocationCount is the number of tickets reported at a location during the period.
type LocationCount struct {
	Location    string
	TicketCount int
}

func (q periodQuery) loadTopCategories() ([]CategoryCount, error) {
	var counts []CategoryCount
	err := q.selectReported().Select("category, count(*) AS ticket_count").Group("category").
		Order("ticket_count DESC, category").Limit(rankingLength).Find(&counts).Error
	return counts, err
}

// loadTopLocations names each location as the organisation lists it, or by its most used spelling.
func (q periodQuery) loadTopLocations() ([]LocationCount, error) {
	var spellings []LocationCount
	err := q.selectReported().Select("location, count(*) AS ticket_count").Group("location").
		Order(`ticket_count DESC, location COLLATE "C"`).Find(&spellings).Error
	if err != nil {
		return nil, err
	}
	countsByKey := mergeSpellings(spellings)
	topKeys := slices.SortedFunc(maps.Keys(countsByKey), func(left, right string) int {
		return cmp.Or(countsByKey[right].TicketCount-countsByKey[left].TicketCount, cmp.Compare(left, right))
	})
	topKeys = topKeys[:min(len(topKeys), rankingLength)]

	listedNames, err := location.FindNames(q.db, q.actor.OrgID, topKeys)
	if err != nil {
		return nil, err
	}
	counts := make([]LocationCount, len(topKeys))
	for index, key := range topKeys {
		counts[index] = countsByKey[key]
		counts[index].Location = cmp.Or(listedNames[key], counts[index].Location)
	}
	return counts, nil
}

// mergeSpellings sums the counts by match key, and keeps the first spelling of each.
func mergeSpellings(spellings []LocationCount) map[string]LocationCount {
	countsByKey := make(map[string]LocationCount, len(spellings))
	for _, spelling := range spellings {
		key := location.BuildMatchKey(spelling.Location)
		merged := countsByKey[key]
		countsByKey[key] = LocationCount{
			Location:    cmp.Or(merged.Location, spelling.Location),
			TicketCount: merged.TicketCount + spelling.TicketCount,
		}
	}
	return countsByKey
}
