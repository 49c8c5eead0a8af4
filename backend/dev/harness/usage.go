package harness

import (
	"fmt"
	"os"
	"strings"
	"time"
)

const (
	clockTick = 10 * time.Millisecond
	// userTimeIndex is the index of utime in /proc/PID/stat, which stime follows.
	userTimeIndex = 13
)

// ReadPeakMemory returns the highest resident set size of the process so far, in bytes.
func (r *Replica) ReadPeakMemory() (int64, error) {
	status, err := r.readProcessFile("status")
	if err != nil {
		return 0, err
	}
	_, value, _ := strings.Cut(status, "VmHWM:")
	var kibibytes int64
	if _, err := fmt.Sscan(value, &kibibytes); err != nil {
		return 0, fmt.Errorf("parse VmHWM: %w", err)
	}
	return kibibytes << 10, nil
}

// ReadCPUTime returns the user and system time of the process so far.
func (r *Replica) ReadCPUTime() (time.Duration, error) {
	stat, err := r.readProcessFile("stat")
	if err != nil {
		return 0, err
	}
	fields := strings.SplitN(stat, " ", userTimeIndex+1)
	var userTicks, systemTicks int64
	if _, err := fmt.Sscan(fields[len(fields)-1], &userTicks, &systemTicks); err != nil {
		return 0, fmt.Errorf("parse utime and stime: %w", err)
	}
	return time.Duration(userTicks+systemTicks) * clockTick, nil
}

func (r *Replica) readProcessFile(name string) (string, error) {
	content, err := os.ReadFile(fmt.Sprintf("/proc/%d/%s", r.process.Pid, name))
	if err != nil {
		return "", fmt.Errorf("read resource usage, which needs Linux: %w", err)
	}
	return string(content), nil
}
