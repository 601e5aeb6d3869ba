package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"sumac/internal/apigen"
)

// operation is what openapi.yaml says about one generated route.
type operation struct {
	route *routers.Route
	// Both are false for an operation without security, which ignores the token.
	acceptsSession   bool
	acceptsAnonymous bool
}

// operationIndex keys each operation by its method and Gin pattern, as in "GET /places/:placeId".
type operationIndex map[string]operation

// loadOperations parses the document once. The routers of a process share the result and only read it.
var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	spec, err := apigen.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPattern.Replace(path)] = newOperation(&routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: new(*definition),
			})
		}
	}
	return operations, nil
})

// newOperation moves the security requirements out of route. The validator would answer a failed
// one with 400, skip an optional token, and consume the body of a request whose token is optional.
func newOperation(route *routers.Route) operation {
	result := operation{route: route}
	for _, requirement := range getOrDefault(route.Operation.Security, nil) {
		if len(requirement) == 0 {
			result.acceptsAnonymous = true
		} else {
			result.acceptsSession = true
		}
	}
	route.Operation.Security = nil
	return result
}

func (i operationIndex) findOperation(c *gin.Context) operation {
	return i[c.Request.Method+" "+c.FullPath()]
}

func isUpload(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content[gin.MIMEMultipartPOSTForm] != nil
}
