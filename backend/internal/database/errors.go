package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const uniqueViolationCode = "23505"

// transientCodePrefixes lists the SQLSTATE classes and codes for which a retry can succeed.
var transientCodePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, during a failover
	"40",    // deadlock or serialization failure
	"53",    // insufficient resources
	"55P03", // lock not available
	"57",    // shutdown or cancelled statement
	"58",    // I/O error
}

var connectionErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF,
}

// IsUniqueViolation reports whether err is a violation of the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraintName
}

// IsTransient reports whether err comes from an outage, a timeout or lock contention rather than
// from the statement itself.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(pgError.Code, prefix)
		})
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool {
		return errors.Is(err, target)
	})
}
