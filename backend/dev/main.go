// Command dev runs the server for development: over plain HTTP, with sample data and a fake push
// sender.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"snagline/dev/devdatabase"
	"snagline/dev/fakepush"
	"snagline/dev/sampledata"
	"snagline/internal/assistant/modelserver"
	"snagline/internal/media"
	"snagline/internal/server"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and media directory, and remove them on exit")
	flag.Parse()
	// A process manager may close the output pipes before the temporary storage is removed.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, *isTemporary)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, "Snagline API:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context, isTemporary bool) error {
	if err := devdatabase.LoadEnvironment(); err != nil {
		return err
	}
	address := cmp.Or(os.Getenv("HTTP_ADDR"), ":8080")
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDR=%s: %w", address, err)
	}
	serve := func(storage storage) error { return serveSampleData(ctx, listener, storage) }
	if isTemporary {
		return runWithTemporaryStorage(ctx, serve)
	}
	return runWithPersistentStorage(ctx, serve)
}

func serveSampleData(ctx context.Context, listener net.Listener, storage storage) error {
	pushSender := fakepush.NewSender()
	options, err := buildOptions(storage, pushSender)
	if err != nil {
		return err
	}
	organisation, err := sampledata.Load()
	if err != nil {
		return err
	}
	// An interrupted seed would leave partial data that the next start takes for complete.
	if err := sampledata.SeedIfEmpty(context.WithoutCancel(ctx), options, organisation); err != nil {
		return err
	}

	replica, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	replica.Handler = newDevHandler(replica, pushSender)
	printBanner(listener.Addr(), organisation)
	return errors.Join(replica.Serve(ctx, listener, nil), replica.Close())
}

func buildOptions(storage storage, pushSender *fakepush.Sender) (server.Options, error) {
	assistantConfig, err := env.ParseAs[modelserver.Config]()
	if err != nil {
		return server.Options{}, err
	}
	draftGenerator, assistantErr := server.NewDraftGenerator(assistantConfig)
	mediaStore, mediaErr := media.NewDirectoryStore(storage.mediaDirectory)
	return server.Options{
		DatabaseURL:    storage.databaseURL,
		PasswordCost:   bcrypt.MinCost,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:            time.Now,
		MediaStore:     mediaStore,
		PushSender:     pushSender,
		DraftGenerator: draftGenerator,
	}, errors.Join(assistantErr, mediaErr)
}
