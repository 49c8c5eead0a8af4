package ticket

var statusLabels = map[Status]string{
	StatusOpen:       "Open",
	StatusInProgress: "In-Progress",
	StatusResolved:   "Resolved",
	StatusClosed:     "Closed",
}

// GetLabel returns the name that users see.
func (s Status) GetLabel() string {
	return statusLabels[s]
}

var priorityLabels = map[Priority]string{
	PriorityLow:    "Low",
	PriorityMedium: "Medium",
	PriorityHigh:   "High",
	PriorityUrgent: "Urgent",
}

// GetLabel returns the name that users see.
func (p Priority) GetLabel() string {
	return priorityLabels[p]
}

var categoryLabels = map[Category]string{
	CategoryElectrical: "Electrical",
	CategoryPlumbing:   "Plumbing",
	CategoryHVAC:       "HVAC",
	CategoryCleaning:   "Cleaning",
	CategorySecurity:   "Security",
	CategoryStructural: "Structural",
	CategoryIT:         "IT",
	CategoryOther:      "Other",
}

// GetLabel returns the name that users see.
func (c Category) GetLabel() string {
	return categoryLabels[c]
}

var sourceLabels = map[Source]string{
	SourceForm:   "Form",
	SourceAIChat: "Quick chat",
}

// GetLabel returns the name that users see.
func (s Source) GetLabel() string {
	return sourceLabels[s]
}
