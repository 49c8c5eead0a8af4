package media_test

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"snagline/internal/media"
)

func buildS3Config(endpoint string) media.S3Config {
	return media.S3Config{Endpoint: endpoint, Bucket: "media", AccessKeyID: "test", SecretAccessKey: "test"}
}

func createS3Store(t *testing.T) (media.Store, *httptest.Server) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store, err := media.NewStore(media.Config{S3: buildS3Config(server.URL + "/")})
	require.NoError(t, err)
	return store, server
}

func TestS3StoreMeetsContract(t *testing.T) {
	t.Parallel()
	store, _ := createS3Store(t)

	runStoreContract(t, store)
}

func TestS3StoreDoesNotReportOutageAsMissingKey(t *testing.T) {
	t.Parallel()
	store, server := createS3Store(t)
	key := putText(t, store, media.GenerateKey(), "photo")
	server.Close()

	_, err := store.Open(t.Context(), key)

	require.Error(t, err)
	require.NotErrorIs(t, err, media.ErrNotFound)
}
