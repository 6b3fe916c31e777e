import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { findProfileEmail } from '../profile/queries.ts';

const noticeTypeSchema = z.enum(['session_authorized', 'pin_changed', 'pin_reset']);
export type NoticeType = z.infer<typeof noticeTypeSchema>;

const NOTICES: Record<NoticeType, { subject: string; message: string }> = {
  session_authorized: {
    subject: 'A new phone can now make transfers',
    message: 'Your transfer PIN was entered on another phone. Only that phone can now send money from your wallet.',
  },
  pin_changed: { subject: 'Your transfer PIN was changed', message: 'Your old PIN no longer works.' },
  pin_reset: {
    subject: 'Your transfer PIN was reset',
    message: 'A new PIN was set with your BVN or NIN. For your safety, transfers are paused for 24 hours.',
  },
};

export const emailSecurityNoticeJob = {
  name: 'email-security-notice',
  payloadSchema: z.object({ profileId: z.string(), noticeType: noticeTypeSchema }),
};

export async function emailSecurityNotice(
  { database, mailer }: Dependencies,
  profileId: string,
  noticeType: NoticeType,
): Promise<void> {
  const email = await findProfileEmail(database, profileId);
  if (email === undefined) {
    return;
  }
  const { subject, message } = NOTICES[noticeType];
  const advice =
    "If this wasn't you, reset your PIN in Settings now, sign out the other phones, and change your e-mail password.";
  await mailer.sendEmail({
    to: email,
    subject,
    ...(await renderEmail({ heading: subject, paragraphs: [message, advice] })),
  });
}
