import { z } from 'zod';
import { TYPE_IDS, typeById } from '../puzzles/index.js';

const LONGEST_SIDE = 30;

const whole = (low = Number.MIN_SAFE_INTEGER, high = Number.MAX_SAFE_INTEGER) => z.int().min(low).max(high);
const list = (item, length) => z.array(item).length(length);

const header = z.object({
  // Only repeated in the report, so one of another kind is no fault.
  id: z.union([z.string(), z.number()]).optional().catch(undefined),
  type: z.enum(TYPE_IDS),
  width: whole(1, LONGEST_SIDE),
  height: whole(1, LONGEST_SIDE),
});

/** Checks the fields that solving needs. Throws a ZodError that names the first places at fault. */
export function parsePuzzle(json) {
  const { id, type, width, height } = header.parse(json);
  const rows = (item, across = width, down = height) => list(list(item, across), down);
  const { givens } = z.object({ givens: typeById(type).schema({ z, rows, list, whole, width, height }) }).parse(json);
  return { id, type, width, height, givens };
}
