// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { createExpoConfig } from './config/expo-config';

function requireHttpsUrl(variableName: string, url: string | undefined): void {
  if (!url?.startsWith('https://') || !URL.canParse(url)) {
    throw new Error(
      `A production build needs an HTTPS URL in ${variableName}, such as https://api.example.com; received ${JSON.stringify(url ?? null)}. For development, use "npm run dev".`,
    );
  }
}

requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
if (process.env.EXPO_PUBLIC_PORTAL_URL) {
  requireHttpsUrl('EXPO_PUBLIC_PORTAL_URL', process.env.EXPO_PUBLIC_PORTAL_URL);
}

export default createExpoConfig({
  name: 'Lindero',
  applicationId: 'com.lindero.app',
  appDirectory: '.',
});
