// Package timezone resolves the time zone names that phones send.
package timezone

import (
	"time"
	// A host may have no zoneinfo, or lack the legacy names that Android reports (Asia/Calcutta).
	_ "time/tzdata"

	"snagline/internal/apperror"
)

// Load returns the zone with the IANA name, or UTC if name is empty.
func Load(name string) (*time.Location, error) {
	zone, err := time.LoadLocation(name)
	if err != nil || zone == time.Local {
		return nil, apperror.NewInvalid("timeZone", "This time zone isn’t recognised. Check your phone’s date and time settings.")
	}
	return zone, nil
}
