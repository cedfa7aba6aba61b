import proj4 from 'proj4';

import type { LatLon } from '@/types/api';

export interface UtmPoint {
  easting: number;
  northing: number;
}

const UTM_19N = '+proj=utm +zone=19 +datum=WGS84 +units=m +no_defs';

let converter: proj4.Converter | undefined;

function getConverter(): proj4.Converter {
  converter ??= proj4('WGS84', UTM_19N);
  return converter;
}

export function convertUtmToWgs84({ easting, northing }: UtmPoint): LatLon {
  const { x, y } = getConverter().inverse({ x: easting, y: northing });
  return { lat: y, lon: x };
}

export function convertWgs84ToUtm({ lat, lon }: LatLon): UtmPoint {
  const { x, y } = getConverter().forward({ x: lon, y: lat });
  return { easting: x, northing: y };
}
