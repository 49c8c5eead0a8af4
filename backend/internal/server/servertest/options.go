package servertest

import (
	"log/slog"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"snagline/dev/fakedraft"
	"snagline/internal/media"
	"snagline/internal/server"
)

func (s *Server) buildDefaultOptions() server.Options {
	s.t.Helper()
	mediaStore, err := media.NewDirectoryStore(s.MediaDirectory)
	require.NoError(s.t, err)
	return server.Options{
		DatabaseURL:    s.DatabaseURL,
		PasswordCost:   bcrypt.MinCost,
		Logger:         slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:            s.Clock.Now,
		MediaStore:     mediaStore,
		PushSender:     s.Pushes,
		DraftGenerator: fakedraft.Generator{},
	}
}
