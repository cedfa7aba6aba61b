import './map.css';

import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { GeoBounds } from '@/types/api';
import type { MapCamera, MapMarker, MapPadding, MapPolygon, MapViewProps } from '@/types/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/utils/map/camera';

import { addBaseMap } from './base-map';

const CAMERA_ANIMATION_SECONDS = 0.45;

function moveCamera(map: L.Map, camera: MapCamera, padding: MapPadding, isAnimated: boolean): void {
  const { center, zoom } = camera;
  const offset = L.point(padding.right - padding.left, padding.bottom - padding.top).divideBy(2);
  const target = map.unproject(map.project([center.lat, center.lon], zoom).add(offset), zoom);
  // Vector layers are redrawn only when a move ends, so an animated zoom shows them stretched.
  const animate = isAnimated && Math.abs(zoom - map.getZoom()) < 0.01;
  map.setView(target, animate ? map.getZoom() : zoom, {
    animate,
    duration: CAMERA_ANIMATION_SECONDS,
  });
}

function getPaddedBounds(map: L.Map, padding: MapPadding): GeoBounds {
  const { x: width, y: height } = map.getSize();
  const northWest = map.containerPointToLatLng([padding.left, padding.top]);
  const southEast = map.containerPointToLatLng([width - padding.right, height - padding.bottom]);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Adds and removes layers until `layers` matches `polygons`, with one pane per z-index. */
function syncPolygons(map: L.Map, layers: Map<string, L.Polygon>, polygons: MapPolygon[]): void {
  const keys = new Set(polygons.map((polygon) => polygon.key));
  for (const [key, layer] of layers) {
    if (!keys.has(key)) {
      layer.remove();
      layers.delete(key);
    }
  }
  for (const { key, rings, style } of polygons.filter((polygon) => !layers.has(polygon.key))) {
    const pane = `polygons-${style.zIndex}`;
    if (map.getPane(pane) === undefined) {
      map.createPane(pane).style.zIndex = String(400 + style.zIndex);
    }
    const layer = L.polygon(L.GeoJSON.coordsToLatLngs(rings, 1), {
      pane,
      color: style.strokeColor,
      weight: style.strokeWidth,
      fillColor: style.fillColor,
      fillOpacity: 1,
      interactive: false,
      smoothFactor: 0.3,
    });
    layers.set(key, layer.addTo(map));
  }
}

function BrowserMarker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() => {
    const { point, size, anchor, zIndex, onPress } = marker;
    return L.marker([point.lat, point.lon], {
      icon: L.divIcon({
        html: element,
        className: '',
        iconSize: [size.width, size.height],
        iconAnchor: [size.width * anchor.x, size.height * anchor.y],
      }),
      interactive: onPress !== undefined,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    });
  });
  const handleClick = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    layer.on('click', () => handleClick()).addTo(map);
    return () => void layer.off('click').remove();
  }, [layer, map]);

  return createPortal(
    <div role={marker.onPress && 'button'} aria-label={marker.label}>
      {marker.icon}
    </div>,
    element,
  );
}

/** Leaflet stand-in for Google Maps. Tests reach the map through its element's `leafletMap`. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { baseMap, camera, padding, polygons, markers, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const polygonLayersRef = useRef(new Map<string, L.Polygon>());
  const overriddenCameraRef = useRef<MapCamera | null>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  const applyCamera = useEffectEvent((leafletMap: L.Map, isAnimated: boolean) => {
    if (overriddenCameraRef.current !== camera && leafletMap.getSize().x > 0) {
      moveCamera(leafletMap, camera, padding, isAnimated);
    }
  });
  const handleEvent = useEffectEvent((leafletMap: L.Map, type: string) => {
    if (type === 'gesture') {
      overriddenCameraRef.current = camera;
    } else if (type === 'movestart') {
      props.onMoveStart?.();
    } else if (leafletMap.getSize().x > 0) {
      props.onMoveEnd?.(getPaddedBounds(leafletMap, padding));
    }
  });
  const handleClick = useEffectEvent(({ latlng, originalEvent }: L.LeafletMouseEvent) => {
    // Google Maps reports no press for the second tap of a double tap.
    if (originalEvent.detail < 2) {
      props.onPress?.({ lat: latlng.lat, lon: latlng.lng });
    }
  });

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) {
      return undefined;
    }
    const leafletMap = L.map(container, {
      center: [0, 0],
      zoom: MIN_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 20,
      boxZoom: false,
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      zoomAnimation: false,
      fadeAnimation: false,
      trackResize: false,
      keyboard: false,
      dragging: isInteractive,
      scrollWheelZoom: isInteractive,
      touchZoom: isInteractive,
    });
    leafletMap.on('click', (event) => handleClick(event));
    leafletMap.on('movestart moveend', ({ type }) => handleEvent(leafletMap, type));
    leafletMap.on('dragstart', () => handleEvent(leafletMap, 'gesture'));
    container.onwheel = () => handleEvent(leafletMap, 'gesture');
    applyCamera(leafletMap, false);
    // A screen that is not in front has no size.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0) {
        leafletMap.invalidateSize();
        applyCamera(leafletMap, false);
      }
    });
    resizeObserver.observe(container);
    Object.assign(container, { leafletMap });
    setMap(leafletMap);

    const polygonLayers = polygonLayersRef.current;
    return () => {
      resizeObserver.disconnect();
      polygonLayers.clear();
      leafletMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => (map === null ? undefined : addBaseMap(map, baseMap)), [map, baseMap]);

  useEffect(() => {
    if (map !== null) {
      applyCamera(map, isInteractive);
    }
  }, [map, camera, isInteractive, padding.top, padding.right, padding.bottom, padding.left]);

  useEffect(() => {
    if (map !== null) {
      syncPolygons(map, polygonLayersRef.current, polygons);
    }
  }, [map, polygons]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
