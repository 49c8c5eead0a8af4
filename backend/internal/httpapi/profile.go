package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/deletion"
)

type profileHandlers struct {
	accounts  *account.Service
	deletions *deletion.Service
}

func (h profileHandlers) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	user, err := h.accounts.GetUser(ctx, actor)
	if err != nil {
		return nil, err
	}
	response, err := loadUserResponse(ctx, h.deletions, user)
	return api.GetCurrentUser200JSONResponse(response), err
}

func (h profileHandlers) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	prefs := getValue(request.Body.NotifyPrefs)
	user, err := h.accounts.UpdateProfile(ctx, actor, account.ProfileUpdate{
		DisplayName: request.Body.DisplayName,
		NotifyPrefs: account.NotifyPrefsUpdate{Low: prefs.Low, Medium: prefs.Medium, High: prefs.High},
	})
	if err != nil {
		return nil, err
	}
	response, err := loadUserResponse(ctx, h.deletions, user)
	return api.UpdateCurrentUser200JSONResponse(response), err
}

func (h profileHandlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	clientIP := getClientIP(ctx)
	ctx, actor := unwrapContext(ctx)
	err := h.accounts.ChangePassword(ctx, actor, account.PasswordChange{
		CurrentPassword: request.Body.CurrentPassword,
		NewPassword:     request.Body.NewPassword,
		ClientIP:        clientIP,
	})
	if err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, nil
}

// loadUserResponse adds the user's pending deletion request, if there is one.
func loadUserResponse(ctx context.Context, deletions *deletion.Service, user account.User) (api.User, error) {
	request, err := deletions.GetPendingRequest(ctx, user.ID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return buildUserResponse(user, nil), nil
	}
	if err != nil {
		return api.User{}, err
	}
	return buildUserResponse(user, new(buildDeletionResponse(request))), nil
}

func buildUserResponse(user account.User, deletionRequest *api.DeletionRequest) api.User {
	prefs := user.NotifyPrefs
	return api.User{
		ID:              user.ID,
		OrgID:           user.OrgID,
		Email:           user.Email,
		DisplayName:     user.DisplayName,
		Role:            api.Role(user.Role),
		NotifyPrefs:     api.NotifyPrefs{Low: prefs.Low, Medium: prefs.Medium, High: prefs.High},
		DeletionRequest: deletionRequest,
	}
}
