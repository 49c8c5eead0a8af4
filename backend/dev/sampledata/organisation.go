package sampledata

import (
	"context"

	"snagline/internal/account"
	"snagline/internal/team"
)

func (s *seeder) createOrganisation(ctx context.Context) error {
	creator, err := s.signUpMember(ctx, s.organisation.Members[0], account.SignUpInput{OrganisationName: s.organisation.Name})
	if err != nil {
		return err
	}
	update := team.OrganisationUpdate{EmergencyNumber: &s.organisation.EmergencyNumber}
	organisation, err := s.services.Team.UpdateOrganisation(ctx, creator, update)
	if err != nil {
		return err
	}
	for _, member := range s.organisation.Members[1:] {
		actor, err := s.signUpMember(ctx, member, account.SignUpInput{InviteCode: organisation.InviteCode})
		if err != nil {
			return err
		}
		if _, err := s.services.Team.ChangeRole(ctx, creator, actor.UserID, member.Role); err != nil {
			return err
		}
	}
	return nil
}

// signUpMember records the member's actor with the role that they are about to be given.
func (s *seeder) signUpMember(ctx context.Context, member Member, input account.SignUpInput) (account.Actor, error) {
	input.Email, input.Password, input.DisplayName = member.GetEmail(), Password, member.Name
	login, err := s.services.Accounts.SignUp(ctx, input)
	if err != nil {
		return account.Actor{}, err
	}
	actor, err := s.services.Accounts.Authenticate(ctx, login.Token)
	if err != nil {
		return account.Actor{}, err
	}
	actor.Role = member.Role
	s.actorsByLogin[member.Login] = actor
	return actor, nil
}
