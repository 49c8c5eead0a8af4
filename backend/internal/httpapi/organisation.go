package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/team"
)

type organisationHandlers struct {
	team *team.Service
}

func (h organisationHandlers) GetOrganisation(ctx context.Context, _ api.GetOrganisationRequestObject) (api.GetOrganisationResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	organisation, err := h.team.GetOrganisation(ctx, actor)
	if err != nil {
		return nil, err
	}
	return api.GetOrganisation200JSONResponse(buildOrganisationResponse(organisation)), nil
}

func (h organisationHandlers) UpdateOrganisation(ctx context.Context, request api.UpdateOrganisationRequestObject) (api.UpdateOrganisationResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	minutes := getValue(request.Body.ResolutionMinutes)
	organisation, err := h.team.UpdateOrganisation(ctx, actor, team.OrganisationUpdate{
		Name:            request.Body.Name,
		EmergencyNumber: request.Body.EmergencyNumber,
		ResolutionMinutes: team.ResolutionMinutesUpdate{
			Low: minutes.Low, Medium: minutes.Medium, High: minutes.High, Urgent: minutes.Urgent,
		},
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateOrganisation200JSONResponse(buildOrganisationResponse(organisation)), nil
}

func (h organisationHandlers) ReplaceInviteCode(ctx context.Context, _ api.ReplaceInviteCodeRequestObject) (api.ReplaceInviteCodeResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	organisation, err := h.team.ReplaceInviteCode(ctx, actor)
	if err != nil {
		return nil, err
	}
	return api.ReplaceInviteCode200JSONResponse(buildOrganisationResponse(organisation)), nil
}

func buildOrganisationResponse(organisation account.Organisation) api.Organisation {
	minutes := organisation.ResolutionMinutes
	response := api.Organisation{
		ID:              organisation.ID,
		Name:            organisation.Name,
		EmergencyNumber: organisation.EmergencyNumber,
		ResolutionMinutes: api.ResolutionMinutes{
			Low: minutes.Low, Medium: minutes.Medium, High: minutes.High, Urgent: minutes.Urgent,
		},
	}
	if organisation.InviteCode != "" {
		response.InviteCode = &organisation.InviteCode
	}
	return response
}
