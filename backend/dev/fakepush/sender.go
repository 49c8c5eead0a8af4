// Package fakepush provides a push sender that records messages in memory, for development and
// tests.
package fakepush

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"snagline/internal/push"
)

// Record is one recorded push.
type Record struct {
	// ID increases with each push.
	ID      int
	Device  push.Device
	Message push.Message
}

// Sender implements push.Sender.
type Sender struct {
	mutex           sync.Mutex
	lastID          int
	recordsByUserID map[uuid.UUID][]Record
}

// NewSender returns a Sender without records.
func NewSender() *Sender {
	return &Sender{recordsByUserID: map[uuid.UUID][]Record{}}
}

// Send records the message.
func (s *Sender) Send(_ context.Context, device push.Device, message push.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.lastID++
	record := Record{ID: s.lastID, Device: device, Message: message}
	s.recordsByUserID[device.UserID] = append(s.recordsByUserID[device.UserID], record)
	return nil
}

// ListRecords returns the pushes that were sent to the user's devices, oldest first.
func (s *Sender) ListRecords(userID uuid.UUID) []Record {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.recordsByUserID[userID])
}
