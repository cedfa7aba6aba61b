import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { applyOpacity, colors, mapColors } from '@/theme';
import type { LatLon } from '@/types/api';
import type { MapMarker, Size } from '@/types/map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Above every polygon's z-index.
const Z_INDEXES = { vertex: 10, saved: 11, location: 12, pin: 13 };

function buildMarker(
  kind: keyof typeof Z_INDEXES,
  point: LatLon,
  size: Size,
  shapes: ReactElement,
  variant = '',
): MapMarker {
  return {
    key: `${kind}:${variant}:${point.lat},${point.lon}`,
    point: { lat: point.lat, lon: point.lon },
    icon: <Svg {...size}>{shapes}</Svg>,
    size,
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES[kind],
  };
}

export function buildPinMarker(point: LatLon): MapMarker {
  const shapes = (
    <>
      <Ellipse cx={20} cy={51} rx={10} ry={3.5} fill={applyOpacity(colors.scrim, 0.25)} />
      <Path
        d="M20 51C12 41 3 31.5 3 19.5a17 17 0 0 1 34 0C37 31.5 28 41 20 51Z"
        fill={colors.primary}
        stroke={mapColors.casing}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={20} cy={19} r={6} fill={mapColors.casing} />
    </>
  );
  const marker = buildMarker('pin', point, { width: 40, height: 56 }, shapes);
  return { ...marker, anchor: { x: 0.5, y: 51 / 56 } };
}

export function buildVertexMarker(point: LatLon, color: string, number: number): MapMarker {
  const shapes = (
    <Circle cx={7} cy={7} r={5} fill={mapColors.casing} stroke={color} strokeWidth={2.5} />
  );
  return buildMarker('vertex', point, { width: 14, height: 14 }, shapes, `${number}${color}`);
}

export function buildLocationMarker(point: LatLon): MapMarker {
  const shapes = (
    <Circle
      cx={11}
      cy={11}
      r={8}
      fill={mapColors.location}
      stroke={mapColors.casing}
      strokeWidth={3}
    />
  );
  return buildMarker('location', point, { width: 22, height: 22 }, shapes);
}

export function buildSavedMarker(point: LatLon, color: string, parcelId: string): MapMarker {
  const shapes = (
    <>
      <Circle cx={22} cy={22} r={14} fill={color} stroke={mapColors.casing} strokeWidth={2.5} />
      <Path d="M18 15.5h8a1 1 0 0 1 1 1V29l-5-3-5 3V16.5a1 1 0 0 1 1-1Z" fill={mapColors.casing} />
    </>
  );
  return buildMarker('saved', point, { width: 44, height: 44 }, shapes, `${parcelId}${color}`);
}
