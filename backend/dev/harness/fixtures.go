package harness

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"snagline/api"
)

// Password is the password of every user from NewSignUpRequest.
const Password = "harness password"

// NewSignUpRequest signs up a new user. A nil inviteCode also creates an organisation.
func NewSignUpRequest(inviteCode *string) Request {
	input := api.SignUpInput{
		Email: uuid.NewString() + "@site.example", Password: Password, DisplayName: "Robin Okafor", InviteCode: inviteCode,
	}
	if inviteCode == nil {
		input.OrganisationName = new("Harbour Works")
	}
	return NewRequest("", http.MethodPost, "/auth/signup", input)
}

// CreateOrganisation signs up the supervisor of a new organisation.
func CreateOrganisation(ctx context.Context, replica *Replica) (supervisor api.Session, inviteCode *string, err error) {
	if supervisor, err = FetchJSON[api.Session](ctx, replica, NewSignUpRequest(nil)); err != nil {
		return api.Session{}, nil, err
	}
	organisation, err := FetchJSON[api.Organisation](ctx, replica, NewGetRequest(supervisor.Token, "/organisation"))
	return supervisor, organisation.InviteCode, err
}

// NewPushTokenRequest registers an Android device whose push token is the user's ID.
func NewPushTokenRequest(session api.Session) Request {
	input := api.PushTokenInput{Token: session.User.ID.String(), Platform: "android"}
	return NewRequest(session.Token, http.MethodPut, "/me/push-token", input)
}

// NewRoleRequest changes a member's role.
func NewRoleRequest(token string, memberID uuid.UUID, role api.Role) Request {
	return NewRequest(token, http.MethodPatch, "/members/"+memberID.String(), api.MemberUpdate{Role: role})
}

// The text of every ticket from NewTicketRequest.
const (
	TicketTitle       = "Water leaking from the boiler"
	TicketLocation    = "Building 7, plant room"
	TicketDescription = "There is a puddle under the return pipe. We isolated the supply this morning."
)

// NewTicketRequest reports a ticket of medium priority.
func NewTicketRequest(token string, clientID uuid.UUID) Request {
	return NewRequest(token, http.MethodPost, "/tickets", api.TicketInput{
		ClientID: clientID, Title: TicketTitle, Location: TicketLocation, Description: new(TicketDescription), Category: "plumbing",
	})
}

// NewEventRequest adds an event to a ticket.
func NewEventRequest(token string, ticketID uuid.UUID, event api.TicketEventInput) Request {
	return NewRequest(token, http.MethodPost, "/tickets/"+ticketID.String()+"/events", event)
}
