package harness

import (
	"fmt"
	"net"
	"strconv"
)

const loopbackHost = "127.0.0.1"

// FormatAddress returns the loopback address of port.
func FormatAddress(port int) string {
	return net.JoinHostPort(loopbackHost, strconv.Itoa(port))
}

// CheckPortIsFree fails if another program listens on port, which would then receive the requests.
func CheckPortIsFree(port int) error {
	listener, err := net.Listen("tcp", FormatAddress(port))
	if err != nil {
		return fmt.Errorf("port=%d is not available, so choose another with -port: %w", port, err)
	}
	return listener.Close()
}
