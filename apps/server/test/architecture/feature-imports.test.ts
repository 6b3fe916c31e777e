import { cruise } from 'dependency-cruiser';
import { expect, test } from 'vitest';

test.each(['apps/server/src/features', 'apps/mobile/src/features'])(
  'the features in %s import each other without a cycle',
  async (directory) => {
    const { output } = await cruise([directory], {
      includeOnly: `^${directory}`,
      collapse: `^${directory}/[^/]+`,
      tsPreCompilationDeps: true,
    });

    let features = output.modules.map(({ source, dependencies }) => ({
      source,
      imports: dependencies.map(({ resolved }) => resolved),
    }));
    // Removing every feature that imports no remaining feature leaves those that depend on a cycle.
    for (let remainingPassCount = features.length; remainingPassCount > 0; remainingPassCount -= 1) {
      features = features.filter(({ imports }) => features.some(({ source }) => imports.includes(source)));
    }

    expect([output.modules.length > 10, features]).toEqual([true, []]);
  },
);
