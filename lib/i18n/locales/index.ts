import { ar } from './ar';
import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import { tr } from './tr';

export const RESOURCES = {
  en: { translation: en },
  fr: { translation: fr },
  ja: { translation: ja },
  tr: { translation: tr },
  ar: { translation: ar },
};
