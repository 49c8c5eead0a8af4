package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"snagline/dev/harness"
	"snagline/internal/database"
)

// verifier compares the system's final state with what the clients were told.
type verifier struct {
	system            *system
	tickets           []acknowledgedTicket
	db                *gorm.DB
	pushCount         int
	repeatedPushCount int
}

func (v *verifier) runChecks(ctx context.Context) (err error) {
	if v.db, err = database.Open(ctx, v.system.cluster.formatURL()); err != nil {
		return err
	}
	checks := []struct {
		name string
		run  func(context.Context) error
	}{
		{"The replicas recover without a restart", v.system.waitUntilReady},
		{"Every acknowledged write exists exactly once", v.checkWrites},
		{"Ticket numbers have no gaps", v.checkNumbers},
		{"Every attachment has its bytes", v.checkAttachments},
		{"Every event has exactly one notification", v.checkNotifications},
		{"Every notification's push is sent", v.checkPushes},
		{"No response has status 500", v.checkLogs},
	}
	harness.PrintTableHeader("Checks", "Check", "Passed")
	for _, check := range checks {
		checkErr := check.run(ctx)
		harness.PrintTableRow(check.name, harness.FormatVerdict(checkErr == nil))
		if checkErr != nil {
			err = errors.Join(err, fmt.Errorf("check %q failed: %w", check.name, checkErr))
		}
	}
	return errors.Join(err, database.Close(v.db))
}

// checkLogs finds an outage that the server reported as its own defect instead of with status 503.
func (v *verifier) checkLogs(context.Context) error {
	for _, replica := range v.system.replicas {
		output, err := replica.ReadLog()
		if err != nil {
			return err
		}
		for line := range bytes.Lines(output) {
			if bytes.Contains(line, []byte(`"status":500`)) {
				return fmt.Errorf("log line=%s", line)
			}
		}
	}
	return nil
}
