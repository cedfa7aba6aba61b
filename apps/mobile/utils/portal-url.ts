/** Resolves a path or an absolute URL against the portal's base URL. */
export function resolvePortalUrl(
  portalUrl: string,
  reference: string,
): { url: URL; isPortalOrigin: boolean } {
  const baseUrl = new URL(portalUrl.replace(/\/*$/, '/'));
  const url = new URL(reference, baseUrl);
  return { url, isPortalOrigin: url.origin === baseUrl.origin };
}
