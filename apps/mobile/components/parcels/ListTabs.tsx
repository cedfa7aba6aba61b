import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';
import type { ListName } from '@/types/snapshot';

const LIST_NAMES: ListName[] = ['history', 'saved'];

interface ListTabsProps {
  selected: ListName;
  onSelect: (listName: ListName) => void;
}

export function ListTabs({ selected, onSelect }: ListTabsProps): ReactElement {
  const { t } = useLocale();
  return (
    <View role="tablist" style={styles.tabs}>
      {LIST_NAMES.map((listName) => (
        <Chip
          key={listName}
          label={t(`parcels.${listName}.tab`)}
          isSelected={listName === selected}
          onPress={() => onSelect(listName)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.screen, paddingBottom: 10 },
  tab: { flex: 1 },
});
