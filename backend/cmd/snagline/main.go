// Command snagline runs the Snagline server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage:
  snagline serve                    Run the server
  snagline create-reset-code EMAIL  Print a one-time password reset code
  snagline delete-user EMAIL|ID     Erase a user's personal data now`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "snagline:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	isCommand := func(name string, operandCount int) bool {
		return len(arguments) == operandCount+1 && arguments[0] == name
	}
	switch {
	case isCommand("serve", 0):
		return runServer(ctx, environment, output)
	case isCommand("create-reset-code", 1):
		return runOperatorCommand(ctx, createResetCode, arguments[1], environment, output)
	case isCommand("delete-user", 1):
		return runOperatorCommand(ctx, deleteUser, arguments[1], environment, output)
	case isCommand("help", 0), isCommand("--help", 0), isCommand("-h", 0):
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return errors.New("unknown command or wrong number of arguments\n" + usage)
	}
}
