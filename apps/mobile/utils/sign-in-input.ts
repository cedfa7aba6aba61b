export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const WRAPPER_SEPARATORS = /[\s<>()[\]"“”,;:]+/;
const EMAIL_PATTERN = /^[^@]+@[^@.]+(\.[^@.]+)+$/;
// "Name <address>", as mail apps copy a contact.
const NAMED_ADDRESS_PATTERN = /^[^<>@]*(<[^<>]*>)\s*$/;

export type EmailResult =
  { ok: true; email: string } | { ok: false; error: 'invalid_email' | 'multiple_emails' };

/** Reads one address from typed or pasted text. The server checks its full syntax. */
export function parseEmail(text: string): EmailResult {
  const cleanText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toLowerCase();
  const words = (NAMED_ADDRESS_PATTERN.exec(cleanText)?.[1] ?? cleanText)
    .replace('mailto:', '')
    .split(WRAPPER_SEPARATORS)
    .map((word) => word.replace(/\.$/, ''))
    .filter((word) => word !== '');

  if (words.filter((word) => word.includes('@')).length > 1) {
    return { ok: false, error: 'multiple_emails' };
  }
  // In "ana perez@example.com", the last word alone is somebody else's address.
  const [email] = words;
  if (!email || words.length > 1 || email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return { ok: false, error: 'invalid_email' };
  }
  return { ok: true, email };
}

/** Returns the code's digits from typed text or from a pasted sentence that contains the code. */
export function extractSignInCode(text: string): string {
  const cleanText = text.normalize('NFKC');
  const standaloneCode = /(?:^|\D)(\d{3}[ -]?\d{3})(?!\d)/.exec(cleanText)?.[1];
  return (standaloneCode ?? cleanText).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
