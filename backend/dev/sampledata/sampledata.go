// Package sampledata fills a development database with an invented organisation. It goes through
// the real services with a simulated clock, so the data obeys every rule.
package sampledata

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"time"

	"go.yaml.in/yaml/v3"

	"snagline/internal/account"
	"snagline/internal/ticket"
)

// Password is the password of every sample member.
const Password = "snagline-dev"

//go:embed data
var dataFiles embed.FS

// Organisation is the content of the data directory. Its first member creates it.
type Organisation struct {
	Name            string
	EmergencyNumber string `yaml:"emergencyNumber"`
	Members         []Member
	tickets         []sampleTicket
	photos          map[string]scene
}

// Member is a sample user. Tickets refer to members by Login.
type Member struct {
	Login string
	Name  string
	Role  account.Role
}

// GetEmail returns the address with which the member signs in.
func (m Member) GetEmail() string {
	return m.Login + "@example.com"
}

type sampleTicket struct {
	Title       string
	Description string
	Location    string
	Category    ticket.Category
	Priority    ticket.Priority
	Source      *ticket.Source
	Reporter    string
	// Age is the time between the ticket's creation and the seeding.
	Age     time.Duration
	Photos  []string
	History []sampleEvent
}

// sampleEvent is a comment unless it has Assign, Status or Priority.
type sampleEvent struct {
	// After is the time since the previous event.
	After    time.Duration
	By       string
	Assign   string
	Status   ticket.Status
	Priority ticket.Priority
	Text     string
}

// Load reads the embedded data files.
func Load() (Organisation, error) {
	var organisation Organisation
	if err := decodeFile("data/organisation.yaml", &organisation); err != nil {
		return Organisation{}, err
	}
	if err := decodeFile("data/photos.yaml", &organisation.photos); err != nil {
		return Organisation{}, err
	}
	paths, err := fs.Glob(dataFiles, "data/tickets/*.yaml")
	if err != nil {
		return Organisation{}, fmt.Errorf("list ticket files: %w", err)
	}
	for _, path := range paths {
		var tickets []sampleTicket
		if err := decodeFile(path, &tickets); err != nil {
			return Organisation{}, err
		}
		organisation.tickets = append(organisation.tickets, tickets...)
	}
	return organisation, nil
}

func decodeFile(path string, target any) error {
	content, err := dataFiles.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}
