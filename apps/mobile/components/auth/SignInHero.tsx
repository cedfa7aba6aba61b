import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Polygon } from 'react-native-svg';

import { applyOpacity, colors, mapColors, PARCEL_FILL_OPACITY, tones } from '@/theme';

const BLOCK_ORIGINS = [-2, -1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => ({ x: -225 + column * 402, y: -48 + row * 228 })),
);
// One block of two rows of lots: its outline, the rear line, and the side lines of each row.
const BLOCK_PATH = 'M0 0h368v194H0z M0 96h368 M88 0v96 M178 0v96 M78 96v98 M168 96v98 M262 96v98';
const PARCEL_VERTICES = [
  [-47, -48],
  [45, -48],
  [59, 3],
  [46, 48],
  [-47, 48],
];
const PIN_PATH = 'M0 0C-6-9-18-19-18-31a18 18 0 0 1 36 0C18-19 6-9 0 0z';

/** A drawn neighborhood with one highlighted parcel. It fills its parent. */
export function SignInHero(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-195 -225 390 450"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform="rotate(-17)">
          {BLOCK_ORIGINS.map(({ x, y }) => (
            <Path
              key={`${x},${y}`}
              d={BLOCK_PATH}
              transform={`translate(${x} ${y})`}
              fill={tones.success.fill}
              stroke={applyOpacity(mapColors.parcelLine, 0.3)}
            />
          ))}
          <Polygon
            points={PARCEL_VERTICES.join(' ')}
            fill={applyOpacity(mapColors.parcelFill, PARCEL_FILL_OPACITY)}
            stroke={mapColors.casing}
            strokeWidth={7}
          />
          <G stroke={mapColors.parcelLine} strokeWidth={3}>
            <Polygon points={PARCEL_VERTICES.join(' ')} fill="none" />
            {PARCEL_VERTICES.map(([x, y]) => (
              <Circle
                key={`${x},${y}`}
                cx={x}
                cy={y}
                r={5}
                fill={mapColors.casing}
                strokeWidth={2.5}
              />
            ))}
          </G>
        </G>
        <G transform="translate(1 20)">
          <Ellipse rx={11} ry={4} fill={applyOpacity(colors.scrim, 0.22)} />
          <Path d={PIN_PATH} fill={colors.primary} stroke={mapColors.casing} strokeWidth={2.5} />
          <Circle cy={-31} r={6} fill={mapColors.casing} />
        </G>
      </Svg>
    </View>
  );
}
