import type es from '../es/jurisdiction';
import type { Translation } from '../types';

export default {
  title: 'Jurisdiction documents',
  unavailable: {
    title: 'The Jurisdiction is not available in this version',
    message:
      "This version of Lindero has no connection to the portal. You can consult your titles and plans at the Real Estate Registry's virtual office.",
    action: 'Contact support',
  },
  connect: {
    heading: 'Connect your Jurisdiction account',
    intro: 'Use your Real Estate Jurisdiction portal login to see titles and plans.',
    introForParcel:
      'Use your Real Estate Jurisdiction portal login to see the documents of {{designation}}.',
    username: 'Username',
    usernameRequired: 'Enter your username',
    password: 'Password',
    passwordRequired: 'Enter your password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Connect',
    submitting: 'Connecting…',
    privacyTitle: 'Your password never goes through Lindero.',
    privacyMessage: 'It is stored encrypted on this phone and sent only to the portal.',
  },
  status: {
    connected: 'Connected',
    rejected: 'Rejected',
    expired: 'Expired',
    checkedAt: 'Checked {{date}}',
    attemptedAt: 'Last attempt: {{date}}',
  },
  expiredLogin: {
    title: 'Your Jurisdiction login expired',
    message: 'The portal no longer accepts the stored password. Enter the current one to continue.',
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect your account?',
    message:
      'We will remove your username and password from this phone. Downloaded documents stay.',
    done: 'Credentials removed from this phone',
    failed: 'We could not remove the credentials. Try again.',
  },
  search: {
    label: 'Positional designation',
    placeholder: '12 digits',
    submit: 'Search documents',
    promptTitle: 'Search by designation',
    promptMessage:
      'Enter the positional designation, or open “Jurisdiction documents” from a parcel.',
    loading: 'Asking the Jurisdiction…',
    results: 'Documents of {{designation}}',
    emptyTitle: 'No titles or plans',
    emptyMessage:
      'The portal returned no documents for {{designation}}. That does not mean that none exist: check the digits or ask the title registry.',
  },
  kinds: { title: 'Title', plan: 'Plan' },
  noDate: 'Date not reported',
  downloads: {
    section: 'Downloads',
    download: 'Download',
    downloadNamed: 'Download {{title}}',
    downloaded: 'Downloaded',
    done: 'Downloaded. You can open it offline.',
    copyFrom: 'Copy downloaded {{date}}',
    deleteNamed: 'Delete the download of {{title}}',
    delete: 'Delete',
    deleteTitle: 'Delete this download?',
    deleteMessage:
      '“{{title}}” will be removed from this phone. You can download it again from the portal.',
    deleteFailed: 'We could not delete the download. Try again.',
  },
  viewer: {
    loading: 'Opening the document…',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    share: 'Share',
    shareFailed: 'We could not share the document. Try again.',
  },
  errors: {
    rejected: {
      title: 'The Jurisdiction rejected these credentials',
      message:
        'Check the username and password. We do not retry them, to avoid locking your account.',
    },
    session_expired: {
      title: 'The Jurisdiction ended your session',
      message: 'Try again to log back in.',
    },
    forbidden: {
      title: 'Your login has no access',
      message: 'The Jurisdiction does not allow this request with your portal account.',
    },
    timeout: {
      title: 'The Jurisdiction is taking too long',
      message: 'The portal did not answer in time. Try again in a moment.',
    },
    unreachable: {
      title: 'We could not reach the Jurisdiction',
      message: 'Check your connection. The portal may also be out of service.',
    },
    invalid_response: {
      title: "We could not read the portal's answer",
      message: 'Try again later, or use the Jurisdiction portal directly.',
    },
    too_large: {
      title: "The portal's answer is too large",
      message: 'Open this document in the Jurisdiction portal on a computer.',
    },
    storage: {
      title: 'We could not save to this phone',
      message: 'Free some space and try again.',
    },
  },
} satisfies Translation<typeof es>;
