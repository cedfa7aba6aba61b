import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui';
import { SEARCH_METHODS, type SearchMethod } from '@/utils/geo';

/** Below this window width, at 100% text size, the four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 375;

interface MethodTabsProps {
  method: SearchMethod;
  onSelect: (method: SearchMethod) => void;
}

export function MethodTabs({ method, onSelect }: MethodTabsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View role="tablist" style={styles.tabs}>
      {SEARCH_METHODS.map((tabMethod) => (
        <Chip
          key={tabMethod}
          label={t(`search.methods.${tabMethod}`)}
          isSelected={tabMethod === method}
          onPress={() => onSelect(tabMethod)}
          style={[styles.tab, !fitsOneRow && styles.halfRow]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tab: { flexGrow: 1, paddingHorizontal: 5 },
  halfRow: { flexBasis: '45%' },
});
