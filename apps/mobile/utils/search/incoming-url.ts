const GEO_URI_PATTERN = /^geo:/i;
const SEARCH_URL_PATTERN = /^[^?#]*\/search\/?\?([^#]*)/i;
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\b/i;

/** Returns the search text of a `geo:` URI or of `lindero://search?q=…`; otherwise null. */
export function getIncomingText(url: string): string | null {
  if (GEO_URI_PATTERN.test(url)) {
    return url;
  }
  const [, query] = SEARCH_URL_PATTERN.exec(url) ?? [];
  return new URLSearchParams(query).get('q') || null;
}

/** True for a URL that carries search text, or with which the system announces a share. */
export function isIncomingTextUrl(url: string): boolean {
  return SHARE_URL_PATTERN.test(url) || getIncomingText(url) !== null;
}
