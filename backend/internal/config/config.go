// Package config reads the production entry's settings from environment variables.
package config

import (
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/caarlos0/env/v11"

	"snagline/internal/assistant/modelserver"
	"snagline/internal/media"
	"snagline/internal/push"
)

// Database holds the only setting that operator commands need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Serve holds the settings of `snagline serve`.
type Serve struct {
	Database       Database
	HTTPAddress    string     `env:"HTTP_ADDR" envDefault:":8080"`
	TLSCertFile    string     `env:"TLS_CERT_FILE"`
	TLSKeyFile     string     `env:"TLS_KEY_FILE"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	Media          media.Config
	Push           push.Config
	Assistant      modelserver.Config
}

// ParseDatabase reads Database from environment.
func ParseDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// ParseServe reads Serve from environment. It refuses settings under which nothing terminates TLS.
func ParseServe(environment map[string]string) (Serve, error) {
	settings, err := env.ParseAsWithOptions[Serve](env.Options{Environment: environment})
	if err != nil {
		return Serve{}, err
	}
	// Entries may be separated by commas, spaces or both.
	settings.TrustedProxies = strings.Fields(strings.Join(settings.TrustedProxies, " "))
	if (settings.TLSCertFile == "") != (settings.TLSKeyFile == "") {
		return Serve{}, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if settings.TLSCertFile == "" && len(settings.TrustedProxies) == 0 {
		return Serve{}, errors.New("refusing to serve without TLS: set TLS_CERT_FILE and TLS_KEY_FILE, " +
			"or set TRUSTED_PROXIES to the addresses of the proxies that terminate TLS")
	}
	return settings, nil
}

// LoadTLSConfig reads the certificate and key files.
func (s Serve) LoadTLSConfig() (*tls.Config, error) {
	certificate, err := tls.LoadX509KeyPair(s.TLSCertFile, s.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE=%s TLS_KEY_FILE=%s: %w", s.TLSCertFile, s.TLSKeyFile, err)
	}
	return &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}, nil
}
