package rulebased

import (
	"bytes"
	_ "embed"
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

//go:embed testdata/reports.txt
var labelledReportsFile []byte

type labelledReport struct {
	category, location, text string
}

func loadLabelledReports(t *testing.T, isIncluded func(labelledReport) bool) []labelledReport {
	t.Helper()
	reader := csv.NewReader(bytes.NewReader(labelledReportsFile))
	reader.Comma, reader.Comment = '|', '#'
	rows, err := reader.ReadAll()
	require.NoError(t, err)

	var reports []labelledReport
	for _, row := range rows {
		if report := (labelledReport{row[0], row[1], row[2]}); isIncluded(report) {
			reports = append(reports, report)
		}
	}
	return reports
}

func measureAccuracy(t *testing.T, reports []labelledReport, isCorrect func(labelledReport) bool) float64 {
	t.Helper()
	correctCount := 0
	for _, report := range reports {
		if isCorrect(report) {
			correctCount++
		} else {
			t.Logf("incorrect: expected=%+v actual=%+v", report, generateDraft(t, report.text))
		}
	}
	t.Logf("%d of %d correct", correctCount, len(reports))
	return float64(correctCount) / float64(len(reports))
}

func TestCategoryAccuracy(t *testing.T) {
	reports := loadLabelledReports(t, func(labelledReport) bool { return true })

	accuracy := measureAccuracy(t, reports, func(report labelledReport) bool {
		return string(generateDraft(t, report.text).Category) == report.category
	})

	assert.GreaterOrEqual(t, accuracy, 0.8)
}

func TestLocationAccuracy(t *testing.T) {
	reports := loadLabelledReports(t, func(report labelledReport) bool { return report.location != "" })

	accuracy := measureAccuracy(t, reports, func(report labelledReport) bool {
		return strings.Contains(foldCase(generateDraft(t, report.text).Location), foldCase(report.location))
	})

	assert.GreaterOrEqual(t, accuracy, 0.9)
}

func TestLabelledReportsWithoutLocationGetNone(t *testing.T) {
	for _, report := range loadLabelledReports(t, func(report labelledReport) bool { return report.location == "" }) {
		assert.Empty(t, generateDraft(t, report.text).Location, "text=%q", report.text)
	}
}
