package hours

import (
	"cmp"
	"slices"
)

// span is an opening in wall time, from start up to but excluding end.
type span struct {
	start, end wallTime
	// isTruncated means that the data stops at end, which is therefore not a closing time.
	isTruncated bool
}

// expandRegular returns the merged occurrences of periods from the week before weekStart to three
// weeks after it. That range holds the whole of any opening that overlaps the next eight days.
func expandRegular(periods []Period, weekStart wallTime) []span {
	const weekCount = 4
	rangeStart := weekStart - week
	rangeEnd := rangeStart + weekCount*week

	spans := make([]span, 0, weekCount*len(periods))
	for start := rangeStart; start < rangeEnd; start += week {
		for _, period := range periods {
			occurrence := period.resolveFrom(start)
			occurrence.isTruncated = occurrence.end >= rangeEnd-minute
			spans = append(spans, occurrence)
		}
	}
	return mergeSpans(spans)
}

// overlayCurrent replaces regular with current during the seven days from windowStart.
func overlayCurrent(regular []span, current []Period, windowStart wallTime) []span {
	windowEnd := windowStart + week
	spans := make([]span, 0, len(regular)+len(current))
	for _, period := range current {
		spans = append(spans, completeSpan(period.resolveFrom(windowStart), regular))
	}
	for _, usual := range regular {
		if usual.start < windowStart {
			isTruncated := usual.isTruncated && usual.end <= windowStart
			spans = append(spans, span{usual.start, min(usual.end, windowStart), isTruncated})
		}
		// The hours after midnight belong to the evening before, which may have been a holiday.
		isOverridden := usual.start < windowEnd && usual.end-usual.start < day
		if usual.end > windowEnd && !isOverridden {
			spans = append(spans, span{max(usual.start, windowEnd), usual.end, usual.isTruncated})
		}
	}
	return mergeSpans(spans)
}

// completeSpan gives a truncated opening the end of the regular opening that it runs into, if any.
func completeSpan(opening span, regular []span) span {
	if !opening.isTruncated {
		return opening
	}
	for _, usual := range regular {
		if usual.start < opening.end && opening.end <= usual.end {
			return span{opening.start, usual.end, usual.isTruncated}
		}
	}
	return opening
}

// resolveFrom returns the occurrence of p in the seven days from windowStart.
func (p Period) resolveFrom(windowStart wallTime) span {
	if p.Close == nil {
		return span{start: windowStart, end: windowStart + week, isTruncated: true}
	}
	start := p.Open.resolveFrom(windowStart)
	end := p.Close.resolveFrom(start + minute)
	if p.Close.Truncated {
		// Google reports the end of its window as 23:59.
		return span{start: start, end: (end + minute).truncateToDay(), isTruncated: true}
	}
	return span{start: start, end: end}
}

// mergeSpans sorts spans and joins those at most a minute apart, since listings write midnight as
// 23:59. It reuses the memory of spans.
func mergeSpans(spans []span) []span {
	slices.SortFunc(spans, func(a, b span) int { return cmp.Compare(a.start, b.start) })
	merged := spans[:0]
	for _, next := range spans {
		lastIndex := len(merged) - 1
		switch {
		case lastIndex < 0 || next.start > merged[lastIndex].end+minute:
			merged = append(merged, next)
		case next.end > merged[lastIndex].end:
			merged[lastIndex] = span{merged[lastIndex].start, next.end, next.isTruncated}
		}
	}
	return merged
}
