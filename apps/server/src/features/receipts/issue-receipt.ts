import { z } from 'zod';

export const issueReceiptJob = {
  name: 'issue-receipt',
  payloadSchema: z.object({ profileId: z.string(), paymentId: z.string(), shouldSendReceipt: z.boolean() }),
};
