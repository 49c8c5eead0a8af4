package database_test

import (
	"context"
	"fmt"
	"io"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"snagline/internal/database"
)

func TestIsTransientSeparatesOutagesFromStatementErrors(t *testing.T) {
	cases := []struct {
		name     string
		err      error
		expected bool
	}{
		{"shutdown", &pgconn.PgError{Code: "57P01"}, true},
		{"deadlock", &pgconn.PgError{Code: "40P01"}, true},
		{"full disk", &pgconn.PgError{Code: "53100"}, true},
		{"closed connection", io.ErrUnexpectedEOF, true},
		{"network error", &net.OpError{Op: "read", Err: net.ErrClosed}, true},
		{"timeout", context.DeadlineExceeded, true},
		{"unique violation", &pgconn.PgError{Code: "23505"}, false},
		{"syntax error", &pgconn.PgError{Code: "42601"}, false},
		{"missing row", gorm.ErrRecordNotFound, false},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, database.IsTransient(fmt.Errorf("query: %w", testCase.err)), testCase.name)
	}
}
