import { migrateDatabase } from '../database/migrate.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async (database) => {
  const migrationNames = await migrateDatabase(database);
  console.log(migrationNames.length === 0 ? 'The schema is current.' : `Applied ${migrationNames.join(', ')}.`);
});
