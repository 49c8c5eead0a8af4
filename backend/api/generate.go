// Package api holds the request types, response types and Gin routes that are generated from
// openapi.yaml.
package api

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml
