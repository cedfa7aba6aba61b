import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/i18n';
import type { Locale } from '@/i18n/types';

export function useLocale(): Locale {
  const { t } = useTranslation();
  const language = getLanguage();
  return useMemo(() => ({ t, language }), [t, language]);
}
