import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { Side } from '@/types/api';
import { formatBearing, formatNumber } from '@/utils/format';

const INITIAL_ROW_COUNT = 12;
const ROWS_PER_PAGE = 100;

interface RowProps {
  cells: [side: string, bearing: string, length: string];
  isHeader?: boolean;
}

function Row({ cells: [side, bearing, length], isHeader = false }: RowProps): ReactElement {
  const variant = isHeader ? 'label' : 'mono';
  return (
    <View accessible style={[styles.row, !isHeader && styles.ruled]}>
      <Text variant={variant} style={styles.narrowCell}>
        {side}
      </Text>
      <Text variant={variant} align="center" style={styles.wideCell}>
        {bearing}
      </Text>
      <Text variant={variant} align="right" style={styles.narrowCell}>
        {length}
      </Text>
    </View>
  );
}

export function SideTable({ sides }: { sides: Side[] }): ReactElement {
  const { t, language } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = sides.length - rowCount;
  return (
    <View>
      <Row
        isHeader
        cells={[
          t('parcel.boundary.side'),
          t('parcel.boundary.bearing'),
          t('parcel.boundary.meters'),
        ]}
      />
      {sides.slice(0, rowCount).map(({ from, to, bearingDeg, lengthM }) => (
        <Row
          key={from}
          cells={[`${from}–${to}`, formatBearing(bearingDeg, language), formatNumber(lengthM, 2)]}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          trailingIcon="expand-more"
          label={t('parcel.boundary.showMore', { count: hiddenCount })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  narrowCell: { flex: 3 },
  wideCell: { flex: 4.5 },
});
