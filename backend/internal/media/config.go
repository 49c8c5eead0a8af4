package media

import "errors"

// Config selects the store. Exactly one of Directory and S3 must be set.
type Config struct {
	Directory string   `env:"MEDIA_DIRECTORY"`
	S3        S3Config `envPrefix:"S3_"`
}

// S3Config locates a bucket on an S3-compatible server.
type S3Config struct {
	// Endpoint is the server's URL, such as https://s3.example.com.
	Endpoint        string `env:"ENDPOINT"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
	// Region is optional. Without it, the client asks the server for the bucket's location.
	Region string `env:"REGION"`
}

// NewStore returns the store that config selects.
func NewStore(config Config) (Store, error) {
	hasDirectory := config.Directory != ""
	hasS3 := config.S3 != S3Config{}
	switch {
	case hasDirectory && hasS3:
		return nil, errors.New("MEDIA_DIRECTORY and S3_* are both set: set only one")
	case hasDirectory:
		return NewDirectoryStore(config.Directory)
	case hasS3:
		return newS3Store(config.S3)
	default:
		return nil, errors.New("no media store is configured: set MEDIA_DIRECTORY or S3_*")
	}
}
