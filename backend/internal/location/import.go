package location

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/database"
)

// maxLocationCount bounds the list that every phone downloads and stores.
const maxLocationCount = 2000

var errLocationLimit = apperror.NewInvalid(textField, "You can have up to 2,000 locations. Add fewer, or delete some first.")

// ImportResult counts the rows of an import.
type ImportResult struct {
	AddedCount int
	// DuplicateCount is the number of rows that match an earlier row or a stored location.
	DuplicateCount int
}

// ImportLocations adds the locations in text, which is typed or copied from a spreadsheet. If it returns an
// error, it has added none.
func (s *Service) ImportLocations(ctx context.Context, actor account.Actor, text string) (ImportResult, error) {
	if err := actor.RequireSupervisor(); err != nil {
		return ImportResult{}, err
	}
	names, err := parseNames(text)
	if err != nil {
		return ImportResult{}, err
	}
	locations := buildDistinctLocations(actor.OrgID, names)
	if len(locations) > maxLocationCount {
		return ImportResult{}, errLocationLimit
	}
	addedCount, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (int, error) {
		return insertLocations(tx, actor.OrgID, locations)
	})
	if err != nil {
		return ImportResult{}, fmt.Errorf("import locations orgID=%s: %w", actor.OrgID, err)
	}
	return ImportResult{AddedCount: addedCount, DuplicateCount: len(names) - addedCount}, nil
}

func buildDistinctLocations(orgID uuid.UUID, names []string) []Location {
	var locations []Location
	seenKeys := map[string]bool{}
	for _, name := range names {
		matchKey := BuildMatchKey(name)
		if seenKeys[matchKey] {
			continue
		}
		seenKeys[matchKey] = true
		locations = append(locations, Location{
			ID: uuid.New(), OrgID: orgID, Name: name, MatchKey: matchKey, SortKey: buildSortKey(name),
		})
	}
	return locations
}

// insertLocations locks the organisation, so that concurrent imports cannot exceed the limit together.
func insertLocations(tx *gorm.DB, orgID uuid.UUID, locations []Location) (addedCount int, err error) {
	if _, err := account.LockOrganisation(tx, orgID); err != nil {
		return 0, err
	}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&locations)
	if insertion.Error != nil {
		return 0, insertion.Error
	}
	var totalCount int64
	if err := tx.Model(&Location{}).Where("org_id = ?", orgID).Count(&totalCount).Error; err != nil {
		return 0, err
	}
	if totalCount > maxLocationCount {
		return 0, errLocationLimit
	}
	return int(insertion.RowsAffected), nil
}
