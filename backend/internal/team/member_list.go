package team

import (
	"context"
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/pagination"
	"snagline/internal/textinput"
)

// MemberQuery selects a page of members. Every term of Search must occur in the name or e-mail.
type MemberQuery struct {
	Search         string
	AssignableOnly bool
	Cursor         string
}

// MemberPage is a page of members, with the number of matches over all pages.
type MemberPage struct {
	pagination.Page[Member]
	TotalCount int
}

// ListMembers returns members in order of display name, ignoring case and accents.
func (s *Service) ListMembers(ctx context.Context, actor account.Actor, query MemberQuery) (MemberPage, error) {
	if err := actor.RequireSupervisor(); err != nil {
		return MemberPage{}, err
	}
	fieldErrors := apperror.FieldErrors{}
	query.Search = textinput.SearchRule.CleanText(query.Search, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return MemberPage{}, err
	}
	lastName, lastID, err := parseMemberCursor(query.Cursor)
	if err != nil {
		return MemberPage{}, err
	}

	var totalCount int64
	if err := s.selectMatching(ctx, actor.OrgID, query).Count(&totalCount).Error; err != nil {
		return MemberPage{}, fmt.Errorf("count members orgID=%s: %w", actor.OrgID, err)
	}
	var members []Member
	err = s.selectMatching(ctx, actor.OrgID, query).Scopes(selectMemberColumns).
		Where("(folded_name, id) > (?, ?)", lastName, lastID).
		Order("folded_name, id").Limit(pagination.FetchLimit).Find(&members).Error
	if err != nil {
		return MemberPage{}, fmt.Errorf("list members orgID=%s: %w", actor.OrgID, err)
	}
	return MemberPage{Page: pagination.NewPage(members, encodeMemberCursor), TotalCount: int(totalCount)}, nil
}

func (s *Service) selectMatching(ctx context.Context, orgID uuid.UUID, query MemberQuery) *gorm.DB {
	matches := account.SelectMembers(s.db.WithContext(ctx), orgID)
	if query.AssignableOnly {
		matches = matches.Where("role IN ?", []account.Role{account.RoleTechnician, account.RoleSupervisor})
	}
	for term := range strings.FieldsSeq(query.Search) {
		matches = matches.Where("folded_name LIKE ? OR email LIKE ?",
			database.BuildContainsPattern(textinput.FoldText(term)),
			database.BuildContainsPattern(account.NormaliseEmail(term)))
	}
	return matches
}

func encodeMemberCursor(member Member) string {
	return base64.RawURLEncoding.EncodeToString([]byte(member.ID.String() + " " + member.FoldedName))
}

// parseMemberCursor returns zero values, which precede every member, for an empty cursor.
func parseMemberCursor(cursor string) (foldedName string, id uuid.UUID, err error) {
	if cursor == "" {
		return "", uuid.Nil, nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(cursor)
	idText, foldedName, _ := strings.Cut(string(decoded), " ")
	id, parseErr := uuid.Parse(idText)
	if decodeErr != nil || parseErr != nil || !textinput.IsStorable(foldedName) {
		return "", uuid.Nil, pagination.NewCursorError()
	}
	return foldedName, id, nil
}
