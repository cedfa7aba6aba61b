import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing, type Tone } from '@/theme';
import type { Quota } from '@/types/api';
import { getRemainingCount } from '@/utils/map/lookup';

const LOW_REMAINING_COUNT = 2;

interface MapTopBarProps {
  quota: Quota | undefined;
  onSearchPress: () => void;
  onQuotaPress: () => void;
}

function getQuotaTone(remainingCount: number | null): Tone {
  if (remainingCount === 0) return 'danger';
  return remainingCount !== null && remainingCount <= LOW_REMAINING_COUNT ? 'warning' : 'success';
}

function QuotaBadge({ quota, onPress }: { quota: Quota; onPress: () => void }): ReactElement {
  const { t } = useLocale();
  const count = getRemainingCount(quota);
  const label =
    count === null || quota.monthlyLimit === null
      ? t('map.quota.unlimited')
      : t('map.quota.remaining', { count, limit: quota.monthlyLimit });
  return (
    <Touchable accessibilityHint={t('map.quota.hint')} onPress={onPress} style={styles.quota}>
      <Badge label={label} tone={getQuotaTone(count)} style={styles.badge} />
    </Touchable>
  );
}

export function MapTopBar({ quota, onSearchPress, onQuotaPress }: MapTopBarProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card isFloating style={styles.bar}>
      <Touchable onPress={onSearchPress} style={styles.search}>
        <Icon name="search" color={colors.textSecondary} />
        <Text color={colors.textSecondary} numberOfLines={2} style={styles.searchLabel}>
          {t('map.searchPlace')}
        </Text>
      </Touchable>
      {quota && <QuotaBadge quota={quota} onPress={onQuotaPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', padding: 0 },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingVertical: spacing.xs,
  },
  searchLabel: { flex: 1 },
  quota: { justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: 10 },
  badge: { paddingVertical: spacing.sm },
});
