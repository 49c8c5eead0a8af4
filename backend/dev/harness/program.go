package harness

import (
	"context"
	"fmt"
	"log"
	"os"
	"os/exec"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
)

// RunMain calls run with a context that a signal cancels, and exits with status 1 if run fails.
func RunMain(run func(context.Context) error) {
	log.SetFlags(log.Ltime)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := run(ctx)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}

// RunProgram returns the output of command, or an error that includes it.
func RunProgram(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run %s: %w\n%s", command.Path, err, output)
	}
	return strings.TrimSpace(string(output)), nil
}

// FindPostgresProgram returns the path of a program such as initdb. Debian keeps those out of PATH.
func FindPostgresProgram(ctx context.Context, name string) (string, error) {
	if directory, err := RunProgram(exec.CommandContext(ctx, "pg_config", "--bindir")); err == nil {
		if path, err := exec.LookPath(filepath.Join(directory, name)); err == nil {
			return path, nil
		}
	}
	path, err := exec.LookPath(name)
	if err != nil {
		return "", fmt.Errorf("add PostgreSQL's bin directory to PATH: %w", err)
	}
	return path, nil
}
