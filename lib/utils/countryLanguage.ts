import { type Language, languageValues } from '@/lib/api/schema';

/**
 * The ISO 3166-1 codes of the countries where most restaurant staff read each language. Belgium and
 * Switzerland are absent because French is a minority language there.
 */
const COUNTRY_CODES: Record<Language, string> = {
  en: `AG AI AS AU BB BM BS BW BZ CA CK DM FJ FK FM GB GD GG GH GI GM GU GY IE IM JE JM KE KI KN KY
    LC LR LS MH MP MS MT MW NA NG NR NZ PG PH PW SB SG SH SL SS SZ TC TT UG US VC VG VI ZA ZM ZW`,
  fr: 'BF BJ BL CD CF CG CI CM DJ FR GA GF GN GP HT KM LU MC MF MG ML MQ MU NC NE PF PM RE SN TD TG WF YT',
  ja: 'JP',
  tr: 'TR',
  ar: 'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
};

/** Returns undefined for an empty `countryCode`, and for a country whose language the app lacks. */
export function findCountryLanguage(countryCode: string): Language | undefined {
  return languageValues.find((language) =>
    COUNTRY_CODES[language].split(/\s+/).includes(countryCode),
  );
}
