package main

import (
	"context"
	"net/url"
	"os"
	"path/filepath"

	"sumac/dev/fakes3"
)

// startObjectStorage starts a stand-in for S3 and points environment at it, unless S3_BUCKET is set.
func startObjectStorage(environment map[string]string) (stop func(), err error) {
	if environment["S3_BUCKET"] != "" {
		return func() {}, nil
	}
	dataDirectory, err := resolveDataDirectory(environment["DATABASE_URL"])
	if err != nil {
		return nil, err
	}
	standIn, err := fakes3.Start(environment, dataDirectory)
	if err != nil {
		return nil, err
	}
	return standIn.Close, nil
}

// resetData drops the database, and then deletes the objects that the stand-in for S3 keeps for it.
func resetData(ctx context.Context, databaseURL string) error {
	dataDirectory, err := resolveDataDirectory(databaseURL)
	if err != nil {
		return err
	}
	if err := dropDatabase(ctx, databaseURL); err != nil {
		return err
	}
	return os.RemoveAll(dataDirectory)
}

// resolveDataDirectory returns a separate directory for each database, since its rows name the objects.
func resolveDataDirectory(databaseURL string) (string, error) {
	target, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return "", err
	}
	return filepath.Join(".data", "s3-"+url.PathEscape(target.Database)), nil
}
