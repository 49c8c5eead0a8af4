package httpapi_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

// route is an operation of openapi.yaml.
type route struct {
	*openapi3.Operation
	method string
	path   string
}

func loadRoutes(t *testing.T) []route {
	t.Helper()
	specification, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var routes []route
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			routes = append(routes, route{Operation: operation, method: method, path: path})
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func (r route) isPublic() bool {
	return r.Security != nil && len(*r.Security) == 0
}

func (r route) hasID() bool {
	return strings.Contains(r.path, "{id}")
}

func (r route) buildPath(id any) string {
	return strings.Replace(r.path, "{id}", fmt.Sprint(id), 1)
}

// getBodyProperties returns nil unless the route takes a JSON body.
func (r route) getBodyProperties() openapi3.Schemas {
	if r.RequestBody == nil || r.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return r.RequestBody.Value.Content["application/json"].Schema.Value.Properties
}
