package httpapi

// mapSlice converts each item. The result is never nil, because a nil slice is sent as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// omitZero returns nil for the zero value, so that an optional field is left out.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
