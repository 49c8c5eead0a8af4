package database

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// buildLiteralLimit replaces GORM's LIMIT, which is a parameter. A generic plan estimates such a
// limit at a tenth of all rows, and so can prefer sorting them to reading one page from an index.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, isLimit := limitClause.Expression.(clause.Limit)
	if isLimit && limit.Limit != nil && *limit.Limit >= 0 && limit.Offset == 0 {
		limitClause.Expression = clause.Expr{SQL: "LIMIT " + strconv.Itoa(*limit.Limit)}
	}
	limitClause.Build(builder)
}
