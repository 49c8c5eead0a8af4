package httpapi_test

import (
	"bytes"
	"database/sql/driver"
	"io"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/api"
	"snagline/internal/ticket"
)

// largeExportTicketCount spans three batches.
const largeExportTicketCount = 2001

// observedBuffer calls onWrite before each write, which is where a slow reader blocks.
type observedBuffer struct {
	content bytes.Buffer
	onWrite func()
}

func (b *observedBuffer) Write(chunk []byte) (int, error) {
	b.onWrite()
	return b.content.Write(chunk)
}

func startLargeExportFixture(t *testing.T) (f ticketFixture, oldestTicket api.Ticket) {
	t.Helper()
	f = startTicketFixture(t)
	oldestTicket = reportTicket(f.reporter)
	f.insertFillerTickets(t, largeExportTicketCount-1)
	return f, oldestTicket
}

func (f ticketFixture) writeExport(t *testing.T, onWrite func()) []byte {
	t.Helper()
	actor, err := f.Services.Accounts.Authenticate(t.Context(), f.supervisor.Token)
	require.NoError(t, err)
	export, err := f.Services.Exports.Prepare(actor, ticket.Filter{Scope: ticket.ScopeAll}, "")
	require.NoError(t, err)
	output := &observedBuffer{onWrite: onWrite}
	require.NoError(t, export.WriteCSV(t.Context(), output))
	return output.content.Bytes()
}

func (f ticketFixture) failTicketQueriesAfter(t *testing.T, successCount int32) {
	t.Helper()
	var queryCount atomic.Int32
	require.NoError(t, f.DB.Callback().Query().Before("gorm:query").Register("inject_fault", func(db *gorm.DB) {
		if db.Statement.Table == "tickets" && queryCount.Add(1) > successCount {
			db.Error = driver.ErrBadConn
		}
	}))
}

func TestExportHasEachTicketOnceDespiteAConcurrentUpdate(t *testing.T) {
	t.Parallel()
	f, oldestTicket := startLargeExportFixture(t)

	body := f.writeExport(t, sync.OnceFunc(func() { addEvent(f.reporter, oldestTicket, buildComment("Any news?")) }))

	numbers := listExportedNumbers(t, parseExport(t, body))
	assert.Len(t, numbers, largeExportTicketCount)
	assert.IsDecreasing(t, numbers)
}

func TestExportHoldsNoDatabaseConnectionDuringAWrite(t *testing.T) {
	t.Parallel()
	f, _ := startLargeExportFixture(t)
	pool, err := f.DB.DB()
	require.NoError(t, err)
	var connectionCounts []int

	f.writeExport(t, func() { connectionCounts = append(connectionCounts, pool.Stats().InUse) })

	require.Greater(t, len(connectionCounts), 1)
	assert.Zero(t, slices.Max(connectionCounts))
}

func TestExportReportsAFailureOfItsFirstBatch(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	f.failTicketQueriesAfter(t, 0)

	f.supervisor.Get(exportPath).RequireError(http.StatusServiceUnavailable)
}

func TestExportAbortsTheTransferOnALaterFailure(t *testing.T) {
	t.Parallel()
	for _, encoding := range []string{"gzip", "identity"} {
		t.Run(encoding, func(t *testing.T) {
			f, _ := startLargeExportFixture(t)
			f.failTicketQueriesAfter(t, 2)
			request := f.supervisor.NewRequest(http.MethodGet, exportPath, nil)
			request.Header.Set("Accept-Encoding", encoding)
			response, err := http.DefaultClient.Do(request)
			require.NoError(t, err)
			defer response.Body.Close()

			_, err = io.ReadAll(response.Body)

			assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
		})
	}
}
