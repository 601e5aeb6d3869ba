package fakegoogle

import (
	"net/http"
	"reflect"
	"strings"
)

// fieldMask maps the index of each selected struct field to the mask of that field's own fields.
// A nil mask selects everything.
type fieldMask map[int]fieldMask

// parseFieldMask resolves the request's X-Goog-FieldMask against the JSON names of Response.
func parseFieldMask[Response any](request *http.Request) (fieldMask, error) {
	header := request.Header.Get(fieldMaskHeader)
	if header == "" {
		return nil, newInvalidArgument("FieldMask is a required parameter. Set the %s header.", fieldMaskHeader)
	}
	var mask fieldMask
	if header == "*" {
		return mask, nil
	}
	mask = fieldMask{}
	for path := range strings.SplitSeq(header, ",") {
		if !mask.addPath(reflect.TypeFor[Response](), path) {
			return nil, newInvalidArgument("Cannot find matching fields for path '%s'.", path)
		}
	}
	return mask, nil
}

// addPath selects the dotted path, and reports whether parent has it.
func (m fieldMask) addPath(parent reflect.Type, path string) bool {
	for parent.Kind() == reflect.Pointer || parent.Kind() == reflect.Slice {
		parent = parent.Elem()
	}
	if parent.Kind() != reflect.Struct {
		return false
	}
	name, subpath, hasSubpath := strings.Cut(path, ".")
	for index := range parent.NumField() {
		field := parent.Field(index)
		if jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ","); jsonName != name {
			continue
		}
		if !hasSubpath || subpath == "*" {
			m[index] = nil
			return true
		}
		if _, isSelected := m[index]; !isSelected {
			m[index] = fieldMask{}
		}
		if m[index] == nil {
			// The whole field is already selected, so subpath is only validated.
			return fieldMask{}.addPath(field.Type, subpath)
		}
		return m[index].addPath(field.Type, subpath)
	}
	return false
}

// applyMask zeroes the fields of response that mask does not select.
func applyMask[Response any](mask fieldMask, response Response) Response {
	mask.zeroUnselected(reflect.ValueOf(&response))
	return response
}

func (m fieldMask) zeroUnselected(value reflect.Value) {
	value = reflect.Indirect(value)
	if m == nil || !value.IsValid() {
		return
	}
	if value.Kind() == reflect.Slice {
		for index := range value.Len() {
			m.zeroUnselected(value.Index(index))
		}
		return
	}
	for index := range value.NumField() {
		if submask, isSelected := m[index]; isSelected {
			submask.zeroUnselected(value.Field(index))
		} else {
			value.Field(index).SetZero()
		}
	}
}
