import { expect, type APIRequestContext } from '@playwright/test';

import { findSignInCode, type MailMessage } from '../../dev/mail-sink';
import { INBOX_URL } from './environment';

/** Reads the SMTP sink. */
export class Inbox {
  constructor(private readonly request: APIRequestContext) {}

  async listMessages(recipient: string): Promise<MailMessage[]> {
    const messages: MailMessage[] = await (await this.request.get(INBOX_URL)).json();
    return messages.filter(({ recipients }) => recipients.includes(recipient));
  }

  /** Waits for a message to `recipient` and returns the code in the newest one. */
  async getSignInCode(recipient: string): Promise<string> {
    await expect.poll(() => this.listMessages(recipient)).not.toHaveLength(0);
    const code = (await this.listMessages(recipient)).map(findSignInCode).at(-1);
    if (code === undefined) {
      throw new Error(`the newest message to recipient=${recipient} holds no sign-in code`);
    }
    return code;
  }
}
