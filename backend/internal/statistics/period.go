package statistics

import (
	"slices"
	"time"

	"snagline/internal/apperror"
	"snagline/internal/timezone"
)

// DefaultDayCount is the length of the period when a request names none.
const DefaultDayCount = 7

var validDayCounts = []int{DefaultDayCount, 30, 90}

// listDayStarts returns the first instant of each day of the period, oldest first.
func listDayStarts(now time.Time, dayCount int, zoneName string) ([]time.Time, error) {
	if !slices.Contains(validDayCounts, dayCount) {
		return nil, apperror.NewInvalid("dayCount", "Choose 7, 30 or 90 days")
	}
	zone, err := timezone.Load(zoneName)
	if err != nil {
		return nil, err
	}
	year, month, today := now.In(zone).Date()
	dayStarts := make([]time.Time, dayCount)
	for index := range dayStarts {
		dayStarts[index] = getDayStart(year, month, today-dayCount+1+index, zone)
	}
	return dayStarts, nil
}

func getDayStart(year int, month time.Month, day int, zone *time.Location) time.Time {
	start := time.Date(year, month, day, 0, 0, 0, 0, zone)
	// Where daylight saving skips midnight (America/Santiago), time.Date returns 23:00 the day before.
	if start.Hour() == 23 {
		_, start = start.ZoneBounds()
	}
	return start
}
