import { z } from 'zod';
import { TYPES } from '../puzzles/index.js';

const LONGEST_SIDE = 30;

const whole = (low = Number.MIN_SAFE_INTEGER, high = Number.MAX_SAFE_INTEGER) => z.int().min(low).max(high);
const list = (item, length) => z.array(item).length(length);

const header = z.looseObject({
  type: z.enum(TYPES.map((type) => type.id)),
  width: whole(1, LONGEST_SIDE),
  height: whole(1, LONGEST_SIDE),
});

/** Checks the fields that solving needs. Throws a ZodError that names the first places at fault. */
export function parsePuzzle(json) {
  const { type: id, width, height } = header.parse(json);
  const type = TYPES.find((known) => known.id === id);
  const rows = (item, across = width, down = height) => list(list(item, across), down);
  const { givens } = z.object({ givens: type.schema({ z, rows, list, whole, width, height }) }).parse(json);
  return { type: id, width, height, givens };
}
