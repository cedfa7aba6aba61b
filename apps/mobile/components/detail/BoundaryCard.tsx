import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DimensionDiagram } from '@/components/export/DimensionDiagram';
import { Card, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';
import type { Parcel } from '@/types/api';
import { formatLength } from '@/utils/format';
import { getPerimeterM } from '@/utils/parcel';

import { CardHeading } from './CardHeading';
import { SideTable } from './SideTable';

export function BoundaryCard({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const [diagramWidth, setDiagramWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <CardHeading title={t('parcel.boundary.title')}>
        <Text variant="caption" color={colors.textSecondary}>
          {t('parcel.boundary.perimeter', { length: formatLength(getPerimeterM(parcel)) })}
        </Text>
      </CardHeading>
      <View
        onLayout={({ nativeEvent }) =>
          setDiagramWidth((width) => nativeEvent.layout.width || width)
        }
      >
        {diagramWidth > 0 && <DimensionDiagram parcel={parcel} width={diagramWidth} />}
      </View>
      <SideTable sides={parcel.sides} />
      <Text variant="caption" color={colors.textMuted}>
        {t('parcel.boundary.method')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
