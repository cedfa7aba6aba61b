import registryLayers from '../source_server/registry_layers.json';
import { buildUrl, LOOPBACK_HOST, type Ports } from './ports';

export type Environment = Record<string, string>;

export const DATABASE_URL = process.env.LINDERO_DATABASE_URL || 'postgresql:///lindero';
export const SUPPORT_EMAIL = 'support@example.com';

// In the order of the stand-in's ArcGIS layer ids.
const ZONE_TYPES = ['protected', 'buffer', 'flood'];

/** Points the production server's settings at the stand-ins on `ports`. */
export function buildServerEnvironment(ports: Ports, databaseUrl: string): Environment {
  const sourcesUrl = buildUrl(ports.sources);
  const zoneLayers = ZONE_TYPES.map((zoneType, layerId) => ({
    zone_type: zoneType,
    url: `${sourcesUrl}/arcgis/rest/services/Ambiente/MapServer/${layerId}`,
    name_attribute: 'NOMBRE',
  }));
  return {
    LINDERO_DATABASE_URL: databaseUrl,
    LINDERO_JWT_SECRET: 'lindero-development-only-0123456789abcdef',
    LINDERO_REGISTRY_WFS_URL: `${sourcesUrl}/geoserver/ows`,
    LINDERO_REGISTRY_LAYERS: JSON.stringify(registryLayers),
    LINDERO_ZONE_LAYERS: JSON.stringify(zoneLayers),
    LINDERO_SMTP_HOST: LOOPBACK_HOST,
    LINDERO_SMTP_PORT: String(ports.smtp),
    LINDERO_SMTP_SECURITY: 'none',
    LINDERO_SMTP_SENDER: 'Lindero <no-reply@example.com>',
    LINDERO_SUPPORT_EMAIL: SUPPORT_EMAIL,
    LINDERO_LOG_LEVEL: process.env.LINDERO_LOG_LEVEL || 'WARNING',
  };
}

/** The Expo CLI's settings for an app that reaches the services on `ports` at `host`. */
export function buildAppEnvironment(ports: Ports, host: string): Environment {
  return {
    EXPO_PUBLIC_API_URL: buildUrl(ports.api, host),
    EXPO_PUBLIC_PORTAL_URL: buildUrl(ports.portal, host),
    EXPO_PUBLIC_PRINT_URL: buildUrl(ports.print),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without this the CLI downloads React Native DevTools at start.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}
