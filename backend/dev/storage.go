package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"snagline/dev/devdatabase"
)

type storage struct {
	databaseURL    string
	mediaDirectory string
}

func runWithPersistentStorage(ctx context.Context, run func(storage) error) error {
	backendDirectory, err := devdatabase.FindBackendDirectory()
	if err != nil {
		return err
	}
	databaseURL, err := devdatabase.ReadURL()
	if err != nil {
		return err
	}
	if err := devdatabase.CreateIfAbsent(ctx, databaseURL); err != nil {
		return err
	}
	return run(storage{databaseURL: databaseURL.String(), mediaDirectory: filepath.Join(backendDirectory, ".media")})
}

func runWithTemporaryStorage(ctx context.Context, run func(storage) error) (err error) {
	// The storage must be removed even after a signal has cancelled ctx.
	ctx = context.WithoutCancel(ctx)
	serverURL, err := devdatabase.ReadURL()
	if err != nil {
		return err
	}
	databaseURL := devdatabase.GenerateTemporaryURL(serverURL)
	if err := devdatabase.CreateIfAbsent(ctx, databaseURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, devdatabase.Drop(ctx, databaseURL)) }()

	mediaDirectory, err := os.MkdirTemp("", "snagline-media-")
	if err != nil {
		return fmt.Errorf("create temporary media directory: %w", err)
	}
	return errors.Join(run(storage{databaseURL: databaseURL.String(), mediaDirectory: mediaDirectory}), os.RemoveAll(mediaDirectory))
}
