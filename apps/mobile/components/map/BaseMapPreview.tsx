import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { applyOpacity, colors, mapColors } from '@/theme';
import type { BaseMap } from '@/types/map';

const PALETTES = {
  street: {
    ground: mapColors.neighborFill,
    street: mapColors.street,
    line: mapColors.neighborLine,
  },
  satellite: {
    ground: colors.primaryDark,
    street: colors.textMuted,
    line: applyOpacity(mapColors.casing, 0.75),
  },
};

const TREE_CENTERS = [
  [14, 14],
  [27, 22],
  [74, 58],
  [86, 66],
  [128, 16],
  [140, 60],
  [10, 62],
];
const ROOF_ORIGINS = [
  [49, 14],
  [77, 12],
  [47, 54],
  [121, 53],
];

/** An illustration of a few blocks as `baseMap` shows them. It fills its parent. */
export function BaseMapPreview({ baseMap }: { baseMap: BaseMap }): ReactElement {
  const { ground, street, line } = PALETTES[baseMap];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 80" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={80} fill={ground} />
      <G transform="rotate(-18 80 40)">
        {baseMap === 'satellite' && (
          <>
            {TREE_CENTERS.map(([x, y]) => (
              <Circle key={`${x},${y}`} cx={x} cy={y} r={9} fill={colors.primary} opacity={0.5} />
            ))}
            {ROOF_ORIGINS.map(([x, y]) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={14}
                height={12}
                fill={mapColors.neighborLine}
              />
            ))}
          </>
        )}
        <Path d="M14-40V120M42-40V120M70-40V120M142-40V120M-40 4H200M-40 76H200" stroke={line} />
        <Path d="M-40 40H200M106-40V120" stroke={line} strokeWidth={14} />
        <Path d="M-40 40H200M106-40V120" stroke={street} strokeWidth={12} />
      </G>
    </Svg>
  );
}
