import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { radii, sizes, spacing } from '@/theme';

import { THUMBNAIL_SIZE } from './ParcelThumbnail';

const ROW_COUNT = 5;

export function ParcelListSkeleton(): ReactElement {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <Skeleton height={sizes.button} radius={radii.field} />
      <View style={styles.groupHeader}>
        <Skeleton width={56} height={11} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.notice} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={13} />
            <Skeleton width="80%" height={11} />
            <Skeleton width="35%" height={15} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, paddingHorizontal: spacing.screen, overflow: 'hidden' },
  groupHeader: { marginTop: spacing.sm, marginLeft: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
