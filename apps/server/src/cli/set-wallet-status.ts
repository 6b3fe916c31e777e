import { z } from 'zod';
import { requireFound } from '../api-error.ts';
import { setWalletStatus } from '../features/wallet/set-wallet-status.ts';
import { runDatabaseCommand } from './run-database-command.ts';

const argumentsSchema = z.tuple([
  z.enum(['frozen', 'active']),
  z.union([
    z.uuid().transform((profileId) => ({ profileId })),
    z
      .string()
      .regex(/^\d{10}$/)
      .transform((accountNumber) => ({ accountNumber })),
  ]),
]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run wallet:freeze|wallet:unfreeze -- ACCOUNT_NUMBER|PROFILE_ID');
  process.exit(2);
}
const [status, walletKey] = parsedArguments.data;

await runDatabaseCommand(async (database) => {
  const wallet = requireFound(
    await setWalletStatus(database, walletKey, status),
    `An active or frozen wallet with ${JSON.stringify(walletKey)}`,
  );
  console.log(`The wallet of ${wallet.holderName} (profileId ${wallet.profileId}) is ${wallet.status}.`);
});
