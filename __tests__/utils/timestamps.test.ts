import { assert, integer, property } from 'fast-check';

import { getNextTimestamp } from '@/lib/utils/timestamps';

test('an edit is stamped later than the version it replaces, whatever the clock says', () => {
  const instant = integer({ min: 0, max: Date.parse('2999-01-01') });
  assert(
    property(instant, instant, (now, replacedAt) => {
      const timestamp = getNextTimestamp(now, new Date(replacedAt).toISOString());
      expect(Date.parse(timestamp)).toBeGreaterThan(replacedAt);
    }),
  );
});
