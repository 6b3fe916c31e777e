import { expect, inject, test } from 'vitest';
import { runSimulation } from './run-simulation.ts';

test('600 operations under faults violate no invariant', { timeout: 600_000 }, async () => {
  const { transferCounts } = await runSimulation(inject('templateUrl'), { seed: 1, operationCount: 600, killCount: 2 });

  expect(transferCounts.success).toBeGreaterThan(10);
});
