package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/config"
)

func TestParseServeNamesMissingSetting(t *testing.T) {
	environmentByExpectedError := map[string]map[string]string{
		"DATABASE_URL":                  {"TRUSTED_PROXIES": "127.0.0.1"},
		"refusing to serve without TLS": {"DATABASE_URL": "postgres:///snagline", "TRUSTED_PROXIES": " , "},
		"must be set together":          {"DATABASE_URL": "postgres:///snagline", "TRUSTED_PROXIES": "127.0.0.1", "TLS_KEY_FILE": "key.pem"},
	}
	for expectedError, environment := range environmentByExpectedError {
		_, err := config.ParseServe(environment)

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestParseServeSplitsProxiesAtCommasAndSpaces(t *testing.T) {
	settings, err := config.ParseServe(map[string]string{"DATABASE_URL": "postgres:///snagline", "TRUSTED_PROXIES": "192.0.2.0/24, 127.0.0.1 ::1,"})

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "127.0.0.1", "::1"}, settings.TrustedProxies)
}
