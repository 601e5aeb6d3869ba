package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

// newParameterError returns a 400 error that names a parameter and the start of its value.
func newParameterError(name, value, reason string) error {
	return fmt.Errorf("%w: parameter %.100q with value %.100q: %.500s",
		errInvalidRequest, name, value, reason)
}

// describeValidationError adds the parameter's value, which the validator's message omits.
func describeValidationError(err error, input *openapi3filter.RequestValidationInput) error {
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestErr || requestErr.Parameter == nil {
		return describeBodyError(err)
	}

	name := requestErr.Parameter.Name
	value := input.QueryParams.Get(name)
	if requestErr.Parameter.In == openapi3.ParameterInPath {
		value = input.PathParams[name]
	}

	reason := requestErr.Reason
	if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
		reason = schemaErr.Reason
	} else if requestErr.Err != nil {
		reason = requestErr.Err.Error()
	}
	return newParameterError(name, value, reason)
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
	return newParameterError(path, formatJSONValue(schemaErr.Value), schemaErr.Reason)
}

// formatJSONValue returns a string as it is, and any other decoded value as JSON.
func formatJSONValue(value any) string {
	if text, isText := value.(string); isText {
		return text
	}
	encoded, _ := json.Marshal(value)
	return string(encoded)
}
