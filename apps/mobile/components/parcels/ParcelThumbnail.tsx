import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, mapColors, PARCEL_FILL_OPACITY, radii } from '@/theme';
import type { ParcelSummary } from '@/types/snapshot';
import { THUMBNAIL_VIEW_SIZE } from '@/utils/snapshot';

export const THUMBNAIL_SIZE = 64;

// In view box units.
const MARGIN = 20;
const STROKE_WIDTH = 4.5;
const VIEW_BOX_SIZE = THUMBNAIL_VIEW_SIZE + 2 * MARGIN;

export function ParcelThumbnail({ parcel }: { parcel: ParcelSummary }): ReactElement {
  const isVoid = parcel.status === 'annulled' || parcel.isGone;
  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Path
          d={parcel.thumbnailPath}
          fill={isVoid ? mapColors.annulled : mapColors.parcelFill}
          fillOpacity={PARCEL_FILL_OPACITY}
          fillRule="evenodd"
          stroke={isVoid ? mapColors.annulled : mapColors.parcelLine}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.notice, backgroundColor: colors.background },
});
