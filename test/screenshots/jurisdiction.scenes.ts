import { DESIGNATION_WITHOUT_DOCUMENTS } from '../portal/documents';
import { expect, PORTAL_URL, SAMPLES, scene } from '../support';
import { submitPortalLogin } from '../support/portal';

const PARCEL_PATH = `/jurisdiction?designation=${SAMPLES.protected.designation}`;
const TITLE_NAME = /^Certificado de Título/;
const PORTAL_TIMEOUT_MS = 15_000;

scene.beforeEach(({ user }) => user.grantPlan('professional'));

scene('jurisdiction login', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, PARCEL_PATH);
  const connectButton = page.getByRole('button', { name: t('jurisdiction.connect.submit') });
  await expect(connectButton).toBeVisible();
  await capture('jurisdiction-connect');

  await connectButton.click();
  await capture('jurisdiction-connect-empty-fields');

  await submitPortalLogin(page, t, 'incorrecta');
  await expect(page.getByText(t('jurisdiction.errors.rejected.title'))).toBeVisible();
  await capture('jurisdiction-rejected');
});

scene('jurisdiction slow login', async ({ app, user, page, portal, t, capture }) => {
  await page.clock.install();
  await portal.setBehavior({ fault: 'timeout' });
  await app.open(user, '/jurisdiction');
  await submitPortalLogin(page, t);
  await capture('jurisdiction-connecting');

  await page.clock.fastForward(PORTAL_TIMEOUT_MS);
  await expect(page.getByText(t('jurisdiction.errors.timeout.title'))).toBeVisible();
  await capture('jurisdiction-connect-slow');
});

scene('jurisdiction documents', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  const firstPage = t('jurisdiction.viewer.page', { pageNumber: 1, pageCount: 2 });
  await app.open(user, PARCEL_PATH);
  await submitPortalLogin(page, t);
  await expect(page.getByText(TITLE_NAME)).toBeVisible();
  await capture('jurisdiction-results');

  await page.getByText(TITLE_NAME).click();
  await expect(page.getByText(firstPage)).toBeVisible({ timeout: 30_000 });
  await capture('jurisdiction-title');

  await page
    .getByRole('button', { name: t('jurisdiction.downloads.download'), exact: true })
    .click();
  await expect(page.getByText(t('jurisdiction.downloads.done'))).toBeVisible();
  await capture('jurisdiction-title-downloaded');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('jurisdiction.downloads.done'))).toBeHidden();
  await capture('jurisdiction-downloads', { isFullLength: true });

  await page.getByLabel(t('jurisdiction.downloads.deleteNamed', { title: '' }).trim()).click();
  await capture('jurisdiction-delete-download');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByText('Plano individual').click();
  await expect(page.getByText(firstPage)).toBeVisible({ timeout: 30_000 });
  await capture('jurisdiction-scanned-plan');
});

scene('jurisdiction search states', async ({ app, user, page, portal, t, capture }) => {
  const field = page.getByLabel(t('jurisdiction.search.label'));
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await page.clock.install();
  await app.open(user, '/jurisdiction');
  await submitPortalLogin(page, t);
  await expect(field).toBeVisible();
  await capture('jurisdiction-connected');

  await field.fill('40123456789');
  await capture('jurisdiction-invalid-designation');

  await field.fill(DESIGNATION_WITHOUT_DOCUMENTS);
  await field.press('Enter');
  await expect(page.getByText(t('jurisdiction.search.emptyTitle'))).toBeVisible();
  await capture('jurisdiction-no-results');

  await portal.setBehavior({ fault: 'timeout' });
  await field.press('Enter');
  await capture('jurisdiction-searching');
  await page.clock.fastForward(PORTAL_TIMEOUT_MS);
  await expect(retryButton).toBeVisible();
  await capture('jurisdiction-slow');

  await portal.setBehavior({ fault: 'unavailable' });
  await retryButton.click();
  await expect(page.getByText(t('jurisdiction.errors.unreachable.title'))).toBeVisible();
  await capture('jurisdiction-unreachable');

  await portal.setBehavior({ password: 'changed' });
  await retryButton.click();
  await expect(page.getByText(t('jurisdiction.expiredLogin.title'))).toBeVisible();
  await capture('jurisdiction-expired');

  await page.getByRole('button', { name: t('jurisdiction.disconnect.action') }).click();
  await capture('jurisdiction-disconnect');
});

scene('jurisdiction document states', async ({ app, user, page, portal, t, capture }) => {
  await page.clock.install();
  await app.open(user, PARCEL_PATH);
  await submitPortalLogin(page, t);
  await expect(page.getByText(TITLE_NAME)).toBeVisible();

  await portal.setBehavior({ fault: 'timeout' });
  await page.getByText(TITLE_NAME).click();
  await capture('jurisdiction-document-loading');

  await page.clock.fastForward(PORTAL_TIMEOUT_MS);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('jurisdiction-document-failed');
});

scene('jurisdiction unavailable', async ({ app, user, page, t, capture }) => {
  // Removing the inlined URL from the bundle saves a second export.
  await page.route('**/*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replace(`"${PORTAL_URL}"`, 'null'),
    });
  });
  await app.open(user, '/jurisdiction');
  await expect(page.getByText(t('jurisdiction.unavailable.title'))).toBeVisible();
  await capture('jurisdiction-unavailable');
});
