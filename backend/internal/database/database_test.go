package database_test

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/internal/database"
	"snagline/internal/database/databasetest"
)

func TestOpenTakesPoolSizeFromURL(t *testing.T) {
	t.Parallel()
	databaseURL := regexp.MustCompile(`pool_max_conns=\d+`).ReplaceAllString(databasetest.CreateEmpty(t), "pool_max_conns=3")

	pool, err := databasetest.Connect(t, databaseURL).DB()

	require.NoError(t, err)
	assert.Equal(t, 3, pool.Stats().MaxOpenConnections)
}

func TestOpenRejectsInvalidPoolSize(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)

	_, err := database.Open(t.Context(), strings.Replace(databaseURL, "pool_max_conns=", "pool_max_conns=-", 1))

	assert.ErrorContains(t, err, "must be an integer of at least 2")
}

func TestTimesAreScannedInUTC(t *testing.T) {
	t.Parallel()
	var now time.Time

	require.NoError(t, databasetest.Open(t).Raw("SELECT now()").Scan(&now).Error)

	assert.Same(t, time.UTC, now.Location())
}

func TestStatementsUseGenericPlanFromFirstExecution(t *testing.T) {
	t.Parallel()
	const query = "SELECT custom_plans FROM pg_prepared_statements WHERE statement LIKE ?"
	var customPlanCounts []int

	require.NoError(t, databasetest.Open(t).Raw(query, "SELECT custom_plans%").Scan(&customPlanCounts).Error)

	assert.Equal(t, []int{0}, customPlanCounts)
}

func TestLimitIsLiteral(t *testing.T) {
	t.Parallel()
	dryRun := databasetest.Open(t).Session(&gorm.Session{DryRun: true})

	statement := dryRun.Table("tickets").Limit(26).Find(&[]map[string]any{}).Statement

	assert.Equal(t, `SELECT * FROM "tickets" LIMIT 26`, statement.SQL.String())
}
