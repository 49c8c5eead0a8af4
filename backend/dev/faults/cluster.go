package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"

	"snagline/dev/harness"
)

// shutdownMode is an argument of pg_ctl's --mode.
type shutdownMode string

const (
	shutdownFast shutdownMode = "fast"
	// shutdownImmediate skips the checkpoint, so the next start runs crash recovery.
	shutdownImmediate shutdownMode = "immediate"
)

// cluster is a PostgreSQL server in a temporary directory.
type cluster struct {
	directory string
	port      int
	password  string
	// owner is nil unless this process is root, as which PostgreSQL refuses to run.
	owner *syscall.Credential
}

// createCluster runs initdb. The caller must call close.
func createCluster(ctx context.Context, port int) (*cluster, error) {
	directory, err := os.MkdirTemp("", "snagline-cluster-")
	if err != nil {
		return nil, fmt.Errorf("create cluster directory: %w", err)
	}
	cluster := &cluster{directory: directory, port: port, password: rand.Text()}
	if err := cluster.initialiseData(ctx); err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	return cluster, nil
}

func (c *cluster) initialiseData(ctx context.Context) (err error) {
	// The directory's own mode keeps the file private.
	if err := os.WriteFile(filepath.Join(c.directory, "password"), []byte(c.password), 0o644); err != nil {
		return fmt.Errorf("write cluster password: %w", err)
	}
	if os.Geteuid() == 0 {
		if c.owner, err = transferToUnprivilegedUser(c.directory); err != nil {
			return err
		}
	}
	return c.runProgram(ctx, "initdb", "--username=postgres", "--pwfile=password", "--auth=scram-sha-256",
		"--encoding=UTF8", "--no-locale", "--no-sync")
}

func (c *cluster) formatURL() string {
	return fmt.Sprintf("postgres://postgres:%s@%s/postgres?sslmode=disable", c.password, harness.FormatAddress(c.port))
}

func (c *cluster) start(ctx context.Context) error {
	if err := harness.CheckPortIsFree(c.port); err != nil {
		return err
	}
	settings := fmt.Sprintf("-p %d -c listen_addresses=127.0.0.1 -c unix_socket_directories=", c.port)
	return c.runProgram(ctx, "pg_ctl", "start", "--wait", "--log=postgres.log", "--options="+settings)
}

func (c *cluster) stop(ctx context.Context, mode shutdownMode) error {
	return c.runProgram(ctx, "pg_ctl", "stop", "--wait", "--mode="+string(mode))
}

// close stops the server if it runs, and deletes its data.
func (c *cluster) close(ctx context.Context) error {
	var stopErr error
	if _, err := os.Stat(filepath.Join(c.directory, "data", "postmaster.pid")); err == nil {
		stopErr = c.stop(ctx, shutdownImmediate)
	}
	return errors.Join(stopErr, os.RemoveAll(c.directory))
}

func (c *cluster) runProgram(ctx context.Context, name string, arguments ...string) error {
	path, err := harness.FindPostgresProgram(ctx, name)
	if err != nil {
		return err
	}
	// ctx does not end the program, because an interrupted start could leave a server running.
	command := exec.Command(path, arguments...)
	command.Dir = c.directory
	command.Env = []string{"PGDATA=" + filepath.Join(c.directory, "data"), "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.owner}
	_, err = harness.RunProgram(command)
	return err
}
