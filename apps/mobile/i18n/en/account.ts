import type es from '../es/account';
import type { Translation } from '../types';

export default {
  title: 'Account',
  quota: {
    label: '{{month}} queries',
    remaining_one: '{{count}} left',
    remaining_other: '{{count}} left',
    limit: 'of {{limit}}',
    unlimited: 'Unlimited',
    used_one: '{{count}} used this month',
    used_other: '{{count}} used this month',
    resets: 'Resets on {{date}}',
    planRenews: 'Plan renews {{date}}',
    viewPlans: 'View plans',
    offline: 'These figures are from your last connection.',
  },
  grace: {
    title: 'Your renewal is overdue.',
    message: 'You keep the {{plan}} plan for a few days. Check your payment method in the store.',
    action: 'Check payment',
  },
  expired: {
    title: 'Your {{plan}} plan has expired.',
    message: 'You are now on Free. Your history and saved parcels are still here.',
    action: 'Renew',
  },
  menu: {
    preferences: 'Preferences',
    help: 'Help',
    jurisdiction: 'Real Estate Jurisdiction',
    jurisdictionLocked: 'Requires the Professional plan',
    support: 'Contact support',
  },
  language: {
    title: 'Language',
    description: 'Used in the app, in reports and in the e-mails we send you.',
    names: { es: 'Español', en: 'English' },
    descriptions: { es: 'Dominican Spanish', en: 'US English' },
    pending:
      'The language has changed on this phone. We will save it to your account once you are connected.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your history and saved parcels stay on this phone for when you come back. Your Jurisdiction credentials are removed.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'We will erase the account {{email}}, your history, saved parcels, support messages and Lindero’s files on this phone. This cannot be undone.',
    subscriptionTitle: 'This does not cancel your subscription.',
    subscriptionMessage:
      'If you have one, cancel it in the store so that you are not charged again.',
    manage: 'Open the store',
    confirm: 'Delete forever',
    keep: 'Keep my account',
    failed: 'The account could not be deleted.',
    done: 'Your account was deleted',
    deviceFailed:
      'Your account was deleted, but some files remain on this phone. Uninstall the app to erase them.',
  },
} satisfies Translation<typeof es>;
