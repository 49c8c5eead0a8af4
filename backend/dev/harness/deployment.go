// Package harness runs the production binary on loopback, for the benchmark and the fault test.
package harness

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
)

// Deployment holds what replicas share: the binary, a database, a media directory and FCM.
type Deployment struct {
	FCM         *FCMServer
	directory   string
	databaseURL string
}

// NewDeployment builds the production binary in a temporary directory and starts a local FCM
// server. The caller must call Close.
func NewDeployment(ctx context.Context, databaseURL string) (*Deployment, error) {
	directory, err := os.MkdirTemp("", "snagline-deployment-")
	if err != nil {
		return nil, fmt.Errorf("create deployment directory: %w", err)
	}
	deployment := &Deployment{FCM: startFCMServer(), directory: directory, databaseURL: databaseURL}
	_, buildErr := RunProgram(exec.CommandContext(ctx, "go", "build", "-o", deployment.getBinaryPath(), "snagline/cmd/snagline"))
	if err := errors.Join(buildErr, deployment.FCM.writeCredentials(deployment.getCredentialsPath())); err != nil {
		return nil, errors.Join(err, deployment.Close())
	}
	return deployment, nil
}

// Close stops the FCM server, and deletes the binary, the media and the logs.
func (d *Deployment) Close() error {
	d.FCM.server.Close()
	return os.RemoveAll(d.directory)
}

// buildEnvironment inherits no variable, so a developer's settings cannot reach a real service.
func (d *Deployment) buildEnvironment(address string) []string {
	return []string{
		"DATABASE_URL=" + d.databaseURL,
		"HTTP_ADDR=" + address,
		"TRUSTED_PROXIES=" + loopbackHost,
		"MEDIA_DIRECTORY=" + filepath.Join(d.directory, "media"),
		"FCM_CREDENTIALS_FILE=" + d.getCredentialsPath(),
		"FCM_URL=" + d.FCM.server.URL,
	}
}

func (d *Deployment) getBinaryPath() string {
	return filepath.Join(d.directory, "snagline")
}

func (d *Deployment) getCredentialsPath() string {
	return filepath.Join(d.directory, "fcm.json")
}
