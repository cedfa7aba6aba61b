import type es from '../es/auth';
import type { Translation } from '../types';

export default {
  title: 'Know any parcel in the Dominican Republic',
  subtitle: 'Area, boundaries and environmental risk, with one tap on the map.',
  expiredTitle: 'Sign in again',
  expiredSubtitle: 'Your session expired. Your parcels are still on this phone.',
  emailLabel: 'E-mail address',
  emailPlaceholder: 'name@example.com',
  multipleEmails: 'There is more than one address here. Keep only yours.',
  sendCode: 'Send code',
  notOfficial: 'A private app. Not an official government product.',
  offline: 'Connection needed to sign in',
  rateLimited_one: 'Too many attempts. Try again in {{count}} minute.',
  rateLimited_other: 'Too many attempts. Try again in {{count}} minutes.',
  codeTitle: 'Check your e-mail',
  codeSubtitle: 'We sent a 6-digit code, valid for 10 minutes, to',
  codeLabel: '6-digit code',
  verify: 'Sign in',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  resent: 'We sent you a new code',
  changeEmail: 'Change e-mail',
} satisfies Translation<typeof es>;
