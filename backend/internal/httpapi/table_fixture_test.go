package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"snagline/internal/server/servertest"
)

// dumpTables returns the text form of every row in the database, by table name.
func dumpTables(t *testing.T, server *servertest.Server) map[string][]string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT whole_row::text FROM "+table+" AS whole_row ORDER BY 1").Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

// findTablesContaining returns the tables in which any column contains text, ignoring case.
func findTablesContaining(t *testing.T, server *servertest.Server, text string) []string {
	t.Helper()
	var tables []string
	for table, rows := range dumpTables(t, server) {
		if strings.Contains(strings.ToLower(strings.Join(rows, "\n")), strings.ToLower(text)) {
			tables = append(tables, table)
		}
	}
	return tables
}
