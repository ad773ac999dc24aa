import { createHash } from 'node:crypto';

/** The same numbers for the same seed, so that a failing history can be run again. */
export function seededRandom(seed) {
  let block = Buffer.alloc(0);
  let blocks = 0;
  let offset = 0;
  function random() {
    if (offset === block.length) {
      block = createHash('shake256', { outputLength: 4096 }).update(`${seed} ${blocks++}`).digest();
      offset = 0;
    }
    offset += 4;
    return block.readUInt32LE(offset - 4) / 2 ** 32;
  }
  const below = (limit) => Math.floor(random() * limit);
  return { random, below, pick: (items) => items[below(items.length)] };
}
