import { hash } from 'node:crypto';

/** The same seed makes the same choices. The interleaving of concurrent operations still varies. */
export function createRandom(seed) {
  let drawCount = 0;
  const getInteger = (limit) => hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % limit;
  return {
    getInteger,
    pickItem: (items) => items[getInteger(items.length)],
    isChosen: (percent) => getInteger(100) < percent,
  };
}
