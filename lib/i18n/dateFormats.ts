import type { Locale } from 'date-fns';
// Each locale is imported from its own path, so that the bundle holds no other.
import { ar } from 'date-fns/locale/ar';
import { arSA } from 'date-fns/locale/ar-SA';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import { tr } from 'date-fns/locale/tr';

import type { Language } from '@/lib/api/schema';

interface DateFormat {
  locale: Locale;
  monthPattern: string;
  shortWeekdayWidth: 'abbreviated' | 'wide';
}

const DEFAULTS = { monthPattern: 'MMMM y', shortWeekdayWidth: 'abbreviated' } as const;

export const DATE_FORMATS: Record<Language, DateFormat> = {
  en: { ...DEFAULTS, locale: enUS },
  fr: { ...DEFAULTS, locale: fr },
  ja: { ...DEFAULTS, locale: ja, monthPattern: 'y年M月' },
  tr: { ...DEFAULTS, locale: tr },
  ar: {
    ...DEFAULTS,
    // `ar` has the wrong grammatical case in "two days ago", and `arSA` has American dates.
    locale: { ...ar, formatDistance: arSA.formatDistance },
    shortWeekdayWidth: 'wide',
  },
};
