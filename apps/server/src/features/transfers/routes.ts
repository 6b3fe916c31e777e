import { transferEndpoints } from '@invoicing/contract/transfers';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import { requireFound } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sendFile } from '../../http/send-file.ts';
import type { Server } from '../../http/server.ts';
import { getProfile } from '../profile/queries.ts';
import { getWalletTransaction } from '../wallet/transaction-queries.ts';
import { createTransfer } from './create-transfer.ts';
import { renderTransferPdf } from './render-transfer-pdf.ts';

async function getTransfer(database: Database, profileId: string, transferId: string): Promise<WalletTransaction> {
  const transaction = await getWalletTransaction(database, profileId, transferId);
  return requireFound(transaction.direction === 'debit' ? transaction : undefined, `transferId ${transferId}`);
}

export function registerTransferRoutes(server: Server, dependencies: Dependencies): void {
  const { database, bankingPartner } = dependencies;

  server.route({
    ...transferEndpoints.getTransferFee,
    handler: ({ query }) => ({ feeKobo: bankingPartner.calculateTransferFee(query.amountKobo) }),
  });

  server.route({
    ...transferEndpoints.createTransfer,
    handler: async ({ session, body }) => {
      await createTransfer(dependencies, session, body);
      return getTransfer(database, session.profileId, body.id);
    },
  });

  server.route({
    ...transferEndpoints.getTransfer,
    handler: ({ session, params }) => getTransfer(database, session.profileId, params.id),
  });

  server.route({
    ...transferEndpoints.getTransferPdf,
    handler: async ({ session: { profileId }, params }, reply) => {
      const transfer = await getTransfer(database, profileId, params.id);
      const content = await renderTransferPdf(transfer, await getProfile(database, profileId));
      return sendFile(reply, `Transfer ${transfer.date}.pdf`, 'application/pdf', content);
    },
  });
}
