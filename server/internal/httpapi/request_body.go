package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"sumac/internal/imagefile"
)

const (
	// maxBodyBytes fits the largest valid batch of favorites.
	maxBodyBytes = 2 << 20
	// maxUploadBodyBytes fits the largest valid photo and the rest of its form.
	maxUploadBodyBytes = imagefile.MaxByteCount + 64<<10
)

// newOperationBodyLimiter returns a middleware that applies the body limit of each operation.
func newOperationBodyLimiter(operations operationIndex) gin.HandlerFunc {
	limitBody, limitUpload := newBodyLimiter(maxBodyBytes), newBodyLimiter(maxUploadBodyBytes)
	return func(c *gin.Context) {
		if isUpload(operations.findOperation(c).route) {
			limitUpload(c)
		} else {
			limitBody(c)
		}
	}
}

// newBodyLimiter returns a middleware that makes a read past maxBytes of the body fail.
func newBodyLimiter(maxBytes int64) gin.HandlerFunc {
	return func(c *gin.Context) { c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes) }
}

// describeBodyError returns the error for a body that could not be read or violates its schema.
func describeBodyError(err error) error {
	if sizeErr, isSizeErr := errors.AsType[*http.MaxBytesError](err); isSizeErr {
		return fmt.Errorf("%w: the limit is %d bytes", errRequestTooLarge, sizeErr.Limit)
	}
	schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaErr {
		return fmt.Errorf("%w: %.500s", errInvalidRequest, err.Error())
	}
	// The error of an allOf only wraps the one that names the field.
	if cause, hasCause := errors.AsType[*openapi3.SchemaError](schemaErr.Origin); hasCause {
		return describeBodyError(cause)
	}
	path := strings.Join(append([]string{"body"}, schemaErr.JSONPointer()...), ".")
	return newParameterError(path, fmt.Sprint(schemaErr.Value), schemaErr.Reason)
}

// sanitizeJSONBody rewrites a validated body with only the properties that schema declares.
// Otherwise "PLACEID", which the validator ignores, would reach a handler as placeId, because
// encoding/json matches names in any case. It also refuses NUL, which PostgreSQL cannot store.
func sanitizeJSONBody(request *http.Request, schema *openapi3.Schema) error {
	decoder := json.NewDecoder(request.Body)
	decoder.UseNumber()
	var body any
	if err := decoder.Decode(&body); err != nil {
		return describeBodyError(err)
	}
	if err := sanitizeValue(body, schema, "body"); err != nil {
		return err
	}
	sanitized, err := json.Marshal(body)
	request.Body = io.NopCloser(bytes.NewReader(sanitized))
	return err
}

func sanitizeValue(value any, schema *openapi3.Schema, path string) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return newParameterError(path, value, "must not contain NUL")
		}
	case []any:
		for index, item := range value {
			if err := sanitizeValue(item, schema.Items.Value, path+"."+strconv.Itoa(index)); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, member := range value {
			if property := findProperty(schema, name); property == nil {
				delete(value, name)
			} else if err := sanitizeValue(member, property.Value, path+"."+name); err != nil {
				return err
			}
		}
	}
	return nil
}

// findProperty returns nil unless schema, or a schema that it extends, declares name.
func findProperty(schema *openapi3.Schema, name string) *openapi3.SchemaRef {
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return schema.Properties[name]
}
