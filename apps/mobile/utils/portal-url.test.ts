import { resolvePortalUrl } from './portal-url';

const PORTAL_URL = 'https://portal.example.com/api';

it.each([PORTAL_URL, `${PORTAL_URL}/`])('keeps the base path of %s', (portalUrl) => {
  expect(resolvePortalUrl(portalUrl, 'auth/login').url.href).toBe(`${PORTAL_URL}/auth/login`);
});

it.each(['files/1', '/files/1', 'https://PORTAL.example.com:443/files/1'])(
  'treats %s as the portal origin',
  (reference) => {
    expect(resolvePortalUrl(PORTAL_URL, reference).isPortalOrigin).toBe(true);
  },
);

it.each([
  'http://portal.example.com/files/1',
  'https://portal.example.com:8443/files/1',
  'https://portal.example.com.example.org/files/1',
  'https://portal.example.com@example.org/files/1',
  '//example.org/files/1',
])('treats %s as another origin', (reference) => {
  expect(resolvePortalUrl(PORTAL_URL, reference).isPortalOrigin).toBe(false);
});
