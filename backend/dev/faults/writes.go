package main

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"snagline/api"
	"snagline/dev/harness"
)

func (v *verifier) checkWrites(ctx context.Context) error {
	for _, expected := range v.tickets {
		request := harness.NewGetRequest(expected.reporterToken, "/tickets/"+expected.id.String())
		actual, err := harness.FetchJSON[api.Ticket](ctx, v.system.pickReplica(), request)
		if err != nil {
			return err
		}
		if err := compareTicket(expected, actual); err != nil {
			return fmt.Errorf("ticket id=%s: %w", expected.id, err)
		}
	}
	return v.checkCount(ctx, "tickets", len(v.tickets), "SELECT FROM tickets")
}

func compareTicket(expected acknowledgedTicket, actual api.Ticket) error {
	if actual.Number != expected.number {
		return fmt.Errorf("number expected=%d actual=%d", expected.number, actual.Number)
	}
	var actualEventIDs []uuid.UUID
	for _, event := range actual.Events {
		actualEventIDs = append(actualEventIDs, event.ID)
	}
	if !slices.Equal(actualEventIDs, expected.eventIDs) {
		return fmt.Errorf("events expected=%v actual=%v", expected.eventIDs, actualEventIDs)
	}
	hasSameFile := func(a, b api.Attachment) bool { return a.ID == b.ID && a.StorageKey == b.StorageKey }
	if !slices.EqualFunc(actual.Attachments, expected.attachments, hasSameFile) {
		return fmt.Errorf("attachments expected=%v actual=%v", expected.attachments, actual.Attachments)
	}
	return nil
}

func (v *verifier) checkNumbers(ctx context.Context) error {
	return v.checkCount(ctx, "organisations with a gap", 0, `
		SELECT FROM tickets JOIN ticket_counters USING (org_id) GROUP BY org_id, last_number
		HAVING min(number) <> 1 OR max(number) <> count(DISTINCT number) OR max(number) <> last_number`)
}

func (v *verifier) checkNotifications(ctx context.Context) error {
	return v.checkCount(ctx, "events without exactly one notification", 0, `
		SELECT FROM ticket_events LEFT JOIN notifications ON event_id = ticket_events.id
		GROUP BY ticket_events.id HAVING count(notifications.id) <> 1`)
}

// checkCount fails unless query returns expectedCount rows.
func (v *verifier) checkCount(ctx context.Context, subject string, expectedCount int, query string) error {
	var actualCount int
	if err := v.db.WithContext(ctx).Raw("SELECT count(*) FROM (" + query + ") AS rows").Scan(&actualCount).Error; err != nil {
		return fmt.Errorf("count %s: %w", subject, err)
	}
	if actualCount != expectedCount {
		return fmt.Errorf("%s expected=%d actual=%d", subject, expectedCount, actualCount)
	}
	return nil
}
