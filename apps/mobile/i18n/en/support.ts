import type es from '../es/support';
import type { Translation } from '../types';

export default {
  title: 'Support',
  heading: 'How can we help?',
  replyTo: 'We will reply to {{email}}.',
  priority: {
    title: 'Priority support.',
    message: 'On the Professional plan, your message is handled first.',
  },
  messageLabel: 'Message',
  messagePlaceholder: 'Tell us what happened. If it is about a parcel, include its designation.',
  messageTooLong: 'The message has {{length}} characters and the limit is {{limit}}.',
  attachments: {
    label: 'Images (optional)',
    hint: 'Up to {{limit}} JPG, PNG or WebP images of {{megabytes}} MB each.',
    add: 'Add',
    addLabel: 'Add image',
    image: 'Image {{number}}',
    remove: 'Remove image {{number}}',
    errors: {
      tooLarge: 'An image larger than {{megabytes}} MB was not added.',
      unsupportedType: 'A file that is not JPG, PNG or WebP was not added.',
      tooMany: 'Only {{limit}} images fit; the rest were not added.',
      unreadable: 'The image could not be added. Try another one.',
    },
  },
  send: 'Send message',
  failed: 'Not sent; your message is still here.',
  draftNotSaved: 'The draft could not be saved. Send it before you close the app.',
  sent: {
    title: 'Message sent',
    priority: 'We flagged it as priority. We will reply to {{email}}.',
    done: 'Done',
  },
} satisfies Translation<typeof es>;
