import type { Invoice } from '@invoicing/contract/invoices';
import { renderEmail } from '../../emails/render-email.ts';
import type { Email, Mailer } from '../../ports/mailer.ts';

interface ClientEmail extends Pick<Email, 'attachments'> {
  /** The start of the subject, which ends with the supplier's name. */
  title: string;
  message: string;
  linkLabel: string;
}

/** E-mails the client on the supplier's behalf. Does nothing for a draft, or when the client has no address. */
export async function emailClient(
  mailer: Mailer,
  { parties, clientEmail, publicUrl }: Invoice,
  { title, message, linkLabel, attachments }: ClientEmail,
): Promise<void> {
  if (parties === null || clientEmail === null) {
    return;
  }
  const { supplier, client } = parties;
  const subject = `${title} from ${supplier.name}`;
  const content = await renderEmail({
    heading: subject,
    paragraphs: [`Hello ${client.name},`, message],
    link: { label: linkLabel, url: publicUrl },
  });
  await mailer.sendEmail({
    to: clientEmail,
    onBehalfOf: { name: supplier.name, address: supplier.email },
    subject,
    attachments,
    ...content,
  });
}
