import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceCard, IconTile, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

const FORMAT_OPTIONS = [
  { format: 'pdf', icon: 'picture-as-pdf', tone: 'danger' },
  { format: 'dxf', icon: 'architecture', tone: 'violet' },
  { format: 'kml', icon: 'public', tone: 'info' },
  { format: 'kmz', icon: 'folder-zip', tone: 'warning' },
] as const;

// Below this window width, at normal text size, a description does not fit beside its icon.
const MIN_INLINE_WIDTH = 375;

export type PickerFormat = (typeof FORMAT_OPTIONS)[number]['format'];

interface FormatPickerProps {
  selectedFormat: PickerFormat;
  onSelect: (format: PickerFormat) => void;
}

export function FormatPicker({ selectedFormat, onSelect }: FormatPickerProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  return (
    <View role="radiogroup" aria-label={t('export.formatsLabel')} style={styles.group}>
      {FORMAT_OPTIONS.map(({ format, icon, tone }) => {
        const description = (
          <Text variant="caption" color={colors.textSecondary}>
            {t(`export.formats.${format}`)}
          </Text>
        );
        return (
          <ChoiceCard
            key={format}
            isSelected={format === selectedFormat}
            onPress={() => onSelect(format)}
            style={[styles.card, isStacked && styles.stackedCard]}
          >
            <View style={styles.row}>
              <IconTile icon={icon} tone={tone} size={isStacked ? 26 : undefined} />
              <View style={styles.texts}>
                <Text variant="bodyBold">{format.toUpperCase()}</Text>
                {!isStacked && description}
              </View>
            </View>
            {isStacked && description}
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexBasis: '40%', flexGrow: 1, gap: 2, padding: 11 },
  stackedCard: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  texts: { flex: 1 },
});
