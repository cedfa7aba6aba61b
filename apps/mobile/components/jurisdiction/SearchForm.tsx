import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Card, TextField } from '@/components/ui';
import { spacing } from '@/theme';
import { parseDesignation } from '@/utils/geo';

interface SearchFormProps {
  initialDesignation: string | null;
  isSearching: boolean;
  onSearch: (designation: string) => void;
}

export function SearchForm({
  initialDesignation,
  isSearching,
  onSearch,
}: SearchFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialDesignation ?? '');
  const parsed = parseDesignation(text);

  function submitSearch(): void {
    if (!parsed.ok) return;
    Keyboard.dismiss();
    onSearch(parsed.value.designation);
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={t('jurisdiction.search.label')}
        labelStyle="caps"
        isMonospace
        value={text}
        onChangeText={setText}
        placeholder={t('jurisdiction.search.placeholder')}
        error={text.trim() && !parsed.ok ? t(`search.causes.${parsed.cause}`) : null}
        keyboardType="number-pad"
        returnKeyType="search"
        onSubmitEditing={submitSearch}
      />
      <Button
        icon="search"
        label={t('jurisdiction.search.submit')}
        isDisabled={!parsed.ok}
        isLoading={isSearching}
        onPress={submitSearch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
