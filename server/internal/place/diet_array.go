package place

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"sumac/internal/diet"
	"sumac/internal/sliceutil"
)

// DietArray is a list of diets in a text[] column. No diet's name needs quoting in an array literal.
type DietArray []diet.Diet

// Value implements driver.Valuer.
func (a DietArray) Value() (driver.Value, error) {
	names := sliceutil.Map(a, func(element diet.Diet) string { return string(element) })
	return "{" + strings.Join(names, ",") + "}", nil
}

// Scan implements sql.Scanner.
func (a *DietArray) Scan(source any) error {
	literal, isString := source.(string)
	if !isString {
		return fmt.Errorf("scan DietArray: source has type %T, expected string", source)
	}
	*a = DietArray{}
	for name := range strings.SplitSeq(strings.Trim(literal, "{}"), ",") {
		if name != "" {
			*a = append(*a, diet.Diet(name))
		}
	}
	return nil
}
