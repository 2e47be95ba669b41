// The shapes of all that is saved or synced. The app checks what it loads against them, and the server what it is sent.
import * as z from 'zod/mini';
import { DIFFICULTIES } from '../engine/solve.js';
import { isDate } from './dates.js';
import { ANY_TYPE, isOwnId, parsePuzzleId } from './puzzleIds.js';

const upTo = (most) => z.int().check(z.gte(0), z.lte(most));
const text = (pattern) => z.string().check(z.regex(pattern));

export const MAX_ENTRIES_A_CALL = 500;

export const count = upTo(1e9);
export const milliseconds = upTo(Number.MAX_SAFE_INTEGER);
export const date = z.string().check(z.refine(isDate, 'Not a date'));
export const puzzleId = z.string().check(z.refine((id) => parsePuzzleId(id) !== null, 'Not a puzzle id'));
export const deviceId = text(/^[0-9a-f]{8,32}$/);
const typeId = text(new RegExp(`^${ANY_TYPE}$`));
const difficulty = z.enum(DIFFICULTIES);
const name = text(/^[a-z][\w-]{0,47}$/);

const purse = z.partial(
  z.strictObject({
    credits: z.array(text(/^[!-~]{1,200}$/)),
    spent: z.record(deviceId, count),
    forgiven: count,
    lapsed: count,
  }),
);

const record = z.partial(
  z.strictObject({ hints: count, aided: z.literal(true), bestMs: milliseconds, closedAt: milliseconds }),
);

const setting = z.strictObject({
  value: z.union([z.string().check(z.maxLength(64)), z.number(), z.boolean(), z.null()]),
  updatedAt: milliseconds,
  device: deviceId,
});

export const progressSchema = z.partial(
  z.strictObject({
    puzzles: z.record(puzzleId, record),
    firsts: z.record(puzzleId, z.partial(z.strictObject({ hintAt: milliseconds, cleanAt: milliseconds }))),
    bests: z.record(name, milliseconds),
    streakDays: z.record(date, z.literal(true)),
    freeHints: z.record(date, purse),
    purchases: z.record(name, purse),
    tutorials: z.record(typeId, z.literal(true)),
    techniques: z.record(name, z.literal(true)),
    settings: z.record(name, setting),
  }),
);

const integers = z.array(z.int());
const side = z.int().check(z.gte(1), z.lte(30));
const anyObject = z.looseObject({});
// A game carries JSON that only its puzzle type understands. Nested without bound, it could not be written out again.
const isShallow = (value, depth = 16) =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((part) => isShallow(part, depth - 1)));

export const gameSchema = z
  .looseObject({
    id: puzzleId,
    puzzle: z.looseObject({
      type: typeId,
      difficulty,
      width: side,
      height: side,
      givens: anyObject,
      solution: anyObject,
    }),
    cells: z.looseObject({ marks: integers, notes: integers }),
    undoStack: z.array(integers),
    redoStack: z.array(integers),
    elapsedMs: z.number().check(z.gte(0)),
    timerLimitMs: z.nullable(z.number()),
    hintsUsed: count,
    replay: z.optional(z.object({ bestMs: milliseconds, hints: count })),
    status: z.enum(['in_progress', 'solved', 'abandoned']),
    updatedAt: milliseconds,
    device: deviceId,
    seen: z.optional(z.record(deviceId, milliseconds)),
    replaced: z.optional(z.record(deviceId, milliseconds)),
  })
  .check(z.refine((game) => isShallow(game), 'Nested too deeply'));

/** What the list of open games says of each. */
export const gameSummarySchema = z.object({
  updatedAt: milliseconds,
  device: deviceId,
  elapsedMs: z.optional(z.number()),
  moves: count,
});

function agreesWithId(result) {
  const { type = result.type, difficulty = result.difficulty } = parsePuzzleId(result.puzzleId) ?? {};
  return type === result.type && difficulty === result.difficulty;
}

/** A ranked result, as it is queued and submitted. */
export const resultSchema = z
  .strictObject({
    puzzleId,
    type: typeId,
    difficulty,
    timeMs: z.int().check(z.gte(1), z.lte(2e9)),
    hintsUsed: z.literal(0),
    firstSolve: z.literal(true),
    streak: upTo(1e5),
  })
  .check(z.refine((result) => !isOwnId(result.puzzleId), "A player's own puzzle is not ranked"))
  .check(z.refine(agreesWithId, 'The type and difficulty must be those that the puzzle id names'));
