import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { JurisdictionDocument } from '@/types/jurisdiction';
import { formatDate } from '@/utils/format';

import { KIND_APPEARANCES } from './appearances';

interface DocumentRowProps {
  document: JurisdictionDocument;
  hasDesignation?: boolean;
  /** A control beside the row's own touch target. */
  trailing: ReactNode;
}

export function DocumentRow({
  document,
  hasDesignation = false,
  trailing,
}: DocumentRowProps): ReactElement {
  const { t, language } = useLocale();
  const router = useRouter();
  const { documentRef, designation, kind, title, issuedDate } = document;
  const date = issuedDate ? formatDate(issuedDate, language) : t('jurisdiction.noDate');

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() =>
          router.navigate({
            pathname: '/jurisdiction/document',
            params: { documentRef, designation },
          })
        }
      >
        <IconTile {...KIND_APPEARANCES[kind]} />
        <View style={styles.texts}>
          <Text variant="bodyBold" numberOfLines={3}>
            {title}
          </Text>
          {hasDesignation && <Text variant="mono">{designation}</Text>}
          <Text variant="caption" color={colors.textSecondary}>
            {`${t(`jurisdiction.kinds.${kind}`)} · ${date}`}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
