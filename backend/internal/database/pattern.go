package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns the LIKE pattern that matches term as a literal substring.
func BuildContainsPattern(term string) string {
	return "%" + likeEscaper.Replace(term) + "%"
}
