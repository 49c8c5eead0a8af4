package export

import "snagline/internal/ticket"

var statusLabels = map[ticket.Status]string{
	ticket.StatusOpen:       "Open",
	ticket.StatusInProgress: "In-Progress",
	ticket.StatusResolved:   "Resolved",
	ticket.StatusClosed:     "Closed",
}

var priorityLabels = map[ticket.Priority]string{
	ticket.PriorityLow:    "Low",
	ticket.PriorityMedium: "Medium",
	ticket.PriorityHigh:   "High",
	ticket.PriorityUrgent: "Urgent",
}

var categoryLabels = map[ticket.Category]string{
	ticket.CategoryElectrical: "Electrical",
	ticket.CategoryPlumbing:   "Plumbing",
	ticket.CategoryHVAC:       "HVAC",
	ticket.CategoryCleaning:   "Cleaning",
	ticket.CategorySecurity:   "Security",
	ticket.CategoryStructural: "Structural",
	ticket.CategoryIT:         "IT",
	ticket.CategoryOther:      "Other",
}

var sourceLabels = map[ticket.Source]string{
	ticket.SourceForm:   "Form",
	ticket.SourceAIChat: "Quick chat",
}
