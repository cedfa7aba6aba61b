import { API_URL, expect, scene } from '../support';
import { OVERSIZED_IMAGE, pickFiles, SAMPLE_IMAGE_PATH } from '../support/account';

const MESSAGE = 'La superficie de la parcela 401234567890 no coincide con la de mi título.';

scene('support', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  const messageField = page.getByRole('textbox', { name: t('support.messageLabel') });
  const sendButton = page.getByRole('button', { name: t('support.send') });
  await app.open(user, '/support');
  await expect(messageField).toBeVisible();
  await capture('support-empty');

  await user.grantPlan('professional');
  await messageField.fill(MESSAGE);
  await pickFiles(page, t('support.attachments.addLabel'), [SAMPLE_IMAGE_PATH, SAMPLE_IMAGE_PATH]);
  await capture('support-priority', { isFullLength: true });

  await pickFiles(page, t('support.attachments.addLabel'), OVERSIZED_IMAGE);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('support-image-refused', { isFullLength: true });

  await page.route(`${API_URL}/support`, async (route) => {
    await capture('support-sending');
    await route.abort();
  });
  await sendButton.click();
  await expect(page.getByText(t('support.failed'))).toBeVisible();
  await capture('support-failed');

  await page.unroute(`${API_URL}/support`);
  await sendButton.click();
  await expect(page.getByText(t('support.sent.title'))).toBeVisible();
  await capture('support-sent');
});
