// Entry point of `npm run db:types`: rewrites schema.generated.ts from the migrations.

import path from 'node:path';
import { generate, getDialect } from 'kysely-codegen';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { DEFAULT_DATABASE_URL } from '../src/environment.ts';
import { createLogger } from '../src/logger.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

const databaseUrl = await createTemporaryDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
const database = createDatabase(databaseUrl, createLogger('error'));
try {
  await migrateDatabase(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: getDialect('postgres'),
    outFile: path.join(import.meta.dirname, '../src/database/schema.generated.ts'),
    camelCase: true,
    // These mirror the type parsers of createDatabase.
    typeMapping: { int8: 'number', date: 'string', timestamptz: 'string', numeric: 'string' },
    customImports: {
      InvoiceTemplate: '@invoicing/contract/recurring-invoices',
      InvoiceParties: '@invoicing/contract/invoices',
      Profile: '@invoicing/contract/profile',
    },
    overrides: {
      columns: {
        'recurring_invoices.template': 'InvoiceTemplate',
        'invoices.parties': 'InvoiceParties | null',
        'profiles.own_account': "Profile['ownAccount']",
        'profiles.payment_instructions': "Generated<Profile['paymentInstructions']>",
      },
    },
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
