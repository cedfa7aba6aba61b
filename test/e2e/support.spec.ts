import { SUPPORT_EMAIL } from '../../dev/stack/settings';
import { expect, test } from '../support';
import { OVERSIZED_IMAGE, pickFiles, SAMPLE_IMAGE_PATH } from '../support/account';

const MESSAGE = 'El área de <401234567890> no coincide con mi título';
const MESSAGE_FIELD = { name: 'Message' };
const SEND = { name: 'Send message' };

test('a Professional ticket is e-mailed as priority', async ({ app, inbox, page, user }) => {
  await user.grantPlan('professional');
  await app.open(user, '/support');
  await page.getByRole('textbox', MESSAGE_FIELD).fill(MESSAGE);
  await pickFiles(page, 'Add image', Array(3).fill(SAMPLE_IMAGE_PATH));
  await expect(page.getByRole('button', { name: 'Remove image 3' })).toBeEnabled();

  await page.getByRole('button', SEND).click();

  await expect(page.getByText(/We flagged it as priority/)).toBeVisible();
  const findTicket = async () =>
    (await inbox.listMessages(SUPPORT_EMAIL)).find(({ text }) => text.includes(user.email));
  await expect.poll(findTicket, { timeout: 30_000 }).toMatchObject({
    subject: expect.stringContaining('[Priority]'),
    text: expect.stringContaining(MESSAGE),
    attachmentCount: 3,
  });
});

test('an image over 5 MB is refused before upload', async ({ app, page, user }) => {
  await app.open(user, '/support');

  await pickFiles(page, 'Add image', OVERSIZED_IMAGE);

  await expect(page.getByText('An image larger than 5 MB was not added.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove image 1' })).toBeHidden();
});

test('a draft that failed to send can be sent after a restart', async ({ app, page, user }) => {
  await app.open(user, '/support');
  await page.getByRole('textbox', MESSAGE_FIELD).fill(MESSAGE);
  await pickFiles(page, 'Add image', SAMPLE_IMAGE_PATH);
  await expect(page.getByRole('button', { name: 'Remove image 1' })).toBeEnabled();
  await app.disconnectApi();
  await page.getByRole('button', SEND).click();
  await expect(page.getByText('Not sent; your message is still here.')).toBeVisible();

  app.reconnectApi();
  await page.reload();

  await expect(page.getByRole('textbox', MESSAGE_FIELD)).toHaveValue(MESSAGE);
  await expect(page.getByRole('button', { name: 'Remove image 1' })).toBeVisible();
  await page.getByRole('button', SEND).click();
  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
});
