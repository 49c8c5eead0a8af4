package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/deletion"
)

type sessionHandlers struct {
	accounts  *account.Service
	deletions *deletion.Service
}

func (h sessionHandlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	clientIP := getClientIP(ctx)
	ctx, _ = unwrapContext(ctx)
	login, err := h.accounts.SignUp(ctx, account.SignUpInput{
		Email:            request.Body.Email,
		Password:         request.Body.Password,
		DisplayName:      request.Body.DisplayName,
		OrganisationName: getValue(request.Body.OrganisationName),
		InviteCode:       getValue(request.Body.InviteCode),
		ClientIP:         clientIP,
	})
	if err != nil {
		return nil, err
	}
	return api.SignUp201JSONResponse{Token: login.Token, User: buildUserResponse(login.User, nil)}, nil
}

func (h sessionHandlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	clientIP := getClientIP(ctx)
	ctx, _ = unwrapContext(ctx)
	login, err := h.accounts.SignIn(ctx, account.SignInInput{
		Email:    request.Body.Email,
		Password: request.Body.Password,
		ClientIP: clientIP,
	})
	if err != nil {
		return nil, err
	}
	user, err := loadUserResponse(ctx, h.deletions, login.User)
	if err != nil {
		return nil, err
	}
	return api.SignIn200JSONResponse{Token: login.Token, User: user}, nil
}

func (h sessionHandlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.accounts.SignOut(ctx, actor); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func (h sessionHandlers) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	clientIP := getClientIP(ctx)
	ctx, _ = unwrapContext(ctx)
	err := h.accounts.ResetPassword(ctx, account.PasswordReset{
		Email:       request.Body.Email,
		ResetCode:   request.Body.ResetCode,
		NewPassword: request.Body.NewPassword,
		ClientIP:    clientIP,
	})
	if err != nil {
		return nil, err
	}
	return api.ResetPassword204Response{}, nil
}
