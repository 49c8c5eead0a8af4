package httpapi

// mapSlice never returns nil, so an empty result is encoded as [] rather than null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// getValue returns the value of an optional field, or the zero value if it is absent.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
