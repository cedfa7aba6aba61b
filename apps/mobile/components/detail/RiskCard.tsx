import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Divider, IconTile, Notice, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { Risk } from '@/types/api';
import { formatDate } from '@/utils/format';
import { areAllZoneTypesChecked, getRiskSummary, listRiskRows } from '@/utils/parcel';

import { CardHeading } from './CardHeading';
import { RiskRowView } from './RiskRowView';

interface RiskCardProps {
  risk: Risk | null;
  isRetrying: boolean;
  onRetry: () => void;
}

function UnavailableRisk({ isRetrying, onRetry }: Omit<RiskCardProps, 'risk'>): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <CardHeading title={t('parcel.risk.title')} />
      <Notice
        tone="warning"
        title={t('parcel.risk.unavailable')}
        message={t('parcel.risk.unavailableHelp')}
      />
      <Button
        variant="secondary"
        isCompact
        icon="refresh"
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </Card>
  );
}

export function RiskCard({ risk, ...retryProps }: RiskCardProps): ReactElement {
  const { t, language } = useLocale();
  if (risk === null) return <UnavailableRisk {...retryProps} />;

  const { kind, label, tone } = getRiskSummary(risk, t);
  return (
    <Card style={styles.card}>
      <CardHeading title={t('parcel.risk.title')}>
        {kind === 'overlap' ? (
          <Badge
            tone="warning"
            label={t('parcel.risk.zoneCount', { count: risk.overlaps.length })}
          />
        ) : (
          <Badge tone={tone} label={label} />
        )}
      </CardHeading>
      {kind === 'clear' ? (
        <View style={styles.allClear}>
          <IconTile icon="check" tone="success" />
          <Text variant="bodyBold" style={styles.allClearText}>
            {t('parcel.risk.allClear')}
          </Text>
        </View>
      ) : (
        listRiskRows(risk, t).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <RiskRowView row={row} />
          </Fragment>
        ))
      )}
      {!areAllZoneTypesChecked(risk) && (
        <Notice tone="neutral" message={t('parcel.risk.notCheckedHelp')} />
      )}
      <Text variant="caption" color={colors.textMuted}>
        {t('parcel.risk.dataDate', { date: formatDate(risk.zoneDataUpdatedAt, language) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  allClear: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  allClearText: { flex: 1 },
});
