package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/team"
)

type memberHandlers struct {
	team *team.Service
}

func (h memberHandlers) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	page, err := h.team.ListMembers(ctx, actor, team.MemberQuery{
		Search:         getValue(request.Params.Q),
		AssignableOnly: getValue(request.Params.Assignable),
		Cursor:         getValue(request.Params.Cursor),
	})
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, buildMemberResponse)
	return api.ListMembers200JSONResponse{Items: items, NextCursor: page.NextCursor, TotalCount: page.TotalCount}, nil
}

func (h memberHandlers) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	member, err := h.team.ChangeRole(ctx, actor, request.ID, account.Role(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.UpdateMember200JSONResponse(buildMemberResponse(member)), nil
}

func (h memberHandlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.team.RemoveMember(ctx, actor, request.ID); err != nil {
		return nil, err
	}
	return api.RemoveMember204Response{}, nil
}

func (h memberHandlers) CreateResetCode(ctx context.Context, request api.CreateResetCodeRequestObject) (api.CreateResetCodeResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	issued, err := h.team.IssueResetCode(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateResetCode201JSONResponse{ResetCode: issued.Code, ExpiresAt: issued.ExpiresAt}, nil
}

func buildMemberResponse(member team.Member) api.Member {
	return api.Member{
		ID:                member.ID,
		Email:             member.Email,
		DisplayName:       member.DisplayName,
		Role:              api.Role(member.Role),
		ActiveTicketCount: member.ActiveTicketCount,
	}
}
