import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatExamples } from '@/components/search/FormatExamples';
import { MethodTabs } from '@/components/search/MethodTabs';
import { SearchCard } from '@/components/search/SearchCard';
import { Screen, ScreenHeader } from '@/components/ui';
import { useSearchStore } from '@/stores/search.store';

/** Keeps the preview and Submit above the keyboard. */
const KEYBOARD_CLEARANCE = 200;

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const method = useSearchStore((state) => state.form.method);
  const selectMethod = useSearchStore((state) => state.selectMethod);
  return (
    <Screen
      header={<ScreenHeader isLarge title={t('search.title')} />}
      keyboardClearance={KEYBOARD_CLEARANCE}
    >
      <MethodTabs method={method} onSelect={selectMethod} />
      <SearchCard />
      <FormatExamples method={method} />
    </Screen>
  );
}
