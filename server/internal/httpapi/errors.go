package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"sumac/internal/account"
	"sumac/internal/apigen"
	"sumac/internal/billing"
	"sumac/internal/city"
	"sumac/internal/database"
	"sumac/internal/dinerphoto"
	"sumac/internal/favorite"
	"sumac/internal/googlemaps"
	"sumac/internal/identity"
	"sumac/internal/imagefile"
	"sumac/internal/live"
	"sumac/internal/objectstore"
	"sumac/internal/photo"
	"sumac/internal/place"
	"sumac/internal/report"
)

// statusClientClosedRequest is the conventional log status of a request that its client abandoned.
const statusClientClosedRequest = 499

var (
	errInvalidRequest      = errors.New("invalid request")
	errRequestTooLarge     = errors.New("request body is too large")
	errRouteNotFound       = errors.New("no route matches the method and path")
	errRateLimited         = errors.New("rate limit exceeded")
	errDatabaseUnavailable = errors.New("database is unavailable")
)

// errorMappings gives the response to each domain error.
var errorMappings = []struct {
	err    error
	status int
	code   apigen.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{live.ErrBadHandshake, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{billing.ErrInvalidReceipt, http.StatusBadRequest, apigen.ErrorCodeInvalidReceipt},
	{favorite.ErrBatchTooLarge, http.StatusBadRequest, apigen.ErrorCodeFavoriteBatchTooLarge},
	{account.ErrInvalidSession, http.StatusUnauthorized, apigen.ErrorCodeUnauthorized},
	{identity.ErrInvalidToken, http.StatusUnauthorized, apigen.ErrorCodeInvalidIdentityToken},
	{photo.ErrInvalidSignature, http.StatusForbidden, apigen.ErrorCodeInvalidSignature},
	{dinerphoto.ErrUploaderBlocked, http.StatusForbidden, apigen.ErrorCodeUploaderBlocked},
	{errRouteNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},
	{photo.ErrNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},
	{dinerphoto.ErrNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},
	{place.ErrNotFound, http.StatusNotFound, apigen.ErrorCodePlaceNotFound},
	{city.ErrNotFound, http.StatusNotFound, apigen.ErrorCodeCityNotFound},
	{billing.ErrReceiptInUse, http.StatusConflict, apigen.ErrorCodeReceiptInUse},
	{favorite.ErrLimitReached, http.StatusConflict, apigen.ErrorCodeFavoriteLimitReached},
	{errRequestTooLarge, http.StatusRequestEntityTooLarge, apigen.ErrorCodeRequestTooLarge},
	{imagefile.ErrTooLarge, http.StatusRequestEntityTooLarge, apigen.ErrorCodePhotoTooLarge},
	{imagefile.ErrUnsupportedType, http.StatusUnsupportedMediaType, apigen.ErrorCodePhotoTypeUnsupported},
	{imagefile.ErrTooManyPixels, http.StatusUnprocessableEntity, apigen.ErrorCodePhotoTooManyPixels},
	{imagefile.ErrCorrupt, http.StatusUnprocessableEntity, apigen.ErrorCodePhotoCorrupt},
	{dinerphoto.ErrLimitReached, http.StatusTooManyRequests, apigen.ErrorCodePhotoLimitReached},
	{report.ErrLimitReached, http.StatusTooManyRequests, apigen.ErrorCodeReportLimitReached},
	{errRateLimited, http.StatusTooManyRequests, apigen.ErrorCodeRateLimited},
	{live.ErrTooManySockets, http.StatusTooManyRequests, apigen.ErrorCodeRateLimited},
	{googlemaps.ErrUnavailable, http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable},
	{identity.ErrUnavailable, http.StatusServiceUnavailable, apigen.ErrorCodeIdentityProviderUnavailable},
	{live.ErrShuttingDown, http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable},
	{objectstore.ErrUnavailable, http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable},
}

// mapError returns the status and body for err. A 5xx body never includes the underlying cause.
func mapError(err error) (int, apigen.Error) {
	for _, mapping := range errorMappings {
		if !errors.Is(err, mapping.err) {
			continue
		}
		if mapping.status >= http.StatusInternalServerError {
			err = mapping.err
		}
		return mapping.status, apigen.Error{Code: mapping.code, Message: err.Error()}
	}
	if database.IsUnavailable(err) {
		return mapError(errDatabaseUnavailable)
	}
	return http.StatusInternalServerError,
		apigen.Error{Code: apigen.ErrorCodeInternalError, Message: "internal server error"}
}

// abortWithError writes the response for err, and records err for the request log.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	switch {
	case c.Writer.Written():
		c.Abort()
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	default:
		c.AbortWithStatusJSON(mapError(err))
	}
}

func abortWithInvalidRequest(c *gin.Context, err error) {
	abortWithError(c, fmt.Errorf("%w: %w", errInvalidRequest, err))
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
