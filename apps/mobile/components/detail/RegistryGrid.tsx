import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SectionLabel, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { Parcel } from '@/types/api';
import { formatDate } from '@/utils/format';
import { listRegistryFields, type RegistryField } from '@/utils/parcel';

const FULL_WIDTH_FIELDS: RegistryField['key'][] = [
  'references',
  'directorate',
  'titleRegistryOffice',
];

export function RegistryGrid({ parcel }: { parcel: Parcel }): ReactElement {
  const locale = useLocale();
  const { t, language } = locale;
  return (
    <View style={styles.section}>
      <SectionLabel>{t('parcel.registrySection')}</SectionLabel>
      <View style={styles.grid}>
        {listRegistryFields(parcel, locale).map(({ key, label, value, isReported }) => (
          <Card
            key={key}
            accessible
            style={[styles.tile, FULL_WIDTH_FIELDS.includes(key) && styles.fullWidth]}
          >
            <Text variant="label">{label}</Text>
            <Text
              selectable={isReported}
              variant={isReported ? 'smallBold' : 'small'}
              color={isReported ? colors.text : colors.textSecondary}
            >
              {value}
            </Text>
          </Card>
        ))}
      </View>
      <Text variant="caption" color={colors.textMuted} style={styles.fetchedAt}>
        {t('parcel.fetchedAt', { date: formatDate(parcel.fetchedAt, language, 'dateTime') })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '45%', flexGrow: 1, gap: 2, padding: spacing.md },
  fullWidth: { flexBasis: '100%' },
  fetchedAt: { marginLeft: spacing.xs },
});
