package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"strings"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// s3AttemptCount replaces minio-go's default of 10, so that an outage is reported promptly.
const s3AttemptCount = 3

// s3Store keeps objects in a bucket of an S3-compatible server.
type s3Store struct {
	client *minio.Client
	bucket string
}

// newS3Store returns a store in an existing bucket. It sends no request.
func newS3Store(config S3Config) (*s3Store, error) {
	if config.Endpoint == "" || config.Bucket == "" || config.AccessKeyID == "" || config.SecretAccessKey == "" {
		return nil, errors.New("S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must all be set")
	}
	endpoint, err := url.Parse(strings.TrimSuffix(config.Endpoint, "/"))
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") || endpoint.Path != "" {
		return nil, fmt.Errorf("S3_ENDPOINT=%q must be a URL without a path, such as https://s3.example.com", config.Endpoint)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     config.Region,
		MaxRetries: s3AttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT=%q: %w", config.Endpoint, err)
	}
	return &s3Store{client: client, bucket: config.Bucket}, nil
}

// Put implements Store.
func (s *s3Store) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	// An interrupted multipart upload would leave parts that Delete does not remove.
	options := minio.PutObjectOptions{DisableMultipart: true}
	if _, err := s.client.PutObject(ctx, s.bucket, key, content, sizeBytes, options); err != nil {
		return fmt.Errorf("put media key=%s: %w", key, err)
	}
	return nil
}

// Open implements Store.
func (s *s3Store) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("open media key=%s: %w", key, err)
	}
	// GetObject sends no request, so only Stat detects a missing key.
	if _, err := object.Stat(); err != nil {
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			err = ErrNotFound
		}
		return nil, fmt.Errorf("open media key=%s: %w", key, errors.Join(err, object.Close()))
	}
	return object, nil
}

// Delete implements Store.
func (s *s3Store) Delete(ctx context.Context, key string) error {
	if err := s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("delete media key=%s: %w", key, err)
	}
	return nil
}
