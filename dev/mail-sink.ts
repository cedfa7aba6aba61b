import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listen } from './stack/listen';
import { LOOPBACK_HOST, type Ports } from './stack/ports';

export interface MailMessage {
  recipients: string[];
  subject: string;
  text: string;
  attachmentCount: number;
}

/** The sink refuses recipients that start with this, to show a failed delivery. */
export const UNDELIVERABLE_PREFIX = 'undeliverable';

export function findSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

/** Accepts mail on `ports.smtp`, delivers none, and lists it at `GET /` on `ports.inbox`. */
export async function startMailSink(
  ports: Ports,
  onMessage?: (message: MailMessage) => void,
): Promise<void> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.startsWith(UNDELIVERABLE_PREFIX) ? new Error('Mailbox unavailable') : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const message = { recipients, subject, text, attachmentCount: attachments.length };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');

  const inbox = express().get('/', (_request, response) => {
    response.json(messages);
  });
  await listen(inbox, ports.inbox, LOOPBACK_HOST);
}
