import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card, Text } from '@/components/ui';
import { useElementSize } from '@/hooks/useElementSize';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import { buildCloseUpSvg, getFileName, getFileStem, type ExportSubject } from '@/utils/export';

import { PreviewSection } from './PreviewSection';

interface DrawingPreviewProps {
  subject: ExportSubject;
  format: 'dxf' | 'kml' | 'kmz';
}

/** Only the DXF holds the neighboring parcels. */
function removeNeighbors(subject: ExportSubject): ExportSubject {
  const { surroundings } = subject;
  return { ...subject, surroundings: surroundings && { ...surroundings, neighbors: [] } };
}

export function DrawingPreview({ subject, format }: DrawingPreviewProps): ReactElement {
  const { t, language } = useLocale();
  const { size, onLayout } = useElementSize();
  const xml = useMemo(() => {
    if (size.width === 0) return null;
    const content = format === 'dxf' ? subject : removeNeighbors(subject);
    return buildCloseUpSvg(content, size, { t, language }, { hasTicks: false });
  }, [subject, format, size, t, language]);

  return (
    <PreviewSection>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t('export.drawingLabel')}
          onLayout={onLayout}
          style={styles.drawing}
        >
          <View style={StyleSheet.absoluteFill}>{xml !== null && <SvgXml xml={xml} />}</View>
        </View>
        <View style={styles.caption}>
          <Text variant="monoBold">{getFileName(getFileStem(subject.parcel), format)}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t(`export.contents.${format}`)}
          </Text>
        </View>
      </Card>
    </PreviewSection>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  drawing: { flexGrow: 1, minHeight: 220 },
  caption: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
