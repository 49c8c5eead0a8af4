// Package export writes a filtered ticket list as CSV for spreadsheets.
package export

import (
	"bufio"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"math"
	"time"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/ticket"
	"snagline/internal/timezone"
)

const (
	batchSize        = 1000
	writeBufferBytes = 32 << 10
	// Without byteOrderMark, Excel decodes the file in the system's legacy code page.
	byteOrderMark = "\uFEFF"
)

// Service prepares exports.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Export is an authorised and valid request for a CSV file.
type Export struct {
	db     *gorm.DB
	actor  account.Actor
	filter ticket.Filter
	// now is in the time zone of the file's times.
	now time.Time
}

// PrepareExport checks the request and reads no tickets.
func (s *Service) PrepareExport(actor account.Actor, filter ticket.Filter, zoneName string) (Export, error) {
	if err := actor.RequireSupervisor(); err != nil {
		return Export{}, err
	}
	if err := filter.Validate(actor); err != nil {
		return Export{}, err
	}
	zone, err := timezone.Load(zoneName)
	if err != nil {
		return Export{}, err
	}
	return Export{db: s.db, actor: actor, filter: filter, now: s.now().In(zone)}, nil
}

// WriteCSV writes the matching tickets, newest first. It holds one batch in memory, and no database
// connection while output blocks. Nothing reaches output before the first batch has loaded.
func (e Export) WriteCSV(ctx context.Context, output io.Writer) error {
	buffer := bufio.NewWriterSize(output, writeBufferBytes)
	if _, err := buffer.WriteString(byteOrderMark); err != nil {
		return fmt.Errorf("write byte order mark: %w", err)
	}
	// csv.NewWriter uses buffer itself, so flushing buffer flushes writer.
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	if err := writer.Write(headerCells); err != nil {
		return fmt.Errorf("write export header: %w", err)
	}
	for beforeNumber := math.MaxInt32; ; {
		rows, err := e.loadBatch(ctx, beforeNumber)
		if err != nil {
			return fmt.Errorf("load export batch beforeNumber=%d: %w", beforeNumber, err)
		}
		for _, row := range rows {
			if err := writer.Write(row.formatCells(e.now.Location())); err != nil {
				return fmt.Errorf("write export row number=%d: %w", row.Number, err)
			}
		}
		if len(rows) < batchSize {
			return buffer.Flush()
		}
		beforeNumber = rows[len(rows)-1].Number
	}
}

// loadBatch pages by number, which never changes. In the list's order, a ticket that is updated
// during the export would be skipped.
func (e Export) loadBatch(ctx context.Context, beforeNumber int) ([]ticketRow, error) {
	rows := make([]ticketRow, 0, batchSize)
	err := e.db.WithContext(ctx).Table("tickets").Select(rowColumns).
		Joins("JOIN users AS reporter ON reporter.id = tickets.reporter_id").
		Joins("LEFT JOIN users AS assignee ON assignee.id = tickets.assignee_id").
		Scopes(ticket.FilterMatching(e.actor, e.filter, e.now)).Where("number < ?", beforeNumber).
		Order("number DESC").Limit(batchSize).Find(&rows).Error
	return rows, err
}
