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

func startLargeExportFixture(t *testing.T) (fixture organisationFixture, oldestTicket api.Ticket) {
	t.Helper()
	fixture = startOrganisation(t)
	oldestTicket = reportTicket(fixture.reporter)
	fixture.insertFillerTickets(t, largeExportTicketCount-1)
	return fixture, oldestTicket
}

func (f organisationFixture) writeExport(t *testing.T, onWrite func()) []byte {
	t.Helper()
	actor, err := f.Services.Accounts.Authenticate(t.Context(), f.supervisor.Token)
	require.NoError(t, err)
	export, err := f.Services.Exports.PrepareExport(actor, ticket.Filter{Scope: ticket.ScopeAll}, "")
	require.NoError(t, err)
	output := &observedBuffer{onWrite: onWrite}
	require.NoError(t, export.WriteCSV(t.Context(), output))
	return output.content.Bytes()
}

func (f organisationFixture) failTicketQueriesAfter(t *testing.T, successCount int32) {
	t.Helper()
	var queryCount atomic.Int32
	require.NoError(t, f.DB.Callback().Query().Before("gorm:query").Register("inject_fault", func(db *gorm.DB) {
		if db.Statement.Table == "tickets" && queryCount.Add(1) > successCount {
			db.Error = driver.ErrBadConn
		}
	}))
}

func TestExportHasEachTicketOnceDespiteConcurrentUpdate(t *testing.T) {
	t.Parallel()
	fixture, oldestTicket := startLargeExportFixture(t)

	body := fixture.writeExport(t, sync.OnceFunc(func() { addEvent(fixture.reporter, oldestTicket, buildComment("Any news?")) }))

	numbers := listExportedNumbers(t, parseExport(t, body))
	assert.Len(t, numbers, largeExportTicketCount)
	assert.IsDecreasing(t, numbers)
}

func TestExportHoldsNoDatabaseConnectionDuringWrite(t *testing.T) {
	t.Parallel()
	fixture, _ := startLargeExportFixture(t)
	pool, err := fixture.DB.DB()
	require.NoError(t, err)
	var connectionCounts []int

	fixture.writeExport(t, func() { connectionCounts = append(connectionCounts, pool.Stats().InUse) })

	require.Greater(t, len(connectionCounts), 1)
	assert.Zero(t, slices.Max(connectionCounts))
}

func TestExportReportsFailureOfItsFirstBatch(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	fixture.failTicketQueriesAfter(t, 0)

	fixture.supervisor.Get(exportPath).RequireError(http.StatusServiceUnavailable)
}

func TestExportAbortsTransferOnLaterFailure(t *testing.T) {
	t.Parallel()
	for _, encoding := range []string{"gzip", "identity"} {
		t.Run(encoding, func(t *testing.T) {
			fixture, _ := startLargeExportFixture(t)
			fixture.failTicketQueriesAfter(t, 2)
			request := fixture.supervisor.NewRequest(http.MethodGet, exportPath, nil)
			request.Header.Set("Accept-Encoding", encoding)
			response, err := http.DefaultClient.Do(request)
			require.NoError(t, err)
			defer response.Body.Close()

			_, err = io.ReadAll(response.Body)

			assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
		})
	}
}
