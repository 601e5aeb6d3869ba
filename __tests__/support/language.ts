import { i18n } from '@/lib/i18n';

beforeEach(() => i18n.changeLanguage('en'));

/** Returns `text` as it is read: without bidirectional controls, and with plain spaces. */
export function normalizeText(text) {
  return text.replace(/[\u200f\u2068\u2069]/g, '').replace(/\s/g, ' ');
}
