import { getLocales } from 'expo-localization';

import type { Language } from '@/types/api';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'en' ? 'en' : 'es';
}
