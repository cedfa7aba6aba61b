import type es from '../es/common';
import type { Translation } from '../types';

export default {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  loading: 'Loading',
  tabs: { map: 'Map', search: 'Search', parcels: 'Parcels', account: 'Account' },
  plans: { free: 'Free', basic: 'Basic', professional: 'Professional' },
  offlineBanner: 'Offline. Your parcels are still available.',
  expiredBanner: 'Your session expired.',
  signInAgain: 'Sign in',
  goToMap: 'Go to the map',
  crash: {
    title: 'Something went wrong',
    message: 'We could not show this screen. Your saved parcels are safe.',
  },
  notFound: {
    title: 'This screen does not exist',
    message: 'The link that you opened is incomplete or no longer valid.',
  },
} satisfies Translation<typeof es>;
