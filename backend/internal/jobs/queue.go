// Package jobs enqueues and runs background jobs, which River stores in PostgreSQL.
package jobs

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// PushQueue has its own workers, so that a slow push provider cannot delay river.QueueDefault.
const PushQueue = "push"

// Queue inserts jobs. A Runner on any replica executes them.
type Queue struct {
	client *river.Client[*sql.Tx]
}

// NewQueue returns a Queue that stores jobs in db.
func NewQueue(db *gorm.DB) (*Queue, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	client, err := river.NewClient(riverdatabasesql.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create River insert client: %w", err)
	}
	return &Queue{client: client}, nil
}

// Enqueue inserts jobs in one statement. If db is a transaction, they commit or roll back with it.
func (q *Queue) Enqueue(ctx context.Context, db *gorm.DB, jobs ...river.InsertManyParams) error {
	if len(jobs) == 0 {
		return nil
	}
	var err error
	if tx, ok := db.Statement.ConnPool.(*sql.Tx); ok {
		_, err = q.client.InsertManyFastTx(ctx, tx, jobs)
	} else {
		_, err = q.client.InsertManyFast(ctx, jobs)
	}
	if err != nil {
		return fmt.Errorf("enqueue jobs count=%d firstKind=%s: %w", len(jobs), jobs[0].Args.Kind(), err)
	}
	return nil
}
