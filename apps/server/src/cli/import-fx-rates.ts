import fs from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../api-error.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { importRateFile } from '../features/fx-rates/import-rate-file.ts';
import { runDatabaseCommand } from './run-database-command.ts';

const [fileName, ...extraArguments] = process.argv.slice(2);
if (fileName === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run fx:import -- FILE (.json, or a Central Bank export as .xlsx or .csv)');
  process.exit(2);
}

await runDatabaseCommand(async (database) => {
  // npm runs scripts in the repository's root, and keeps the caller's directory in INIT_CWD.
  const content = await fs.readFile(path.resolve(process.env.INIT_CWD ?? '', fileName)).catch((error: unknown) => {
    throw new ApiError('unreadable_file', `Cannot read ${fileName}: ${String(error)}`);
  });
  await migrateDatabase(database);
  const { rateCount, warnings } = await importRateFile(database, fileName, content);
  console.log([...warnings, `Imported ${rateCount} rates.`].join('\n'));
});
