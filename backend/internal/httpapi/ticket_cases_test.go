package httpapi_test

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

// readCaseTable reads a table that the app's tests also run, which keeps both copies of a rule equal.
func readCaseTable(t *testing.T, fileName string, table any) {
	t.Helper()
	content, err := fs.ReadFile(os.DirFS("../../api/testdata"), fileName)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, table))
}

func TestTicketValidationFollowsCaseTable(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var table struct {
		Fields map[string][]struct {
			Name, Text  string
			RepeatCount int
			IsValid     bool
		}
	}
	readCaseTable(t, "ticket-validation.json", &table)
	require.NotEmpty(t, table.Fields)

	for field, testCases := range table.Fields {
		for _, testCase := range testCases {
			t.Run(field+"/"+testCase.Name, func(t *testing.T) {
				text := strings.Repeat(testCase.Text, max(testCase.RepeatCount, 1))

				apiField, responses := sendTextToEachRoute(fixture.reporter.ForTest(t), field, text)

				for _, response := range responses {
					if testCase.IsValid {
						response.RequireStatus(http.StatusCreated)
					} else {
						response.RequireFieldError(apiField)
					}
				}
			})
		}
	}
}

func sendTextToEachRoute(client *servertest.Client, field, text string) (apiField string, responses []*servertest.Response) {
	if field == "comment" {
		return "text", []*servertest.Response{sendEvent(client, reportTicket(client), buildComment(text))}
	}
	responses = append(responses, client.Post("/tickets", buildTicketInput().withField(field, text)))
	if field != "location" {
		responses = append(responses, sendEvent(client, reportTicket(client), buildEdit("Leak").withField(field, text)))
	}
	return field, responses
}

type ticketStateCase struct {
	Status     api.TicketStatus
	IsAssigned bool
	// Expected holds one HTTP status per action, by the caller's role and relation to the ticket.
	Expected map[api.Role]map[string][]int
}

func TestTicketActionsFollowCaseTable(t *testing.T) {
	t.Parallel()
	var table struct {
		Actions []jsonObject
		States  []ticketStateCase
	}
	readCaseTable(t, "ticket-actions.json", &table)
	require.NotEmpty(t, table.States)

	for _, state := range table.States {
		t.Run(fmt.Sprintf("%s isAssigned=%t", state.Status, state.IsAssigned), func(t *testing.T) {
			t.Parallel()
			fixture := startOrganisation(t)
			for role, statusesByRelation := range state.Expected {
				for relation, expected := range statusesByRelation {
					actual := fixture.sendActions(table.Actions, state, role, relation)

					assert.Equal(t, expected, actual, "role=%s relation=%s", role, relation)
				}
			}
		})
	}
}

// sendActions sends each action to a ticket of its own, and returns the HTTP statuses.
func (f organisationFixture) sendActions(actions []jsonObject, state ticketStateCase, role api.Role, relation string) []int {
	// The caller gets their role last, because a reporter keeps assignments but cannot receive one.
	caller := f.supervisor.AddMember("Caller", account.RoleTechnician)
	tickets := make([]api.Ticket, len(actions))
	for index := range tickets {
		tickets[index] = f.prepareRelatedTicket(state, caller, relation)
	}
	f.setRole(caller, role)

	statuses := make([]int, len(actions))
	for index, action := range actions {
		event := action.withField("clientId", uuid.New())
		switch action["type"] {
		case "status_changed":
			event["fromValue"] = state.Status
		case "assigned":
			event["toValue"] = f.technician.User.ID
		}
		statuses[index] = sendEvent(caller, tickets[index], event).Status
	}
	return statuses
}

func (f organisationFixture) prepareRelatedTicket(state ticketStateCase, caller *servertest.Client, relation string) api.Ticket {
	author, assignee := f.reporter, f.supervisor
	if relation == "author" || relation == "author_and_assignee" {
		author = caller
	}
	if relation == "assignee" || relation == "author_and_assignee" {
		assignee = caller
	}
	ticket := reportTicket(author)
	if relation == "former_assignee" {
		addEvent(f.supervisor, ticket, buildAssignment(caller))
	}
	if state.IsAssigned {
		addEvent(f.supervisor, ticket, buildAssignment(assignee))
	} else if state.Status == api.TicketStatusClosed {
		ticket = addEvent(f.supervisor, ticket, buildStatusChange("open", "closed").withField("text", "Duplicate"))
	}
	return f.advanceStatus(ticket, state.Status)
}
