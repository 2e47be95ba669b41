import { base64 } from '@scure/base';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** A block is JSON, deflated and written in base 64. In it, a puzzle is an entry without the fields that its place implies. */
export const packBlock = (entries) =>
  base64.encode(deflateSync(strToU8(JSON.stringify(entries), true), { level: 9, mem: 12 }));

let last = { block: null, entries: null };

/** The next puzzle mostly comes from the same block, so the last one is kept. */
export function unpackBlock(block) {
  if (last.block !== block) last = { block, entries: JSON.parse(strFromU8(inflateSync(base64.decode(block)), true)) };
  return last.entries;
}

export const entryOf = ({ width, height, givens, solution, stepCount }) => [width, height, givens, solution, stepCount];

export const puzzleOf = (identity, [width, height, givens, solution, stepCount]) => ({
  ...identity,
  width,
  height,
  givens,
  solution,
  stepCount,
});
