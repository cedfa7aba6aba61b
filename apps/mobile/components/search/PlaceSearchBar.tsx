import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme';

interface PlaceSearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
}

export function PlaceSearchBar({
  query,
  onChangeQuery,
  onSubmit,
}: PlaceSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <TextField
        label={t('search.places.label')}
        labelStyle="hidden"
        placeholder={t('search.places.placeholder')}
        value={query}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        containerStyle={styles.field}
        trailing={
          query !== '' && (
            <IconButton
              icon="close"
              variant="plain"
              label={t('search.clear')}
              onPress={() => onChangeQuery('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  field: { flex: 1 },
});
