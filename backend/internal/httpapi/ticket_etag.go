package httpapi

import (
	"fmt"
	"strings"

	"snagline/internal/account"
)

// formatTicketETag returns a weak ETag, because the gzip and identity encodings share it.
func formatTicketETag(ticketVersion int, actor account.Actor) string {
	return fmt.Sprintf(`W/"%d-%d"`, ticketVersion, actor.NamesVersion)
}

// matchesETag applies the weak comparison of RFC 9110 to an If-None-Match header.
func matchesETag(ifNoneMatch, etag string) bool {
	for candidate := range strings.SplitSeq(ifNoneMatch, ",") {
		opaqueTag := strings.TrimPrefix(strings.TrimSpace(candidate), "W/")
		if opaqueTag == "*" || opaqueTag == strings.TrimPrefix(etag, "W/") {
			return true
		}
	}
	return false
}
