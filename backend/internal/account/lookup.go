package account

import (
	"context"
	"fmt"
)

// Match is an account that an operator's search found.
type Match struct {
	User
	OrganisationName string
}

// FindAccounts returns the active and removed accounts with an e-mail address or ID, in all
// organisations, oldest first. Only operator commands may call it.
func (s *Service) FindAccounts(ctx context.Context, emailOrID string) ([]Match, error) {
	var matches []Match
	err := s.db.WithContext(ctx).Model(&User{}).
		Select("users.*, organisations.name AS organisation_name").
		Joins("JOIN organisations ON organisations.id = users.org_id").
		Where("users.state <> ? AND ? IN (users.email, users.id::text)", StateDeleted, NormaliseEmail(emailOrID)).
		Order("users.created_at").Find(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("find accounts: %w", err)
	}
	return matches, nil
}
