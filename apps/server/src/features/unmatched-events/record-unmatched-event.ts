import type { Dependencies } from '../../dependencies.ts';
import type { BankEvent } from '../../ports/banking-partner.ts';

/** Stores and logs, once for each eventKey, a verified event that matches no wallet or transfer. */
export async function recordUnmatchedEvent(
  { database, logger, clock }: Dependencies,
  eventKey: string,
  event: BankEvent,
): Promise<void> {
  const insertedRow = await database
    .insertInto('unmatchedBankEvents')
    .values({ eventKey, event: JSON.stringify(event), receivedAt: clock.now().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('eventKey')
    .executeTakeFirst();
  if (insertedRow !== undefined) {
    logger.error({ alert: 'unmatched_bank_event', eventKey }, 'A bank event matches no wallet or transfer');
  }
}
