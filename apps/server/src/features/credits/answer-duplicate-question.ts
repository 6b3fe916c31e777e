import { ApiError } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { saveAnswer, selectOpenQuestions } from '../duplicate-questions/queries.ts';
import { deleteIncome } from '../incomes/queries.ts';
import { getPayment } from '../payments/queries.ts';
import { reversePayment } from '../payments/reverse-external-payment.ts';
import { lockWalletTransaction, updateWalletTransaction } from '../wallet/transaction-queries.ts';

/** "Same money" leaves one of the two records counting: the credit if it pays an invoice, and otherwise the user's. */
export async function answerDuplicateQuestion(
  { database, clock }: Dependencies,
  profileId: string,
  creditId: string,
  isSameMoney: boolean,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const credit = await lockWalletTransaction(transaction, profileId, 'credit', creditId);
    const question = await selectOpenQuestions(transaction, profileId)
      .where('creditId', '=', creditId)
      .executeTakeFirst();
    if (question === undefined) {
      throw new ApiError('record_changed', `creditId ${creditId} has no open question`);
    }

    await saveAnswer(transaction, profileId, question, isSameMoney);
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
    if (!isSameMoney) {
      return;
    }
    if (credit.unallocatedKobo === credit.amountKobo) {
      await updateWalletTransaction(transaction, credit, { creditType: 'already_recorded' });
    } else if (question.paymentId !== null) {
      await reversePayment(transaction, await getPayment(transaction, profileId, question.paymentId), clock.now());
    } else if (question.incomeId !== null) {
      await deleteIncome(transaction, profileId, question.incomeId);
    }
  });
}
