import type { Database } from '../../database/database.ts';

/** An invoice that was never sent has no public page. */
export function findPublicInvoice(database: Database, publicToken: string) {
  return database
    .selectFrom('invoices')
    .select(['id', 'profileId', 'replacementInvoiceId'])
    .where('publicToken', '=', publicToken)
    .where('sentAt', 'is not', null)
    .executeTakeFirst();
}

/** The account's fields are null unless the wallet is active. */
export function getPaymentOptions(database: Database, profileId: string) {
  return database
    .selectFrom('profiles')
    .leftJoin('wallets', (join) =>
      join.onRef('wallets.profileId', '=', 'profiles.id').on('wallets.status', '=', 'active'),
    )
    .select(['bankName', 'accountName', 'accountNumber', 'paymentInstructions'])
    .where('profiles.id', '=', profileId)
    .executeTakeFirstOrThrow();
}
