// Package location owns an organisation's list of locations, which the app suggests and prints as
// QR labels.
package location

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
)

// Location is a row of the locations table.
type Location struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	Name     string
	MatchKey string
	SortKey  string
}

// Service reads and writes locations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListLocations returns the ID and name of every location of the actor's organisation, ordered by name.
func (s *Service) ListLocations(ctx context.Context, actor account.Actor) ([]Location, error) {
	var locations []Location
	err := s.db.WithContext(ctx).Select("id", "name").Where("org_id = ?", actor.OrgID).
		Order("sort_key, match_key").Find(&locations).Error
	if err != nil {
		return nil, fmt.Errorf("list locations orgID=%s: %w", actor.OrgID, err)
	}
	return locations, nil
}

// DeleteLocations deletes those of locationIDs that belong to the actor's organisation.
func (s *Service) DeleteLocations(ctx context.Context, actor account.Actor, locationIDs []uuid.UUID) error {
	if err := actor.RequireSupervisor(); err != nil {
		return err
	}
	if len(locationIDs) == 0 {
		return apperror.NewInvalid("locationIds", "Choose at least one location")
	}
	err := s.db.WithContext(ctx).Delete(&Location{}, "org_id = ? AND id IN ?", actor.OrgID, locationIDs).Error
	if err != nil {
		return fmt.Errorf("delete locations orgID=%s: %w", actor.OrgID, err)
	}
	return nil
}

// FindNames maps each of matchKeys that the organisation lists to its name.
func FindNames(db *gorm.DB, orgID uuid.UUID, matchKeys []string) (map[string]string, error) {
	var locations []Location
	if err := db.Find(&locations, "org_id = ? AND match_key IN ?", orgID, matchKeys).Error; err != nil {
		return nil, fmt.Errorf("find location names orgID=%s: %w", orgID, err)
	}
	namesByKey := make(map[string]string, len(locations))
	for _, location := range locations {
		namesByKey[location.MatchKey] = location.Name
	}
	return namesByKey, nil
}
