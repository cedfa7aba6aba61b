import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Divider, Icon, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { Annotation } from '@/types/snapshot';
import { formatDate, formatRoundedArea } from '@/utils/format';
import { getDisplayArea, getParcelTitle } from '@/utils/parcel';
import {
  getEntryTimestamp,
  getShortLocation,
  type ListRow,
  listRowBadges,
} from '@/utils/parcel-list';

import { ParcelThumbnail } from './ParcelThumbnail';

// Leaves room for the options button in the card's corner.
const TITLE_RIGHT_INSET = 22;

interface ParcelRowContentProps {
  row: ListRow;
  /** Present when the parcel is saved. */
  annotation?: Annotation;
}

export function ParcelRowContent({ row, annotation }: ParcelRowContentProps): ReactElement {
  const { t, language } = useLocale();
  const { entry, dateStyle } = row;
  const { parcel } = entry;
  const label = annotation?.label;
  const title = getParcelTitle(parcel, t);
  const location = getShortLocation(parcel);
  const note = 'note' in entry ? entry.note : '';

  return (
    <>
      <View style={styles.summary}>
        <ParcelThumbnail parcel={parcel} />
        <View style={styles.details}>
          <View style={[styles.line, styles.titleLine]}>
            {label || !parcel.designation ? (
              <Text variant="bodyBold" numberOfLines={2} style={styles.flexible}>
                {label || title}
              </Text>
            ) : (
              // With large text the date wraps, because a designation must not break.
              <Text variant="monoBold">{title}</Text>
            )}
            <Text variant="caption" color={colors.textSecondary}>
              {formatDate(getEntryTimestamp(entry), language, dateStyle)}
            </Text>
          </View>
          {label ? (
            <Text variant={parcel.designation ? 'mono' : 'caption'} color={colors.textSecondary}>
              {title}
            </Text>
          ) : null}
          {location !== null && (
            <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
              {location}
            </Text>
          )}
          <View style={[styles.line, styles.figureLine]}>
            <Text variant="figureSmall" style={styles.area}>
              {formatRoundedArea(getDisplayArea(parcel).areaM2)}
              {parcel.officialAreaM2 === null && (
                <Text variant="caption" color={colors.textSecondary}>
                  {` ${t('parcels.drawnArea')}`}
                </Text>
              )}
            </Text>
            {listRowBadges(parcel, t).map((badge, index) => (
              <Badge key={index} {...badge} style={styles.badge} />
            ))}
          </View>
        </View>
      </View>
      {note !== '' && (
        <>
          <Divider />
          <View style={styles.note}>
            <Icon name="notes" size={18} color={colors.textSecondary} />
            <Text
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={2}
              style={styles.flexible}
            >
              {note}
            </Text>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  titleLine: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingRight: TITLE_RIGHT_INSET,
  },
  figureLine: { rowGap: spacing.xs, marginTop: 2 },
  area: { flexGrow: 1 },
  badge: { maxWidth: '100%' },
  flexible: { flex: 1 },
  note: { flexDirection: 'row', gap: spacing.sm },
});
