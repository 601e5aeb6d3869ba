package hours

import (
	"encoding/json"
	"slices"
)

// noClose stands for the absent Close of a packed period.
const noClose = -1

// packedPeriod holds the Open and the Close of a Period. Decoding two numbers is several times
// faster than decoding Google's nested objects, and a search decodes a thousand periods.
type packedPeriod [2]int64

// plainSchedule is Schedule without its JSON methods.
type plainSchedule Schedule

// storedSchedule is the JSON form of a Schedule. Each list of periods is either packed or plain.
type storedSchedule struct {
	plainSchedule
	PackedRegular []packedPeriod `json:"packedRegular,omitempty"`
	PackedCurrent []packedPeriod `json:"packedCurrent,omitempty"`
}

// MarshalJSON implements json.Marshaler.
func (s Schedule) MarshalJSON() ([]byte, error) {
	stored := storedSchedule{plainSchedule(s), packPeriods(s.Regular), packPeriods(s.Current)}
	// Slicing keeps the difference between a nil list and an empty one.
	stored.Regular, stored.Current = s.Regular[:0], s.Current[:0]
	return json.Marshal(stored)
}

// UnmarshalJSON implements json.Unmarshaler.
func (s *Schedule) UnmarshalJSON(data []byte) error {
	var stored storedSchedule
	if err := json.Unmarshal(data, &stored); err != nil {
		return err
	}
	*s = Schedule(stored.plainSchedule)
	s.Regular = appendUnpacked(s.Regular, stored.PackedRegular)
	s.Current = appendUnpacked(s.Current, stored.PackedCurrent)
	return nil
}

func packPeriods(periods []Period) []packedPeriod {
	packed := make([]packedPeriod, len(periods))
	for index, period := range periods {
		packed[index] = packedPeriod{packPoint(period.Open), noClose}
		if period.Close != nil {
			packed[index][1] = packPoint(*period.Close)
		}
	}
	return packed
}

func appendUnpacked(periods []Period, packed []packedPeriod) []Period {
	periods = slices.Grow(periods, len(packed))
	for _, points := range packed {
		period := Period{Open: unpackPoint(points[0])}
		if points[1] != noClose {
			period.Close = new(unpackPoint(points[1]))
		}
		periods = append(periods, period)
	}
	return periods
}

// packPoint returns the decimal digits YYYYMMDD T D HHMM: the date or zeros, 1 if point is
// truncated, the day of the week and the time.
func packPoint(point Point) int64 {
	digits := int64(point.Day*1e4 + point.Hour*100 + point.Minute)
	if point.Truncated {
		digits += 1e5
	}
	if date := point.Date; date != nil {
		digits += int64(date.Year*1e4+date.Month*100+date.Day) * 1e6
	}
	return digits
}

func unpackPoint(digits int64) Point {
	date, rest := int(digits/1e6), int(digits%1e6)
	point := Point{Truncated: rest >= 1e5, Day: rest / 1e4 % 10, Hour: rest / 100 % 100, Minute: rest % 100}
	if date != 0 {
		point.Date = &Date{Year: date / 1e4, Month: date / 100 % 100, Day: date % 100}
	}
	return point
}
