package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// sanitizeJSONBody rewrites a validated body with only the properties that schema declares.
// Otherwise "PLACEID", which the validator ignores, would reach a handler as placeId, because
// encoding/json matches names in any case. It also refuses NUL, which PostgreSQL cannot store.
func sanitizeJSONBody(request *http.Request, schema *openapi3.Schema) error {
	encoded, err := io.ReadAll(request.Body)
	if err != nil {
		return describeBodyError(err)
	}
	var body any
	if err := json.Unmarshal(encoded, &body); err != nil {
		return newParameterError("body", string(encoded), err.Error())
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
