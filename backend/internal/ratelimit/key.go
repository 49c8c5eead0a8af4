package ratelimit

import (
	"crypto/sha256"
	"net/netip"
)

// One subscriber usually controls a whole IPv6 /64.
const ipv6PrefixLength = 64

// Kind is the secret that an attempt guesses. Each kind has its own counters.
type Kind string

// The kinds of attempt.
const (
	KindSignIn         Kind = "sign_in"
	KindPasswordChange Kind = "password_change"
	KindResetCode      Kind = "reset_code"
	KindInviteCode     Kind = "invite_code"
)

// Key identifies the counters of an attempt.
type Key struct {
	Kind Kind
	// Email must be normalised.
	Email    string
	ClientIP netip.Addr
}

func (k Key) formatAddress() string {
	address := k.ClientIP.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return address.String()
}

// hashEmail keeps addresses, and passwords typed into the wrong field, out of the table.
func hashEmail(email string) []byte {
	hash := sha256.Sum256([]byte(email))
	return hash[:]
}
