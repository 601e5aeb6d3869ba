package main

import (
	"context"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithBinary(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "sumac")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "sumac")
	build := exec.CommandContext(context.Background(), "go", "build", "-buildvcs=false", "-o", binaryPath, ".")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build binary: %w\n%s", err, output)
	}
	m.Run()
	return nil
}

// process is one run of the binary.
type process struct {
	*exec.Cmd
	// output holds standard output and standard error.
	output *apitest.LogBuffer
}

// startProcess runs command on the database and the stand-ins of server, until the test ends.
func startProcess(t *testing.T, server *apitest.Server, command string, overrides map[string]string) process {
	t.Helper()
	environment := maps.Clone(server.Environment)
	environment["LISTEN_ADDRESS"] = "127.0.0.1:0"
	environment["SIGNING_SECRET"] = "6f1d0c9a47be52833ac9e07d15f4b8a2"
	maps.Copy(environment, overrides)

	ctx, cancel := context.WithTimeout(t.Context(), apitest.WaitTimeout)
	t.Cleanup(cancel)
	started := process{Cmd: exec.CommandContext(ctx, binaryPath, command), output: &apitest.LogBuffer{}}
	started.Stdout, started.Stderr = started.output, started.output
	for variable, value := range environment {
		started.Env = append(started.Env, variable+"="+value)
	}
	require.NoError(t, started.Start())
	t.Cleanup(func() { started.waitForExitCode() })
	return started
}

func (p process) waitForExitCode() int {
	// The error only repeats the exit code, or says that Wait was already called.
	_ = p.Wait()
	return p.ProcessState.ExitCode()
}
