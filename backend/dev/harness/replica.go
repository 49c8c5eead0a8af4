package harness

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"time"
)

const (
	readinessTimeout = time.Minute
	logTailBytes     = 2000
)

// Replica is a `snagline serve` process on a fixed port. It can be started again after Kill.
type Replica struct {
	deployment *Deployment
	port       int
	process    *os.Process
	// exited is closed after exitErr is set.
	exited  chan struct{}
	exitErr error
}

// NewReplica returns a replica that is not yet running.
func (d *Deployment) NewReplica(port int) *Replica {
	return &Replica{deployment: d, port: port}
}

// Start runs the binary and waits until it is ready. The caller must call Kill.
func (r *Replica) Start(ctx context.Context) error {
	if err := CheckPortIsFree(r.port); err != nil {
		return err
	}
	logFile, err := os.OpenFile(r.getLogPath(), os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return fmt.Errorf("open replica log: %w", err)
	}
	defer logFile.Close()
	command := exec.Command(r.deployment.getBinaryPath(), "serve")
	command.Env = r.deployment.buildEnvironment(FormatAddress(r.port))
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return fmt.Errorf("start replica port=%d: %w", r.port, err)
	}

	exited := make(chan struct{})
	r.process, r.exited = command.Process, exited
	go func() {
		r.exitErr = command.Wait()
		close(exited)
	}()
	if err := r.WaitUntilReady(ctx); err != nil {
		return errors.Join(err, r.killProcess())
	}
	return nil
}

// WaitUntilReady returns once the process answers /readyz, which also checks the database.
func (r *Replica) WaitUntilReady(ctx context.Context) error {
	err := WaitUntil(ctx, readinessTimeout, func(ctx context.Context) (bool, error) {
		response, sendErr := r.Send(ctx, NewGetRequest("", "/readyz"))
		return sendErr == nil && response.Status == http.StatusNoContent, r.checkIsRunning()
	})
	if err != nil {
		return fmt.Errorf("wait for readiness port=%d: %w", r.port, err)
	}
	return nil
}

// Kill ends a started replica with SIGKILL. It fails if the process had exited by itself.
func (r *Replica) Kill() error {
	if r.process == nil {
		return nil
	}
	return errors.Join(r.checkIsRunning(), r.killProcess())
}

// ReadLog returns the output of all of the replica's processes.
func (r *Replica) ReadLog() ([]byte, error) {
	return os.ReadFile(r.getLogPath())
}

func (r *Replica) killProcess() error {
	if err := r.process.Kill(); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return fmt.Errorf("kill replica port=%d: %w", r.port, err)
	}
	<-r.exited
	r.process = nil
	return nil
}

func (r *Replica) checkIsRunning() error {
	select {
	case <-r.exited:
		output, err := r.ReadLog()
		tail := output[max(0, len(output)-logTailBytes):]
		return errors.Join(fmt.Errorf("replica port=%d exited; its log ends with:\n%s", r.port, tail), r.exitErr, err)
	default:
		return nil
	}
}

func (r *Replica) getLogPath() string {
	return filepath.Join(r.deployment.directory, strconv.Itoa(r.port)+".log")
}
