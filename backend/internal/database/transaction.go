package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The row locks in use. FOR UPDATE is absent because it blocks foreign key checks, which deadlocks
// with ticket writes.
var (
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	ForShare       = clause.Locking{Strength: clause.LockingStrengthShare}
)

// RunTransaction is gorm.DB.Transaction for a function that returns a value.
func RunTransaction[T any](ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}
