import { createInstance } from 'i18next';

import type { Language } from '@/types/api';

import en from './en';
import es from './es';
import type { Locale } from './types';

export const i18n = createInstance();

void i18n.init({
  lng: 'es',
  resources: { es: { translation: es }, en: { translation: en } },
  initAsync: false,
  // Text components render plain text, and each export builder escapes for its own format.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'es';
}

export function getLocale(language: Language = getLanguage()): Locale {
  return { t: i18n.getFixedT(language), language };
}
