import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuSection, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';
import type { SearchMethod } from '@/utils/geo';

const EXAMPLES = {
  coords: [
    { name: 'decimal', text: '18.4861, -69.9312' },
    { name: 'gps', text: "N18° 29.166' W69° 55.872'" },
    { name: 'plusCode', text: '77CGF3P9+CG' },
  ],
  link: [
    { name: 'google', text: 'maps.app.goo.gl/…' },
    { name: 'whatsapp', text: 'maps.google.com/?q=…' },
    { name: 'apple', text: 'maps.apple.com/…' },
    { name: 'waze', text: 'waze.com/ul/…' },
  ],
  designation: [
    { name: 'grouped', text: '4004 2109 0689' },
    { name: 'condominium', text: '400421090689 : B-302' },
  ],
  utm: [
    { name: 'cad', text: '402000.00,2042000.00' },
    { name: 'plan', text: 'X=402000 Y=2042000' },
    { name: 'gps', text: '19Q 402000 2042000' },
  ],
} as const satisfies Record<SearchMethod, { name: string; text: string }[]>;

export function FormatExamples({ method }: { method: SearchMethod }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSection title={t('search.examples.title')}>
      {EXAMPLES[method].map(({ name, text }) => (
        <View key={name} accessible style={styles.row}>
          <Text variant="mono">{text}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t(`search.examples.${name}`)}
          </Text>
        </View>
      ))}
    </MenuSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
});
