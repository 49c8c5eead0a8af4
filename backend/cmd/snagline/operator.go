package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"slices"
	"strings"
	"time"

	"snagline/internal/account"
	"snagline/internal/config"
	"snagline/internal/server"
	"snagline/internal/team"
)

// operatorCommand acts on the accounts that its operand matches, and returns the text to print.
type operatorCommand func(ctx context.Context, replica *server.Server, matches []account.Match) (string, error)

func runOperatorCommand(ctx context.Context, command operatorCommand, emailOrID string, environment map[string]string, output io.Writer) (err error) {
	settings, err := config.ParseDatabase(environment)
	if err != nil {
		return err
	}
	// This replica runs neither requests nor jobs, so it needs no media store, sender or generator.
	replica, err := server.New(ctx, server.Options{DatabaseURL: settings.URL, Logger: slog.Default(), Now: time.Now})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, replica.Close()) }()

	matches, err := replica.Services.Accounts.FindAccounts(ctx, emailOrID)
	if err != nil {
		return err
	}
	if len(matches) == 0 {
		return fmt.Errorf("no account matches %q", emailOrID)
	}
	message, err := command(ctx, replica, matches)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, message)
	return err
}

func createResetCode(ctx context.Context, replica *server.Server, matches []account.Match) (string, error) {
	// An address has at most one active account.
	index := slices.IndexFunc(matches, func(match account.Match) bool { return match.State == account.StateActive })
	if index < 0 {
		return "", fmt.Errorf("%s was removed from the organisation and cannot sign in", matches[0].Email)
	}
	issued, err := account.IssueResetCode(replica.DB.WithContext(ctx), matches[index].ID, nil, time.Now())
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("Reset code for %s: %s\nIt expires at %s.",
		matches[index].Email, issued.Code, issued.ExpiresAt.UTC().Format(time.RFC3339)), nil
}

func deleteUser(ctx context.Context, replica *server.Server, matches []account.Match) (string, error) {
	if len(matches) > 1 {
		return "", fmt.Errorf("%s has %d accounts. Run `snagline delete-user ID` with one of these IDs:\n%s",
			matches[0].Email, len(matches), formatMatches(matches))
	}
	match := matches[0]
	err := replica.Services.Deletions.DeleteUser(ctx, match.ID)
	if errors.Is(err, team.ErrLastSupervisor) {
		return "", fmt.Errorf("%s is the last supervisor of %q, which has other members: "+
			"run create-reset-code, sign in and make another member a supervisor first", match.Email, match.OrganisationName)
	}
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("Deleted %s from %q. A running server now removes their files.", match.Email, match.OrganisationName), nil
}

func formatMatches(matches []account.Match) string {
	lines := make([]string, len(matches))
	for index, match := range matches {
		lines[index] = fmt.Sprintf("  %s  %-7s  joined %s  %q in %q",
			match.ID, match.State, match.CreatedAt.Format(time.DateOnly), match.DisplayName, match.OrganisationName)
	}
	return strings.Join(lines, "\n")
}
