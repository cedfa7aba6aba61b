import type es from '../es/errors';
import type { Translation } from '../types';

export default {
  network: 'No connection. Check your signal and try again.',
  cancelled: 'The request was cancelled.',
  invalid_request: 'We could not process that input. Check it and try again.',
  invalid_email: 'Enter a valid e-mail address, such as name@example.com',
  unauthorized: 'Your session expired. Sign in again.',
  invalid_code: 'The code is wrong or has expired.',
  rate_limited: 'Too many attempts in a row. Wait a moment and try again.',
  email_delivery_failed: 'We could not send the e-mail. Check the address and try again.',
  quota_exceeded: 'You have used all your queries this month.',
  not_found: 'We could not find what you asked for.',
  source_timeout: 'Official source is not responding',
  source_unavailable: 'Official source returned an error',
  receipt_rejected: 'We could not verify this purchase.',
  link_not_allowed: 'We cannot open links from that site.',
  link_unresolved: 'We could not open this link. Try again.',
  payload_too_large: 'This is too large to send.',
  invalid_attachment: 'One of the attachments is not a valid image.',
  service_unavailable: 'Lindero is unavailable right now. Try again in a few minutes.',
  internal_error: 'Something went wrong. Try again.',
} satisfies Translation<typeof es>;
