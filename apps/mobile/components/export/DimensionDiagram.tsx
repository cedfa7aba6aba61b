import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useLocale } from '@/hooks/useLocale';
import type { Parcel } from '@/types/api';
import { buildDiagramSvg, getDiagramHeight } from '@/utils/diagram';

interface DimensionDiagramProps {
  parcel: Parcel;
  width: number;
  /** Defaults to the height that suits the parcel's shape, at most `width`. */
  height?: number;
}

export function DimensionDiagram({ parcel, width, height }: DimensionDiagramProps): ReactElement {
  const { t } = useLocale();
  const xml = useMemo(
    () =>
      buildDiagramSvg(parcel, { width, height: height ?? getDiagramHeight(parcel, width, width) }),
    [parcel, width, height],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('export.diagramLabel', { sideCount: parcel.sides.length })}
    >
      <SvgXml xml={xml} />
    </View>
  );
}
