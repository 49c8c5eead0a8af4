package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"time"

	"snagline/internal/config"
	"snagline/internal/media"
	"snagline/internal/push"
	"snagline/internal/server"
)

const passwordCost = 11

func runServer(ctx context.Context, environment map[string]string, output io.Writer) error {
	settings, err := config.ParseServe(environment)
	if err != nil {
		return err
	}
	var tlsConfig *tls.Config
	if settings.TLSCertFile != "" {
		if tlsConfig, err = settings.LoadTLSConfig(); err != nil {
			return err
		}
	}
	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)
	options, err := buildOptions(settings, logger)
	if err != nil {
		return err
	}

	replica, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return errors.Join(fmt.Errorf("listen on HTTP_ADDR=%s: %w", settings.HTTPAddress, err), replica.Close())
	}
	logger.Info("listening", "address", listener.Addr().String(), "tls", tlsConfig != nil)
	return errors.Join(replica.Serve(ctx, listener, tlsConfig), replica.Close())
}

func buildOptions(settings config.Serve, logger *slog.Logger) (server.Options, error) {
	mediaStore, mediaErr := media.NewStore(settings.Media)
	pushSender, pushErr := push.NewSender(settings.Push, logger)
	draftGenerator, assistantErr := server.NewDraftGenerator(settings.Assistant)
	return server.Options{
		DatabaseURL:    settings.Database.URL,
		TrustedProxies: settings.TrustedProxies,
		PasswordCost:   passwordCost,
		Logger:         logger,
		Now:            time.Now,
		MediaStore:     mediaStore,
		PushSender:     pushSender,
		DraftGenerator: draftGenerator,
	}, errors.Join(mediaErr, pushErr, assistantErr)
}
