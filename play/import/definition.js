import * as z from 'zod/mini';
import { TYPE_IDS, typeById } from '../../puzzles/index.js';
import { Refusal } from './refusal.js';

export const LONGEST_SIDE = 30;

const expecting = (key, values, test) => z.custom(test, { params: { key, values } });
const isWithin = (low, high) => (value) => Number.isSafeInteger(value) && value >= low && value <= high;

const whole = (low = -Infinity, high = Infinity) =>
  expecting(high < Infinity ? 'expected.range' : 'expected.whole', { low, high }, isWithin(low, high));

/** A number or null. Where 0 is no clue's value, it is a blank too. */
function clue(low = -Infinity, high = Infinity) {
  const isBlank = (value) => value === null || (value === 0 && low > 0);
  const key = high < Infinity ? 'expected.rangeOrNull' : 'expected.wholeOrNull';
  const checked = expecting(key, { low, high }, (value) => isBlank(value) || isWithin(low, high)(value));
  return z.pipe(
    checked,
    z.transform((value) => (isBlank(value) ? null : value)),
  );
}

const oneOf = (choices) =>
  expecting('expected.oneOf', { choices: choices.map((choice) => JSON.stringify(choice)).join(', ') }, (value) =>
    choices.includes(value),
  );

const list = (item, length) =>
  z.pipe(
    expecting('expected.list', { length }, (value) => Array.isArray(value) && value.length === length),
    z.array(item),
  );

const shortList = (item, length) =>
  z.pipe(
    expecting('expected.shortList', { length }, (value) => Array.isArray(value) && value.length <= length),
    z.array(item),
  );

const rule = (key, values, test) => z.refine(test, { params: { key, values } });

const header = z.object({
  // Only repeated in the report, so one of another kind is no fault.
  id: z.catch(z.optional(z.union([z.string(), z.number()])), undefined),
  type: z.pipe(
    z.transform((name) => (typeof name === 'string' ? name.trim().toLowerCase() : name)),
    oneOf(TYPE_IDS),
  ),
  width: whole(1, LONGEST_SIDE),
  height: whole(1, LONGEST_SIDE),
});

function parse(schema, json) {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const [{ path, params = { key: 'expected.object' } }] = error.issues;
  const field = path.filter((part) => typeof part === 'string').join('.');
  throw new Refusal(params.key, params.values, field && { field, indexes: path.filter(Number.isInteger) });
}

/** The fields of a PuzzleDef that solving needs, checked. Throws a Refusal that names the first place at fault. */
export function parsePuzzle(json) {
  const { id, type, width, height } = parse(header, json);
  const rows = (item, across = width, down = height) => list(list(item, across), down);
  const schema = typeById(type).schema({ z, rows, list, shortList, whole, clue, oneOf, rule, width, height });
  return { id, type, width, height, givens: parse(z.object({ givens: schema }), json).givens };
}
