import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';
import type { Plan } from '@/types/api';
import { MONTHLY_LIMITS } from '@/utils/plan';

const FEATURES = {
  free: ['riskAndExports'],
  basic: ['everythingInFree'],
  professional: ['jurisdiction', 'prioritySupport'],
} as const satisfies Record<Plan, string[]>;

export function PlanFeatures({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const limit = MONTHLY_LIMITS[plan];
  return (
    <View style={styles.list}>
      <Text variant="smallBold">
        {limit === null ? t('plans.unlimited') : t('plans.monthlyLimit', { limit })}
      </Text>
      {FEATURES[plan].map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="check" size={17} color={colors.primary} />
          <Text variant="caption" color={colors.textSecondary} style={styles.featureText}>
            {t(`plans.features.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  feature: { flexDirection: 'row', gap: 6 },
  featureText: { flexShrink: 1 },
});
