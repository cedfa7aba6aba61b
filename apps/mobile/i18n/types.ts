import type es from './es';

/** The keys of a Spanish section, with any string as each value. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translation<Section[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}
