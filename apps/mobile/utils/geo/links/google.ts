import { findPlusCodes, removePlusCodes } from '../coordinates/plus-codes';
import { findCoordinatePairs } from '../coordinates/pairs';
import { mergePoints, type PointResult } from '../point';
import {
  DECIMAL,
  markAsViewport,
  readLatLon,
  readPair,
  readQuery,
  requireDestination,
} from './readers';
import { getParameter, type LinkUrl } from './url';

// Google serializes its state as "!<field number><type><value>"; the type "d" is a double.
const PIN_PATTERN = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`, 'gi');
const STOP_PATTERN = new RegExp(`(?<!!1m2)!1d(${DECIMAL})!2d(${DECIMAL})`, 'gi');
const EMBED_CENTER_PATTERN = new RegExp(`!2d(${DECIMAL})!3d(${DECIMAL})`);
const PLACE_HEADER_PATTERN = /!3m\d+!1s/;
const STOP_HEADER_PATTERN = /!1m\d/;

function getData(url: LinkUrl): string {
  return getParameter(url, 'data', 'pb') ?? url.path;
}

/** Reads the last pin. One that another place follows is a place that the user visited earlier. */
function readDataPin(data: string): PointResult | undefined {
  const match = Array.from(data.matchAll(PIN_PATTERN)).at(-1);
  if (!match || PLACE_HEADER_PATTERN.test(data.slice(match.index))) {
    return undefined;
  }
  const [, lat, lon] = match;
  return readLatLon(lat, lon);
}

/** Reads the coordinates of a route's last stop, unless they belong to an earlier stop. */
function readDataDestination(data: string): PointResult | undefined {
  const match = Array.from(data.matchAll(STOP_PATTERN)).at(-1);
  if (!match || STOP_HEADER_PATTERN.test(data.slice(match.index))) {
    return undefined;
  }
  const [, lon, lat] = match;
  return readLatLon(lat, lon);
}

/** Returns the last stop of `/dir/<origin>/<destination>/@<viewport>`, where a stop may be empty. */
function getPathDestination(path: string): string | undefined {
  const [, stopsText = ''] = /\/dir\/(.*?)(?:\/@|\/data=|\/am=|\/?$)/i.exec(path) ?? [];
  const [, ...stopsAfterOrigin] = stopsText.split('/');
  return stopsAfterOrigin.at(-1);
}

function readDestination(url: LinkUrl): PointResult | undefined {
  const destination =
    getParameter(url, 'destination', 'daddr')?.split(' to:').at(-1) ?? getPathDestination(url.path);
  return destination ? (readQuery(destination) ?? readDataDestination(getData(url))) : undefined;
}

function readPin(url: LinkUrl): PointResult | undefined {
  const [, placeName] = /\/(?:place|search)\/([^/@][^/]*)/i.exec(url.path) ?? [];
  const dataPin = readDataPin(getData(url));
  if (dataPin) {
    // A plus code in a place's name is its rounded address, so only a pair can contradict the pin.
    return mergePoints([dataPin, ...findCoordinatePairs(removePlusCodes(placeName ?? ''))]);
  }
  return readQuery(placeName) ?? readQuery(getParameter(url, 'query', 'q', 'markers'));
}

function readViewport(url: LinkUrl): PointResult | undefined {
  const [, embedLon, embedLat] = EMBED_CENTER_PATTERN.exec(getData(url)) ?? [];
  return (
    readPair(url.path.split('/@')[1]) ??
    readPair(getParameter(url, 'll', 'center', 'viewpoint', 'cbll', 'sll')) ??
    readLatLon(embedLat, embedLon)
  );
}

/** Reads Google Maps and Google Earth links. */
export function readGoogleLink(url: LinkUrl): PointResult | undefined {
  const isRoute =
    /\/dir(?:\/|$)/i.test(url.path) ||
    getParameter(url, 'destination', 'daddr', 'origin', 'saddr') !== undefined;
  return isRoute
    ? requireDestination(readDestination(url))
    : (readPin(url) ?? markAsViewport(readViewport(url)));
}

export function readPlusCodesLink(url: LinkUrl): PointResult | undefined {
  return mergePoints(findPlusCodes(url.path)) ?? readQuery(getParameter(url, 'q'));
}
