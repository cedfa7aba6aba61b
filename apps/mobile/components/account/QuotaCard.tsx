import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon, ProgressBar, Text, Touchable } from '@/components/ui';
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
  const resetDate = formatDate(resetsAt, language, 'longDay');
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

      {isLimited ? (
        <View style={styles.usage}>
          <Text variant="figure" color={TEXT_COLOR}>
            {t('account.quota.remaining', { count: remainingCount })}{' '}
            <Text variant="figureSmall" color={TEXT_COLOR} style={styles.limit}>
              {t('account.quota.limit', { limit: monthlyLimit })}
            </Text>
          </Text>
          <ProgressBar
            fraction={remainingCount / monthlyLimit}
            color={TEXT_COLOR}
            trackColor={applyOpacity(TEXT_COLOR, 0.22)}
          />
          <Text variant="caption" color={TEXT_COLOR}>
            {t('account.quota.resets', { limit: monthlyLimit, date: resetDate })}
          </Text>
        </View>
      ) : (
        <View>
          <Text variant="figure" color={TEXT_COLOR}>
            {t('account.quota.unlimited')}
          </Text>
          <Text variant="caption" color={TEXT_COLOR}>
            {t('account.quota.used', { count: usedCount })}
          </Text>
        </View>
      )}

      <View style={[styles.row, styles.footer]}>
        <Text variant="caption" color={TEXT_COLOR}>
          {renewalDate && t('account.quota.planRenews', { date: renewalDate })}
        </Text>
        <View style={styles.link}>
          <Text variant="captionBold" color={TEXT_COLOR}>
            {t('account.quota.viewPlans')}
          </Text>
          <Icon name="chevron-right" size={18} color={TEXT_COLOR} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.screen,
    paddingBottom: spacing.md,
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
  usage: { gap: spacing.sm },
  limit: { lineHeight: typography.figure.lineHeight },
  footer: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(TEXT_COLOR, 0.16),
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
