package server

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Uploads, downloads and the export replace readTimeout and writeTimeout with idle deadlines.
	readTimeout     = 30 * time.Second
	writeTimeout    = 60 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve answers requests on listener and runs jobs until ctx is cancelled. It then lets the running
// requests and jobs finish. A nil tlsConfig serves plain HTTP.
func (s *Server) Serve(ctx context.Context, listener net.Listener, tlsConfig *tls.Config) error {
	runner, err := s.StartJobs(ctx)
	if err != nil {
		return err
	}
	serveErr := s.serveRequests(ctx, listener, tlsConfig)
	stopContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, runner.Stop(stopContext))
}

func (s *Server) serveRequests(ctx context.Context, listener net.Listener, tlsConfig *tls.Config) error {
	httpServer := &http.Server{
		Handler:           s.Handler,
		TLSConfig:         tlsConfig,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.options.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() {
		if tlsConfig == nil {
			serveErrors <- httpServer.Serve(listener)
		} else {
			serveErrors <- httpServer.ServeTLS(listener, "", "")
		}
	}()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownContext); err != nil {
		s.options.Logger.Warn("closing unfinished requests", "error", err)
		return httpServer.Close()
	}
	return nil
}
