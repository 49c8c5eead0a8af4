package sampledata

import (
	"context"
	"strings"
)

// addLocations lists the location of every sample ticket.
func (s *seeder) addLocations(ctx context.Context) error {
	var names []string
	for _, sample := range s.organisation.tickets {
		names = append(names, sample.Location)
	}
	creator := s.actorsByLogin[s.organisation.Members[0].Login]
	_, err := s.services.Locations.ImportLocations(ctx, creator, strings.Join(names, "\n"))
	return err
}
