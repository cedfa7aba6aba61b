import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Badge, Card, IconButton, showToast, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import type { Parcel } from '@/types/api';
import { formatArea, formatTareas } from '@/utils/format';
import { getDisplayArea, getParcelLocation, getParcelTitle } from '@/utils/parcel';

const NOTCH_SIZE = 20;
// Beyond this length, the area at full size no longer fits a 320 pt screen.
const MAX_LARGE_AREA_LENGTH = 13;

function Perforation(): ReactElement {
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.rule}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.dashedRule}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

/** Answers what the parcel is and how large. */
export function SummaryCard({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const { designation } = parcel;
  const isAnnulled = parcel.status === 'annulled';
  const location = getParcelLocation(parcel);
  const { areaM2, labelKey } = getDisplayArea(parcel);
  const areaText = formatArea(areaM2);

  async function copyDesignation(text: string): Promise<void> {
    if (await setStringAsync(text)) showToast({ message: t('parcel.designationCopied') });
  }

  return (
    <Card isFloating style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.section}>
          <View style={styles.row}>
            <Text variant="label" style={styles.flexible}>
              {t(designation === null ? 'parcel.noDesignation' : 'parcel.designation')}
            </Text>
            {isAnnulled ? (
              <Badge tone="danger" icon="block" label={t('parcel.status.annulled')} />
            ) : (
              <Badge
                tone={parcel.legalLayer === 'law_1542' ? 'warning' : 'success'}
                label={t(`parcel.legalLayer.${parcel.legalLayer}`)}
              />
            )}
          </View>
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant="monoLarge"
              maxFontSizeMultiplier={1.1}
              style={styles.flexible}
            >
              {getParcelTitle(parcel, t)}
            </Text>
            {designation !== null && (
              <IconButton
                icon="content-copy"
                variant="plain"
                label={t('parcel.copyDesignation')}
                onPress={() => copyDesignation(designation)}
                style={styles.copyButton}
              />
            )}
          </View>
          {location !== null && (
            <Text variant="small" color={colors.textSecondary}>
              {location}
            </Text>
          )}
        </View>
        <Perforation />
        <View style={[styles.section, styles.figures]}>
          <View accessible>
            <Text variant="label">{t(labelKey)}</Text>
            <Text
              variant={areaText.length > MAX_LARGE_AREA_LENGTH ? 'title' : 'figure'}
              color={isAnnulled ? colors.danger : colors.primary}
              maxFontSizeMultiplier={1.1}
            >
              {areaText}
            </Text>
          </View>
          <View accessible style={styles.tareas}>
            <Text variant="label">{t('parcel.tareas')}</Text>
            <Text variant="heading">{formatTareas(areaM2)}</Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.summaryCard },
  // Covers the card's border, so that the notches cut into it.
  clip: { margin: -1, paddingVertical: spacing.lg, overflow: 'hidden' },
  section: { paddingHorizontal: spacing.screen },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginVertical: 2 },
  flexible: { flexShrink: 1 },
  copyButton: { marginVertical: -6 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: 6,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  rule: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  tareas: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: 3 },
});
