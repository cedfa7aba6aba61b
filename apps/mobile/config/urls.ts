import type { Services } from '@/types/services';

/** Reads the addresses that Expo inlines from the build's environment. */
export function readServiceUrls(): Pick<Services, 'apiUrl' | 'portalUrl'> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return { apiUrl, portalUrl: process.env.EXPO_PUBLIC_PORTAL_URL || null };
}
