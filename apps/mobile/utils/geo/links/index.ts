import { findPoint } from '../coordinates';
import { mergePoints, type PointResult } from '../point';
import { createFailure, parseNormalized } from '../result';
import { normalizeInput } from '../text';
import { readAppleLink } from './apple';
import { readBingLink } from './bing';
import { readGeoUri } from './geo-uri';
import { readGoogleLink, readPlusCodesLink } from './google';
import { readHereLink } from './here';
import { readOpenStreetMapLink } from './openstreetmap';
import type { LinkReader } from './readers';
import { findUrls, getParameter, type LinkUrl, removeUrls } from './url';
import { readWazeLink } from './waze';

const GOOGLE_HOST_PATTERN = /(?:^|\.)google\.(?:com|(?:com?\.)?[a-z]{2})$/;

const PROVIDERS: { hostPattern?: RegExp; schemes?: string[]; read: LinkReader }[] = [
  {
    hostPattern: GOOGLE_HOST_PATTERN,
    schemes: ['comgooglemaps', 'google.navigation'],
    read: readGoogleLink,
  },
  { hostPattern: /^plus\.codes$/, read: readPlusCodesLink },
  { hostPattern: /(?:^|\.)maps\.apple(?:\.com)?$/, schemes: ['maps'], read: readAppleLink },
  { hostPattern: /(?:^|\.)waze\.com$/, schemes: ['waze'], read: readWazeLink },
  { hostPattern: /(?:^|\.)(?:openstreetmap|osm)\.org$/, read: readOpenStreetMapLink },
  { hostPattern: /(?:^|\.)bing\.com$/, read: readBingLink },
  { hostPattern: /(?:^|\.)here\.com$/, read: readHereLink },
  { schemes: ['geo'], read: readGeoUri },
];

/** Matches host and path. The server follows redirects from these hosts only. */
const SHORT_LINK_PATTERN =
  /^(?:maps\.app\.goo\.gl|goo\.gl\/maps|g\.co\/kgs|share\.google|maps\.apple\/p|binged\.it|her\.is)\/[^/]/i;
/** Consent pages and click trackers, which carry the real link in a parameter. */
const WRAPPER_HOST_PATTERNS = [
  GOOGLE_HOST_PATTERN,
  /^maps\.app\.goo\.gl$/,
  /^lm?\.(?:facebook|instagram|messenger)\.com$/,
];

function unwrapUrl(url: LinkUrl): LinkUrl {
  const isWrapper = WRAPPER_HOST_PATTERNS.some((pattern) => pattern.test(url.host));
  const target = isWrapper ? getParameter(url, 'continue', 'link', 'url', 'u', 'q') : undefined;
  const [targetUrl] = target?.startsWith('http') ? findUrls(target.replace(/ /g, '%20')) : [];
  return targetUrl ? unwrapUrl(targetUrl) : url;
}

function isShortLink({ host, path }: LinkUrl): boolean {
  return SHORT_LINK_PATTERN.test(host + path);
}

function findReader({ host, scheme }: LinkUrl): LinkReader | undefined {
  return PROVIDERS.find(
    ({ hostPattern, schemes }) => hostPattern?.test(host) || schemes?.includes(scheme),
  )?.read;
}

/** Returns the distinct map links in the normalized `text`. */
function findMapLinks(text: string): LinkUrl[] {
  const links = findUrls(text)
    .map(unwrapUrl)
    .filter((url) => isShortLink(url) || findReader(url));
  const getIdentity = (url: LinkUrl): string =>
    url.host + (isShortLink(url) ? url.path : url.resource);
  return [...new Map(links.map((url) => [getIdentity(url), url])).values()];
}

function readLink(url: LinkUrl): PointResult {
  return isShortLink(url)
    ? createFailure('short_link')
    : (findReader(url)?.(url) ?? createFailure('name_only'));
}

/** Combines what the links say with `writtenPoint`, the coordinates in the message around them. */
function readLinks(links: LinkUrl[], writtenPoint: PointResult | undefined): PointResult {
  const linkResults = links.map(readLink);
  const result = mergePoints(linkResults) ?? createFailure('unknown_site');
  if (links.length > 1 && !result.ok) {
    return createFailure('multiple_links');
  }
  if (!writtenPoint?.ok) {
    return result.ok && writtenPoint?.cause === 'multiple_points' ? writtenPoint : result;
  }
  const hasNoPin = result.ok
    ? result.value.approximation === 'viewport'
    : result.cause === 'name_only';
  if (hasNoPin) {
    return writtenPoint;
  }
  return result.ok ? (mergePoints([result, writtenPoint]) ?? result) : result;
}

/**
 * Reads the point of a map link, alone or inside a message. A short link fails with
 * `redirect_required`; `getShortLink` and `expandShortLink` complete it.
 */
export function parseMapLink(text: string): PointResult {
  return parseNormalized(text, (input) =>
    findUrls(input).length === 0
      ? createFailure('missing_link')
      : readLinks(findMapLinks(input), findPoint(removeUrls(input))),
  );
}

/** Returns the HTTPS address of the short link in `text`. */
export function getShortLink(text: string): string | undefined {
  const link = findMapLinks(normalizeInput(text)).find(isShortLink);
  // Text can follow the link with no space, as in "…/aB3,llámame".
  return link && `https://${link.host}${link.resource.replace(/[^\w./~?=&%-].*/, '')}`;
}

/** Reads `text` as if its short link were `targetUrl`, the address that the link redirects to. */
export function expandShortLink(text: string, targetUrl: string): PointResult {
  const targetLinks = findMapLinks(normalizeInput(targetUrl)).filter((url) => !isShortLink(url));
  return targetLinks.length === 0
    ? createFailure('name_only')
    : readLinks(targetLinks, findPoint(removeUrls(normalizeInput(text))));
}
