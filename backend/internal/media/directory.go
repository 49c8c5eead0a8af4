package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
)

const (
	partialSuffix = ".partial"
	// shardLength is the length of the key prefix that names an object's subdirectory.
	shardLength   = 2
	directoryMode = 0o750
	fileMode      = 0o640
)

// DirectoryStore keeps each object in one file.
type DirectoryStore struct {
	directory string
}

// NewDirectoryStore returns a store in directory, which it creates if absent.
func NewDirectoryStore(directory string) (*DirectoryStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY=%s: %w", directory, err)
	}
	return &DirectoryStore{directory: directory}, nil
}

// Put implements Store with a write, an fsync and a rename.
func (s *DirectoryStore) Put(_ context.Context, key string, content io.Reader, sizeBytes int64) error {
	path := s.getPath(key)
	if err := s.writeAtomically(path, content, sizeBytes); err != nil {
		return fmt.Errorf("put media key=%s: %w", key, errors.Join(err, removeIfPresent(path+partialSuffix)))
	}
	return nil
}

// Open implements Store.
func (s *DirectoryStore) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	file, err := os.Open(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open media key=%s: %w", key, err)
	}
	return file, nil
}

// Delete implements Store.
func (s *DirectoryStore) Delete(_ context.Context, key string) error {
	path := s.getPath(key)
	if err := errors.Join(removeIfPresent(path), removeIfPresent(path+partialSuffix)); err != nil {
		return fmt.Errorf("delete media key=%s: %w", key, err)
	}
	return nil
}

func (s *DirectoryStore) getPath(key string) string {
	return filepath.Join(s.directory, key[:shardLength], key)
}

func (s *DirectoryStore) writeAtomically(path string, content io.Reader, sizeBytes int64) error {
	shardDirectory := filepath.Dir(path)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return err
	}
	if err := writeFile(path+partialSuffix, content, sizeBytes); err != nil {
		return err
	}
	if err := os.Rename(path+partialSuffix, path); err != nil {
		return err
	}
	// A directory entry survives a power failure only after an fsync of its directory.
	return errors.Join(syncDirectory(shardDirectory), syncDirectory(s.directory))
}

func writeFile(path string, content io.Reader, sizeBytes int64) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	if _, err := io.CopyN(file, content, sizeBytes); err != nil {
		return errors.Join(err, file.Close())
	}
	return errors.Join(file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		// Windows cannot flush a directory handle.
		return nil
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfPresent(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
