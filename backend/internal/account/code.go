package account

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"unicode"
)

const (
	// codeAlphabet omits the look-alike characters 0, O, 1, I and L.
	codeAlphabet     = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
	inviteCodeLength = 6
	resetCodeLength  = 8
)

// generateCode uses rejection sampling, so that every character of codeAlphabet is equally likely.
func generateCode(length int) string {
	code := make([]byte, 0, length)
	candidate := make([]byte, 1)
	for len(code) < length {
		rand.Read(candidate)
		if strings.IndexByte(codeAlphabet, candidate[0]) >= 0 {
			code = append(code, candidate[0])
		}
	}
	return string(code)
}

// normaliseCode returns code in upper case, without white space, dashes or the invisible
// formatting characters that messaging apps add to copied text.
func normaliseCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}

// hashSecret returns the stored form of a session token or reset code.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
