import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, Text } from '@/components/ui';
import { radii, spacing, tones } from '@/theme';
import { formatLatLon } from '@/utils/format';
import { convertWgs84ToUtm, findNearestPlace } from '@/utils/geo';
import type { DesignationInterpretation, PointInterpretation } from '@/utils/search/interpretation';

interface PreviewPanelProps {
  isApproximate?: boolean;
  title: string;
  values: string[];
  note?: string;
}

function PreviewPanel({
  isApproximate = false,
  title,
  values,
  note,
}: PreviewPanelProps): ReactElement {
  const { fill, text } = isApproximate ? tones.warning : tones.success;
  return (
    <View accessible aria-live="polite" style={[styles.panel, { backgroundColor: fill }]}>
      <Icon name={isApproximate ? 'location-searching' : 'check-circle'} size={20} color={text} />
      <View style={styles.texts}>
        <Text variant="smallBold" color={text}>
          {title}
        </Text>
        {values.map((value) => (
          <Text key={value} variant="mono" color={text}>
            {value}
          </Text>
        ))}
        {note && (
          <Text variant="caption" color={text} style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PointPreview({
  request,
  approximation,
  corrections,
}: PointInterpretation): ReactElement {
  const { t } = useTranslation();
  const { easting, northing } = convertWgs84ToUtm(request);
  const place = findNearestPlace(request).name;
  return (
    <>
      <PreviewPanel
        isApproximate={approximation !== null}
        title={t(approximation ? 'search.preview.approximate' : 'search.preview.near', { place })}
        values={[formatLatLon(request), `E ${easting.toFixed(0)} · N ${northing.toFixed(0)}`]}
        note={approximation ? t(`search.approximations.${approximation}`) : undefined}
      />
      {corrections.length > 0 && (
        <Notice
          tone="info"
          icon="auto-fix-high"
          message={corrections.map((correction) => t(`search.corrections.${correction}`)).join(' ')}
        />
      )}
    </>
  );
}

export function DesignationPreview({ request, unit }: DesignationInterpretation): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PreviewPanel title={t('search.preview.designation')} values={[request.designation]} />
      {unit !== null && (
        <Notice tone="info" icon="apartment" message={t('search.preview.unit', { unit })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.notice },
  texts: { flex: 1 },
  note: { marginTop: spacing.xs },
});
