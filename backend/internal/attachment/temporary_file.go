package attachment

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"snagline/internal/apperror"
)

// temporaryFile holds an upload, because MP4 parsing seeks and an S3 request needs the size.
type temporaryFile struct {
	*os.File
	sizeBytes  int64
	isUnlinked bool
}

func createTemporaryFile() (*temporaryFile, error) {
	file, err := os.CreateTemp("", "snagline-upload-")
	if err != nil {
		return nil, apperror.NewUnavailable(fmt.Errorf("create temporary file: %w", err))
	}
	// An unlinked file cannot outlive a killed process. Windows refuses to unlink an open file.
	return &temporaryFile{File: file, isUnlinked: os.Remove(file.Name()) == nil}, nil
}

func (f *temporaryFile) receiveContent(content io.Reader) error {
	sizeBytes, err := io.Copy(f.File, io.LimitReader(content, MaxFileBytes+1))
	if _, isWriteError := errors.AsType[*fs.PathError](err); isWriteError {
		return apperror.NewUnavailable(fmt.Errorf("write temporary file at offset=%d: %w", sizeBytes, err))
	}
	if err != nil {
		return fmt.Errorf("%w: %w", errIncompleteFile, err)
	}
	if sizeBytes > MaxFileBytes {
		return ErrFileTooLarge
	}
	f.sizeBytes = sizeBytes
	return nil
}

// Close closes and removes the file.
func (f *temporaryFile) Close() error {
	if f.isUnlinked {
		return f.File.Close()
	}
	return errors.Join(f.File.Close(), os.Remove(f.Name()))
}
