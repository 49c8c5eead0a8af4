package push

import (
	"encoding/json"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/notification"
	"snagline/internal/ticket"
)

func TestComposeMessageDescribesEachKind(t *testing.T) {
	t.Parallel()
	cases := []struct {
		kind                        notification.Kind
		toValue, text, expectedBody string
	}{
		{"created", "", "", "Sam reported this · Room 204"},
		{"assignment", "", "", "Sam assigned this to you · Room 204"},
		{"status", "in_progress", "", "Sam changed the status to In-Progress"},
		{"priority", "high", "", "Sam changed the priority to High"},
		{"comment", "", "Valve\n\nreplaced", "Sam: Valve replaced"},
		{"reminder", "", "", "Nobody is assigned yet · Room 204"},
	}
	for _, testCase := range cases {
		message := composeMessage(deliveryDetails{
			Kind: testCase.kind, ToValue: testCase.toValue, Text: testCase.text, ActorName: "Sam", TicketLocation: "Room 204",
		})

		assert.Equal(t, testCase.expectedBody, message.Body)
	}
}

func TestComposeMessagePrefixesUrgentTitle(t *testing.T) {
	t.Parallel()

	message := composeMessage(deliveryDetails{Priority: ticket.PriorityUrgent, TicketNumber: 7, TicketTitle: "Gas smell"})

	assert.Equal(t, "Urgent: #7 Gas smell", message.Title)
}

func TestComposeMessageTruncatesCommentAtCodePoint(t *testing.T) {
	t.Parallel()

	message := composeMessage(deliveryDetails{Kind: "comment", ActorName: "Sam", Text: strings.Repeat("🔧", 141)})

	assert.Equal(t, "Sam: "+strings.Repeat("🔧", 140)+"…", message.Body)
}

func TestLongestMessageFitsPayloadLimit(t *testing.T) {
	t.Parallel()
	// JSON encodes "<" in 6 bytes, the most for any code point.
	message := composeMessage(deliveryDetails{
		Kind: "comment", Priority: ticket.PriorityUrgent, TicketNumber: math.MaxInt32,
		TicketTitle: strings.Repeat("<", 80), ActorName: strings.Repeat("<", 80), Text: strings.Repeat("<", 2000),
	})

	fcmPayload, fcmErr := json.Marshal(buildFCMRequest(androidDevice, message))
	apnsPayload, apnsErr := json.Marshal(new(apnsSender).buildNotification(iosDevice, message))

	require.NoError(t, fcmErr)
	require.NoError(t, apnsErr)
	assert.LessOrEqual(t, max(len(fcmPayload), len(apnsPayload)), 4096)
}
