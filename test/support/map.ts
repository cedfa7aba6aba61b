import { expect, type Locator, type Page } from '@playwright/test';
import type * as Leaflet from 'leaflet';

import type { ErrorCode, LatLon } from '@/types/api';

import { API_URL } from './environment';

type MapElement = HTMLElement & { leafletMap: Leaflet.Map };

const PARCEL_ZOOM = 18;
// Above the middle of the map, where no sheet or card reaches.
const TAP_HEIGHT_FRACTION = 0.35;

export function getMap(page: Page): Locator {
  return page.getByTestId('main-map').locator('.leaflet-container');
}

/** Moves the Map as a gesture would, and returns the page position of `point`. */
export async function moveMap(
  page: Page,
  { lat, lon }: LatLon,
  zoom = PARCEL_ZOOM,
): Promise<{ x: number; y: number }> {
  await expect(getMap(page)).toBeVisible();
  return getMap(page).evaluate(
    ({ leafletMap: map }: MapElement, view) => {
      const target = map.project([view.lat, view.lon], view.zoom);
      const center = target.add([0, map.getSize().y * (0.5 - view.heightFraction)]);
      map.stop().fire('dragstart');
      map.setView(map.unproject(center, view.zoom), view.zoom, { animate: false });
      const { x, y } = map.latLngToContainerPoint([view.lat, view.lon]);
      const { left, top } = map.getContainer().getBoundingClientRect();
      return { x: left + x, y: top + y };
    },
    { lat, lon, zoom, heightFraction: TAP_HEIGHT_FRACTION },
  );
}

/** Taps `point` on the Map. At the default zoom, the tap runs a query. */
export async function tapMap(page: Page, point: LatLon, zoom = PARCEL_ZOOM): Promise<void> {
  const { x, y } = await moveMap(page, point, zoom);
  await page.mouse.click(x, y);
}

/** Returns the camera of the Map, also while another screen covers it. */
export function getMapCamera(page: Page): Promise<LatLon & { zoom: number }> {
  return getMap(page).evaluate(({ leafletMap: map }: MapElement) => {
    const { lat, lng } = map.getCenter();
    return { lat, lon: lng, zoom: map.getZoom() };
  });
}

export function getOutlines(page: Page): Locator {
  return getMap(page).locator('.leaflet-polygons-1-pane path');
}

export async function waitForOutlines(page: Page): Promise<void> {
  await expect(getOutlines(page).first()).toBeAttached();
}

/** Answers every lookup with an error, without the wait that the real one takes. */
export async function failLookups(page: Page, status: number, code: ErrorCode): Promise<void> {
  const headers = { 'Retry-After': '30', 'Access-Control-Expose-Headers': 'Retry-After' };
  await page.route(`${API_URL}/parcels/lookup`, (route) =>
    route.fulfill({
      status,
      json: { code, message: code },
      headers: status === 429 ? headers : {},
    }),
  );
}
