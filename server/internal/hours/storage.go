package hours

import (
	"encoding/json"
	"time"

	"sumac/internal/sliceutil"
)

// noClose stands for the absent Close of a packed period.
const noClose = -1

// packedPeriod holds the Open and the Close of a Period. Decoding two numbers is several times
// faster than decoding Google's nested objects, and a search decodes a thousand periods.
type packedPeriod [2]int64

// storedSchedule is the JSON form of a Schedule.
type storedSchedule struct {
	TimeZone      string         `json:"timeZone"`
	PackedRegular []packedPeriod `json:"packedRegular,omitzero"`
	PackedCurrent []packedPeriod `json:"packedCurrent,omitzero"`
	FetchedAt     time.Time      `json:"fetchedAt,omitzero"`
}

// MarshalJSON implements json.Marshaler.
func (s Schedule) MarshalJSON() ([]byte, error) {
	return json.Marshal(storedSchedule{
		TimeZone:      s.TimeZone,
		PackedRegular: convertPeriods(s.Regular, packPeriod),
		PackedCurrent: convertPeriods(s.Current, packPeriod),
		FetchedAt:     s.FetchedAt,
	})
}

// UnmarshalJSON implements json.Unmarshaler.
func (s *Schedule) UnmarshalJSON(data []byte) error {
	var stored storedSchedule
	if err := json.Unmarshal(data, &stored); err != nil {
		return err
	}
	*s = Schedule{
		TimeZone:  stored.TimeZone,
		Regular:   convertPeriods(stored.PackedRegular, unpackPeriod),
		Current:   convertPeriods(stored.PackedCurrent, unpackPeriod),
		FetchedAt: stored.FetchedAt,
	}
	return nil
}

// convertPeriods keeps nil, which means unknown, apart from empty, which means never open.
func convertPeriods[From, To any](periods []From, convert func(From) To) []To {
	if periods == nil {
		return nil
	}
	return sliceutil.Map(periods, convert)
}

func packPeriod(period Period) packedPeriod {
	if period.Close == nil {
		return packedPeriod{packPoint(period.Open), noClose}
	}
	return packedPeriod{packPoint(period.Open), packPoint(*period.Close)}
}

func unpackPeriod(points packedPeriod) Period {
	if points[1] == noClose {
		return Period{Open: unpackPoint(points[0])}
	}
	return Period{Open: unpackPoint(points[0]), Close: new(unpackPoint(points[1]))}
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
