import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

import { buildPinMarker } from '@/components/map/markers';
import type { MapViewProps } from '@/types/map';
import { buildOutlinePolygons } from '@/utils/map/polygons';
import { buildCircle } from '@/utils/map/shapes';

import { NativeMapView } from './MapView';

const mockCommands = { setCamera: jest.fn(), animateCamera: jest.fn() };

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function GoogleMap({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID="google-map" {...props} />;
    },
    Polygon: (props) => <View testID="polygon" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const POINT = { lat: 18.5, lon: -70 };
const COORDINATE = { latitude: 18.5, longitude: -70 };
const PADDING = { top: 80, right: 0, bottom: 200, left: 0 };

const getMap = () => screen.getByTestId('google-map');

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    baseMap: 'street',
    camera: { center: POINT, zoom: 7 },
    padding: PADDING,
    polygons: [],
    markers: [],
    isInteractive: true,
    onPress: jest.fn(),
    onLabelPress: jest.fn(),
    onMoveEnd: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  const update = (changes: Partial<MapViewProps>) =>
    screen.rerender(<NativeMapView {...props} {...changes} />);
  return { ...props, update };
}

function renderReadyMap() {
  const map = renderMap();
  fireEvent(getMap(), 'mapReady');
  return map;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

describe('presses', () => {
  it('reports a tap with its coordinate', () => {
    const { onPress } = renderMap();
    fireEvent(getMap(), 'press', { nativeEvent: { coordinate: COORDINATE } });
    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('ignores the press that bubbles from a marker', () => {
    const { onPress } = renderMap();
    const nativeEvent = { action: 'marker-press', coordinate: COORDINATE };
    fireEvent(getMap(), 'press', { nativeEvent });
    expect(onPress).not.toHaveBeenCalled();
  });

  it("reports a point of interest's coordinate as a label press", () => {
    const { onPress, onLabelPress } = renderMap();
    fireEvent(getMap(), 'poiClick', { nativeEvent: { coordinate: COORDINATE } });
    expect(onLabelPress).toHaveBeenCalledWith(POINT);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a tap that the pin takes as a label press', () => {
    const { onLabelPress } = renderMap({ markers: [buildPinMarker(POINT)] });
    screen.getByTestId('marker').props.onPress();
    expect(onLabelPress).toHaveBeenCalledWith(POINT);
  });

  it('lets taps through a polygon', () => {
    renderMap({ polygons: buildOutlinePolygons([buildCircle(POINT, 10)], 'street') });
    expect(screen.getByTestId('polygon')).toHaveProp('tappable', false);
  });
});

describe('camera', () => {
  it('holds the latest camera until the map is ready', () => {
    renderMap().update({ camera: { center: POINT, zoom: 18 } });
    expect(mockCommands.setCamera).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');
    expect(mockCommands.setCamera.mock.calls).toEqual([
      [{ center: COORDINATE, zoom: 18, heading: 0, pitch: 0 }],
    ]);
  });

  it('holds the padding until the map is ready', () => {
    renderMap();
    expect(getMap()).not.toHaveProp('mapPadding');

    fireEvent(getMap(), 'mapReady');
    expect(getMap()).toHaveProp('mapPadding', PADDING);
  });

  it('repeats the command after a padding change', () => {
    renderReadyMap().update({ padding: { ...PADDING, bottom: 300 } });
    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('does not undo a gesture after a padding change', () => {
    const { update } = renderReadyMap();
    fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
    update({ padding: { ...PADDING, bottom: 300 } });
    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('animates to a new camera after a gesture', () => {
    const { update } = renderReadyMap();
    fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
    update({ camera: { center: POINT, zoom: 18 } });
    expect(mockCommands.animateCamera.mock.calls[0][0]).toMatchObject({ zoom: 18 });
  });

  it('reports the region at rest as bounds', () => {
    const { onMoveEnd } = renderMap();
    const region = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 2 };
    fireEvent(getMap(), 'regionChangeComplete', region);
    expect(onMoveEnd).toHaveBeenCalledWith({ west: -71, south: 18, east: -69, north: 19 });
  });
});

describe('a return from another screen', () => {
  function leaveAndReturn(update, changes = {}) {
    jest.mocked(useIsFocused).mockReturnValue(false);
    update(changes);
    jest.mocked(useIsFocused).mockReturnValue(true);
    update(changes);
  }

  function panToZoom18() {
    const region = { ...COORDINATE, latitudeDelta: 0.001, longitudeDelta: 360 / 2 ** 18 };
    fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 256 } } });
    fireEvent(getMap(), 'regionChangeStart', region, { isGesture: true });
    fireEvent(getMap(), 'regionChangeComplete', region);
  }

  it('recreates the map on Android only, where the user left it', () => {
    const { update } = renderReadyMap();
    panToZoom18();
    leaveAndReturn(update);
    expect(getMap().props.initialCamera.zoom).toBe(Platform.OS === 'android' ? 18 : 7);
  });

  it('shows a camera that was requested meanwhile', () => {
    const { update } = renderReadyMap();
    panToZoom18();
    leaveAndReturn(update, { camera: { center: POINT, zoom: 14 } });
    fireEvent(getMap(), 'mapReady');
    const command = Platform.OS === 'android' ? mockCommands.setCamera : mockCommands.animateCamera;
    expect(command.mock.lastCall[0]).toMatchObject({ zoom: 14 });
  });
});

describe('drawing', () => {
  it("shows Google's labeled imagery as the satellite base map", () => {
    renderMap({ baseMap: 'satellite' });
    expect(getMap().props).toMatchObject({ provider: 'google', mapType: 'hybrid' });
  });

  it('passes inner rings as holes', () => {
    const rings = [...buildCircle(POINT, 50), ...buildCircle(POINT, 10)];
    renderMap({ polygons: buildOutlinePolygons([rings], 'street') });
    const expectedHole = rings[1].map(([longitude, latitude]) => ({ latitude, longitude }));
    expect(screen.getByTestId('polygon')).toHaveProp('holes', [expectedHole]);
  });

  it('appends a new polygon after the mounted ones', () => {
    const shapes = [buildCircle(POINT, 10), buildCircle(POINT, 20)];
    const [first, second] = buildOutlinePolygons(shapes, 'street');
    const { update } = renderMap({ polygons: [first] });
    const { coordinates } = screen.getByTestId('polygon').props;
    update({ polygons: [second, first] });
    expect(screen.getAllByTestId('polygon')[0].props.coordinates).toBe(coordinates);
  });

  it('stops rasterizing a marker once it is drawn', () => {
    renderMap({ markers: [buildPinMarker(POINT)] });
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });
});
