// Package devdatabase locates the development PostgreSQL server, and creates and drops databases
// on it for the dev entry and for tests.
package devdatabase

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/joho/godotenv"
)

const defaultURL = "postgres://postgres:postgres@localhost:5432/snagline_dev"

// LoadEnvironment sets the variables of the repository's .env file that are not set already.
func LoadEnvironment() error {
	backendDirectory, err := FindBackendDirectory()
	if err != nil {
		return err
	}
	path := filepath.Join(backendDirectory, "..", ".env")
	if err := godotenv.Load(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("load %s: %w", path, err)
	}
	return nil
}

// ReadURL returns DATABASE_URL from the environment or the repository's .env file, or the default.
func ReadURL() (*url.URL, error) {
	if err := LoadEnvironment(); err != nil {
		return nil, err
	}
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") || getName(databaseURL) == "" {
		return nil, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	return databaseURL, nil
}

// FindBackendDirectory returns the nearest directory with a go.mod, from the working directory up.
func FindBackendDirectory() (string, error) {
	workingDirectory, err := os.Getwd()
	if err != nil {
		return "", fmt.Errorf("get working directory: %w", err)
	}
	for directory := workingDirectory; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "go.mod")); err == nil {
			return directory, nil
		}
	}
	return "", fmt.Errorf("no go.mod in %s or its parents", workingDirectory)
}

// ReplaceName returns the URL of the named database on the same server as databaseURL.
func ReplaceName(databaseURL *url.URL, name string) *url.URL {
	replaced := *databaseURL
	replaced.Path = "/" + name
	return &replaced
}

func getName(databaseURL *url.URL) string {
	return strings.TrimPrefix(databaseURL.Path, "/")
}
