import { createTransport } from 'nodemailer';

import type { Mailer } from '../ports/mailer.ts';

const SENDER_NAME = 'Invoicing Wallet';
const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, fromAddress }: { smtpUrl: string; fromAddress: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendEmail({ onBehalfOf, ...email }) {
      const name = onBehalfOf === undefined ? SENDER_NAME : `${onBehalfOf.name} via ${SENDER_NAME}`;
      await transport.sendMail({ ...email, from: { name, address: fromAddress }, replyTo: onBehalfOf });
    },
  };
}
