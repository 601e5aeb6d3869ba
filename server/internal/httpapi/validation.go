package httpapi

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

// newRequestValidator returns a middleware that refuses requests that violate openapi.yaml. It
// applies only to generated routes.
func newRequestValidator(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := validateRequest(c, operations.findOperation(c).route); err != nil {
			abortWithError(c, err)
		}
	}
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	// URL.Query silently drops a malformed pair, which would leave a search unfiltered.
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return fmt.Errorf("%w: query string %.200q: %w", errInvalidRequest, c.Request.URL.RawQuery, err)
	}
	if err := validateQuery(query, route.Operation.Parameters); err != nil {
		return err
	}

	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		Route:       route,
		QueryParams: query,
		PathParams:  map[string]string{},
		// The validator would hold several copies of a file in memory.
		Options: &openapi3filter.Options{ExcludeRequestBody: isUpload(route)},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		return describeValidationError(err, input)
	}
	if body := route.Operation.RequestBody; body != nil && body.Value.Content[gin.MIMEJSON] != nil {
		return sanitizeJSONBody(c.Request, body.Value.Content[gin.MIMEJSON].Schema.Value)
	}
	return nil
}

// validateQuery makes the checks that the OpenAPI validator omits.
func validateQuery(query url.Values, declared openapi3.Parameters) error {
	for _, name := range slices.Sorted(maps.Keys(query)) {
		value := strings.Join(query[name], ",")
		switch {
		case declared.GetByInAndName(openapi3.ParameterInQuery, name) == nil:
			return newParameterError(name, value, "unknown parameter")
		case len(query[name]) > 1:
			return newParameterError(name, value, "must not be repeated")
		case !utf8.ValidString(value) || strings.ContainsRune(value, 0):
			return newParameterError(name, value, "must be valid UTF-8 without NUL")
		}
	}
	return nil
}
