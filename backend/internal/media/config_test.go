package media_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"snagline/internal/media"
)

func TestNewStoreNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		config   media.Config
		expected string
	}{
		"no store":                {media.Config{}, "set MEDIA_DIRECTORY or S3_*"},
		"both stores":             {media.Config{Directory: t.TempDir(), S3: buildS3Config("http://localhost")}, "set only one"},
		"incomplete S3 settings":  {media.Config{S3: media.S3Config{Bucket: "media"}}, "S3_ACCESS_KEY_ID"},
		"endpoint without scheme": {media.Config{S3: buildS3Config("localhost:9000")}, "S3_ENDPOINT"},
		"endpoint with path":      {media.Config{S3: buildS3Config("http://localhost/media")}, "S3_ENDPOINT"},
	}
	for name, testCase := range cases {
		_, err := media.NewStore(testCase.config)

		require.ErrorContains(t, err, testCase.expected, name)
	}
}
