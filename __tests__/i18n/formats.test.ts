import { languageValues } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import {
  formatAge,
  formatDate,
  formatDistance,
  formatMonth,
  formatRating,
} from '@/lib/i18n/format';
import { formatOpenStatus } from '@/lib/i18n/formatOpenStatus';

import { NOW } from '../support/builders';
import { normalizeText } from '../support/language';

const now = Date.parse(NOW);
const OPENS_IN_TOKYO = { kind: 'closed', changesAt: '2027-01-16T10:00:00+09:00' };

describe.each([
  [
    'a distance',
    () => formatDistance(1_234_000, 'km'),
    { fr: '1 234 km', ja: '1,234 km', tr: '1.234 km', ar: '1,234 كم' },
  ],
  ['a rating', () => formatRating(4), { fr: '4,0', ja: '4.0', tr: '4,0', ar: '4.0' }],
  [
    'a date',
    () => formatDate(now),
    { fr: '14 janv. 2027', ja: '2027/01/14', tr: '14 Oca 2027', ar: '14 يناير 2027' },
  ],
  [
    'a month',
    () => formatMonth(new Date(now)),
    { fr: 'janvier 2027', ja: '2027年1月', tr: 'Ocak 2027', ar: 'يناير 2027' },
  ],
  [
    'an age',
    () => formatAge(now - 2 * 86_400_000, now),
    { fr: 'il y a 2 jours', ja: '2日前', tr: '2 gün önce', ar: 'منذ يومين' },
  ],
  [
    'an opening time abroad',
    () => formatOpenStatus(OPENS_IN_TOKYO, now).line,
    {
      fr: 'Fermé · ouvre à 10:00 sam. (heure locale)',
      ja: '営業時間外 · 土曜10:00（現地時間）に開店',
      tr: 'Kapalı · açılış Cts 10:00 (yerel saat)',
      ar: 'مغلق · يفتح السبت 10:00 بالتوقيت المحلي',
    },
  ],
])('%s', (_, formatValue, expectedTexts) => {
  test.each(Object.entries(expectedTexts))('in %s reads %p', async (language, expectedText) => {
    await i18n.changeLanguage(language);
    expect(normalizeText(formatValue())).toBe(expectedText);
  });
});

describe.each(languageValues)('in %s', (language) => {
  test.each(['open', 'closed'])(
    'the %s status contains its emphasised label once',
    async (kind) => {
      await i18n.changeLanguage(language);
      const { line, label } = formatOpenStatus({ ...OPENS_IN_TOKYO, kind }, now);

      expect(line.split(label)).toHaveLength(2);
    },
  );
});
