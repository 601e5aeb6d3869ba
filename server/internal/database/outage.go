package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const (
	statementTimeout   = 5 * time.Second
	transactionTimeout = 10 * time.Second
)

// outageErrors are what the driver returns for a connection that was lost or has stalled.
var outageErrors = []error{
	context.DeadlineExceeded, driver.ErrBadConn, io.ErrUnexpectedEOF, pgconn.ErrConnClosed, sql.ErrTxDone,
}

// outageCodePrefixes start the SQLSTATE codes of a server that cannot serve at present.
var outageCodePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, as on the former primary after a failover
	"53",    // insufficient resources
	"57",    // shutdown, start-up or a cancelled statement
}

// SetDefaultTimeouts bounds each statement and transaction of db whose context has no deadline, so
// that a stalled server cannot hold a request. The wait for a connection is included.
func SetDefaultTimeouts(db *gorm.DB) {
	db.DefaultContextTimeout, db.DefaultTransactionTimeout = statementTimeout, transactionTimeout
}

// IsUnavailable reports whether err, the error of a statement, is an outage rather than a defect.
func IsUnavailable(err error) bool {
	if _, isConnectErr := errors.AsType[*pgconn.ConnectError](err); isConnectErr {
		return true
	}
	if serverErr, isServerErr := errors.AsType[*pgconn.PgError](err); isServerErr {
		return slices.ContainsFunc(outageCodePrefixes, func(prefix string) bool { return strings.HasPrefix(serverErr.Code, prefix) })
	}
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	return isNetworkErr || slices.ContainsFunc(outageErrors, func(target error) bool { return errors.Is(err, target) })
}
