import * as L from 'leaflet';

import { colors, fonts, mapColors } from '@/theme';
import type { BaseMap } from '@/types/map';
import { LAND_POLYGONS, PLACES } from '@/utils/geo';
import { MAX_ZOOM } from '@/utils/map/camera';

const MIN_STREET_ZOOM = 16.5;
const MAX_LABEL_COUNT = 40;
const LABEL_SPACING = L.point(132, 44);

const STYLES = {
  street: {
    sea: mapColors.water,
    land: colors.background,
    // Parcel outlines are filled, so the land between them reads as streets.
    landAtStreetZoom: mapColors.street,
    coast: mapColors.neighborLine,
    label: colors.textSecondary,
    labelHalo: mapColors.street,
  },
  satellite: {
    sea: '#123A55',
    land: '#4C6138',
    landAtStreetZoom: '#66704A',
    coast: '#C9C193',
    label: '#FFFFFF',
    labelHalo: '#1A1A17',
  },
};

const NOISE_TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <filter id="noise" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency="0.03" numOctaves="5" stitchTiles="stitch"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0.02  0 0 0 0 0.01  1.5 0 0 0 -0.52"/>
  </filter>
  <rect width="256" height="256" filter="url(#noise)"/>
</svg>`;

function createLabel(name: string, style: (typeof STYLES)[BaseMap]): L.DivIcon {
  const element = document.createElement('div');
  element.textContent = name;
  element.ariaHidden = 'true';
  element.style.cssText = `font: 11px/13px ${fonts.bodyBold}; text-align: center;
    color: ${style.label}; text-shadow: ${Array(3).fill(`0 0 3px ${style.labelHalo}`).join()}`;
  return L.divIcon({ html: element, className: '', iconSize: [110, 13] });
}

/** Labels the most populous visible places that do not collide. */
function drawLabels(map: L.Map, labels: L.LayerGroup, style: (typeof STYLES)[BaseMap]): void {
  labels.clearLayers();
  if (map.getZoom() >= MIN_STREET_ZOOM) {
    return;
  }
  const bounds = map.getBounds();
  const labelPoints: L.Point[] = [];
  for (const { name, kind, lat, lon } of PLACES) {
    const point = map.project([lat, lon]);
    const hasCollision = labelPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SPACING.x && Math.abs(y - point.y) < LABEL_SPACING.y,
    );
    const hasCapacity = labelPoints.length < MAX_LABEL_COUNT;
    if (kind !== 'province' && bounds.contains([lat, lon]) && hasCapacity && !hasCollision) {
      labelPoints.push(point);
      const icon = createLabel(name, style);
      L.marker([lat, lon], { icon, interactive: false, keyboard: false }).addTo(labels);
    }
  }
}

/** Draws sea, land and place names without a tile server. Returns a function that removes them. */
export function addBaseMap(map: L.Map, baseMap: BaseMap): () => void {
  const style = STYLES[baseMap];
  map.getContainer().style.background = style.sea;

  const land = L.polygon(L.GeoJSON.coordsToLatLngs(LAND_POLYGONS, 2), {
    color: style.coast,
    weight: 1,
    fillOpacity: 1,
    interactive: false,
  });
  const labels = L.layerGroup();
  const layers = L.layerGroup([land, labels]);
  if (baseMap === 'satellite') {
    const tileUrl = `data:image/svg+xml,${encodeURIComponent(NOISE_TILE_SVG)}`;
    layers.addLayer(L.tileLayer(tileUrl, { pane: 'overlayPane', zIndex: 300, maxZoom: MAX_ZOOM }));
  }

  function redraw(): void {
    const fillColor = map.getZoom() >= MIN_STREET_ZOOM ? style.landAtStreetZoom : style.land;
    land.setStyle({ fillColor });
    drawLabels(map, labels, style);
  }
  redraw();
  map.addLayer(layers).on('moveend', redraw);
  return () => void map.off('moveend', redraw).removeLayer(layers);
}
