import { fireEvent, render, screen } from '@testing-library/react-native';

import { registerServices } from '@/services/registry';
import { createFakeServices, createParcel } from '@/testing';
import { zoneColors } from '@/theme';
import type { Position, Surroundings } from '@/types/api';

import { ParcelMap } from './ParcelMap';

const PADDING = { top: 0, right: 0, bottom: 40, left: 0 };
const TRIANGLE: Position[] = [
  [402020, 2042012],
  [402060, 2042012],
  [402020, 2041987],
  [402020, 2042012],
];

const getMapProps = () => screen.getByTestId('map-view').props;

function renderParcelMap(parcel = createParcel(), surroundings?: Partial<Surroundings>) {
  registerServices(createFakeServices());
  render(<ParcelMap {...{ parcel, surroundings }} isInteractive padding={PADDING} />);
  const layout = { width: 390, height: 340 };
  fireEvent(screen.getByTestId('parcel-map'), 'layout', { nativeEvent: { layout } });
}

describe('ParcelMap', () => {
  it('fits the camera to the parcel', () => {
    renderParcelMap();
    const { center, zoom } = getMapProps().camera;
    expect(center.lon).toBeCloseTo(createParcel().interiorPoint.lon, 6);
    expect(zoom).toBeGreaterThan(19);
  });

  it('keeps the camera when a refresh returns the same boundary', () => {
    renderParcelMap();
    const { camera } = getMapProps();
    screen.rerender(<ParcelMap parcel={createParcel()} isInteractive padding={{ ...PADDING }} />);
    expect(getMapProps().camera).toBe(camera);
  });

  it('marks every vertex of a simple parcel', () => {
    renderParcelMap();
    expect(getMapProps().markers).toHaveLength(4);
  });

  it('marks no vertex of a parcel with hundreds', () => {
    const corners = Array.from({ length: 300 }, (_, index): Position => {
      const angle = (2 * Math.PI * index) / 300;
      return [402000 + 50 * Math.sin(angle), 2042000 + 50 * Math.cos(angle)];
    });
    renderParcelMap(createParcel({}, corners));
    expect(getMapProps().markers).toEqual([]);
  });

  it('draws neighbors and zones in WGS84, below the parcel', () => {
    const zones = [{ zoneType: 'flood', zoneName: null, polygons: [[TRIANGLE]] }];
    renderParcelMap(createParcel(), { neighbors: [[TRIANGLE]], zones });
    const [neighbor, zone, casing] = getMapProps().polygons;
    expect(neighbor.rings[0][0][0]).toBeCloseTo(-69.928, 3);
    expect(zone.style.strokeColor).toBe(zoneColors.flood);
    expect(casing.style.zIndex).toBeGreaterThan(zone.style.zIndex);
  });
});
