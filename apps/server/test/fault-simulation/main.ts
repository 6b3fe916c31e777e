// Entry point of `npm run simulate:faults -- [SEED]`.
import { devEnvironmentSchema, exitIfDatabaseUnreachable } from '../../dev/environment.ts';
import { readEnvironmentOrExit } from '../../src/environment.ts';
import { runSimulation } from './run-simulation.ts';

const options = { seed: process.argv[2] ?? '1', operationCount: 10_000, killCount: 20 };
const { DATABASE_URL } = readEnvironmentOrExit(devEnvironmentSchema);

console.log('Running', options);
console.log('Every invariant holds.', await runSimulation(DATABASE_URL, options).catch(exitIfDatabaseUnreachable));
