import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ProgressBar, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { applyOpacity, colors, radii, spacing, typography } from '@/theme';
import type { Account } from '@/types/api';
import { formatDate } from '@/utils/format';
import { getQuotaPeriodEnd } from '@/utils/plan';

const TEXT_COLOR = colors.textOnPrimary;

interface QuotaCardProps {
  account: Account;
  onPress: () => void;
}

function GradientBackground(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="quotaCardFill" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#quotaCardFill)" />
        <Circle cx="94%" cy={0} r={96} fill={TEXT_COLOR} fillOpacity={0.08} />
      </Svg>
    </View>
  );
}

export function QuotaCard({ account, onPress }: QuotaCardProps): ReactElement {
  const { t, language } = useLocale();
  const { effectivePlan, status, periodEnd } = account.entitlement;
  const { monthlyLimit, remainingCount, usedCount, resetsAt } = account.quota;
  const isLimited = monthlyLimit !== null && remainingCount !== null;
  const month = formatDate(getQuotaPeriodEnd(account.quota), language, 'month');
  const resetDate = formatDate(resetsAt, language, 'shortDay');
  const renewalDate = status === 'active' && periodEnd && formatDate(periodEnd, language);

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <GradientBackground />
      <View style={styles.row}>
        <Text variant="label" color={TEXT_COLOR}>
          {t('account.quota.label', { month })}
        </Text>
        <View style={styles.planBadge}>
          <Text variant="badge" color={TEXT_COLOR}>
            {t(`common.plans.${effectivePlan}`)}
          </Text>
        </View>
      </View>

      <Text variant="figure" color={TEXT_COLOR}>
        {isLimited
          ? `${t('account.quota.remaining', { count: remainingCount })} `
          : t('account.quota.unlimited')}
        {isLimited && (
          <Text variant="figureSmall" color={TEXT_COLOR} style={styles.limit}>
            {t('account.quota.limit', { limit: monthlyLimit })}
          </Text>
        )}
      </Text>
      {isLimited && (
        <ProgressBar
          fraction={remainingCount / monthlyLimit}
          color={TEXT_COLOR}
          trackColor={applyOpacity(TEXT_COLOR, 0.22)}
        />
      )}

      <View style={[styles.row, styles.footer]}>
        <View style={styles.details}>
          <Text variant="caption" color={TEXT_COLOR}>
            {isLimited
              ? t('account.quota.resets', { date: resetDate })
              : t('account.quota.used', { count: usedCount })}
          </Text>
          {renewalDate && (
            <Text variant="caption" color={TEXT_COLOR}>
              {t('account.quota.planRenews', { date: renewalDate })}
            </Text>
          )}
        </View>
        <Text variant="captionBold" color={TEXT_COLOR} style={styles.link}>
          {t('account.quota.viewPlans')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.screen,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  planBadge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.scrim, 0.28),
  },
  limit: { lineHeight: typography.figure.lineHeight },
  footer: { alignItems: 'flex-end', marginTop: spacing.sm },
  link: { marginLeft: 'auto' },
  details: { flexShrink: 1, gap: 2 },
});
