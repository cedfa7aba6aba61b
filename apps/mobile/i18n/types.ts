import type { TFunction } from 'i18next';

import type { Language } from '@/types/api';

import type es from './es';

/** What a pure function needs to produce text in one language. */
export interface Locale {
  t: TFunction;
  language: Language;
}

/** The keys of a Spanish section, with any string as each value. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translation<Section[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}
