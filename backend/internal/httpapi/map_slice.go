package httpapi

// mapSlice never returns nil, so an empty result is encoded as [] rather than null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
