import { type Correction, detectSearchMethod, parseUtm, type SearchMethod } from '@/utils/geo';

export type SearchField = 'coords' | 'link' | 'designation' | 'easting' | 'northing';

export interface SearchForm {
  method: SearchMethod;
  texts: Record<SearchField, string>;
  /** Repairs made while splitting a pasted UTM pair, which the two fields no longer show. */
  utmPairCorrections: Correction[];
}

export const EMPTY_FORM: SearchForm = {
  method: 'coords',
  texts: { coords: '', link: '', designation: '', easting: '', northing: '' },
  utmPairCorrections: [],
};

export const FIELDS_BY_METHOD: Record<SearchMethod, SearchField[]> = {
  coords: ['coords'],
  link: ['link'],
  designation: ['designation'],
  utm: ['easting', 'northing'],
};

function getFieldMethod(field: SearchField): SearchMethod {
  return field === 'easting' || field === 'northing' ? 'utm' : field;
}

export function setFieldText(form: SearchForm, field: SearchField, text: string): SearchForm {
  const utmPairCorrections = getFieldMethod(field) === 'utm' ? [] : form.utmPairCorrections;
  return { ...form, texts: { ...form.texts, [field]: text }, utmPairCorrections };
}

export function clearMethod(form: SearchForm): SearchForm {
  return FIELDS_BY_METHOD[form.method].reduce(
    (cleared, field) => setFieldText(cleared, field, ''),
    form,
  );
}

function fillUtmPair(form: SearchForm, text: string): SearchForm {
  const pair = parseUtm(text);
  const texts = pair.ok
    ? { easting: String(pair.value.easting), northing: String(pair.value.northing) }
    : { easting: text, northing: '' };
  const utmPairCorrections = pair.ok ? pair.value.corrections : [];
  return { method: 'utm', texts: { ...form.texts, ...texts }, utmPairCorrections };
}

/**
 * Puts a complete `text` in the tab that reads it best and selects that tab. `field` is where the
 * user entered it; if the text belongs elsewhere, that field keeps what it has in `form`.
 */
export function routeText(form: SearchForm, field: SearchField, text: string): SearchForm {
  const fieldMethod = getFieldMethod(field);
  const method = detectSearchMethod(text, fieldMethod);
  if (method !== 'utm') {
    return { ...setFieldText(form, method, text), method };
  }
  const isSingleValue = fieldMethod === 'utm' && !parseUtm(text).ok;
  return isSingleValue ? { ...setFieldText(form, field, text), method } : fillUtmPair(form, text);
}

/** True when `text` is `previousText` after one typed character or any deletion. */
export function isKeystroke(previousText: string, text: string): boolean {
  let prefixLength = 0;
  while (prefixLength < text.length && text[prefixLength] === previousText[prefixLength]) {
    prefixLength += 1;
  }
  return previousText.slice(prefixLength).endsWith(text.slice(prefixLength + 1));
}
