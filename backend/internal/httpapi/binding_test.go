package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"snagline/internal/server/servertest"
)

// buildMalformedValues returns values that cannot be decoded into schema's Go type.
func buildMalformedValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "uuid" || schema.Format == "date-time":
		return []any{7, "malformed", ""}
	case schema.Items != nil && schema.Items.Value.Format == "uuid":
		return []any{7, []string{"malformed"}}
	default:
		return []any{7}
	}
}

func TestEveryMalformedBodyFieldIsNamed(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for _, route := range loadRoutes(t) {
		for name, property := range route.getBodyProperties() {
			t.Run(route.OperationID+"/"+name, func(t *testing.T) {
				for _, value := range buildMalformedValues(property.Value) {
					client.ForTest(t).SendJSON(route.method, route.buildPath(uuid.New()), jsonObject{name: value}).RequireFieldError(name)
				}
			})
		}
	}
}

func TestEveryMalformedParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for _, route := range loadRoutes(t) {
		for _, parameter := range route.Parameters {
			if parameter.Value.In == openapi3.ParameterInHeader {
				continue
			}
			name := parameter.Value.Name
			t.Run(route.OperationID+"/"+name, func(t *testing.T) {
				for _, value := range []string{"a%00b", "%FF"} {
					client.ForTest(t).SendJSON(route.method, route.buildPath(value)+"?"+name+"="+value, nil).RequireFieldError(name)
				}
			})
		}
	}
}

func TestMalformedQueryPairIsRejectedRatherThanIgnored(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for _, value := range []string{"100%", "a;b"} {
		client.Get("/tickets?scope=all&q=" + value).RequireFieldError("q")
	}
}

func TestEveryJSONRouteRejectsUnreadableBody(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for _, route := range loadRoutes(t) {
		if route.getBodyProperties() == nil {
			continue
		}
		for _, body := range []string{"{", "[]", `"text"`, "{} trailing", "{\"text\":\"\xff\"}", strings.Repeat("[", 20_000)} {
			request := client.NewRequest(route.method, route.buildPath(uuid.New()), strings.NewReader(body))

			client.Do(request).RequireFieldError("body")
		}
	}
}

func TestEveryMissingRequiredFieldIsNamed(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for _, route := range loadRoutes(t) {
		if route.getBodyProperties() == nil {
			continue
		}
		for _, name := range route.RequestBody.Value.Content["application/json"].Schema.Value.Required {
			t.Run(route.OperationID+"/"+name, func(t *testing.T) {
				client.ForTest(t).SendJSON(route.method, route.buildPath(uuid.New()), jsonObject{}).RequireFieldError(name)
			})
		}
	}
}

func TestJSONBodyIsLimitedTo64KiB(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	for byteCount, expectedStatus := range map[int]int{65_536: http.StatusOK, 65_537: http.StatusRequestEntityTooLarge} {
		body := "{}" + strings.Repeat(" ", byteCount-2)

		client.Do(client.NewRequest(http.MethodPatch, "/me", strings.NewReader(body))).RequireStatus(expectedStatus)
	}
}
