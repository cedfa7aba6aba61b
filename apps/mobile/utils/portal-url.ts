/** Validates the store build's portal setting. Unset is null; anything but HTTPS throws. */
export function parsePortalUrl(setting: string | undefined): string | null {
  const url = setting?.trim();
  if (!url) return null;
  if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url)) {
    throw new Error(`EXPO_PUBLIC_PORTAL_URL=${url} is not an https:// base URL`);
  }
  return url;
}

/** Resolves a path or an absolute URL against the portal's base URL. */
export function resolvePortalUrl(
  portalUrl: string,
  reference: string,
): { url: URL; isPortalOrigin: boolean } {
  const baseUrl = new URL(portalUrl.replace(/\/*$/, '/'));
  const url = new URL(reference, baseUrl);
  return { url, isPortalOrigin: url.origin === baseUrl.origin };
}
