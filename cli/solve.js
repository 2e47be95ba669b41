import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { ZodError } from 'zod';
import { grade } from '../engine/grade.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { targetsOf } from '../play/hints/picture.js';
import { placeName, stepSentence, techniqueName, walkSentences } from '../play/hints/words.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { printLine } from './output.js';
import { outputProgressBar } from './progress.js';
import { parsePuzzle } from './puzzleSchema.js';
import { remembering, translator } from './translator.js';

// Twenty times the longest line that a 30×30 board needs.
const LONGEST_LINE = 1_000_000;

function reportOf(puzzle, t) {
  const type = typeById(puzzle.type);
  const board = boardOf(type, puzzle);
  const { status, tier, score, steps } = grade(board);
  const told = steps.map((step) => ({
    technique: step.technique,
    tier: step.tier,
    name: techniqueName(t, type.id, step.technique),
    text: stepSentence(t, type.id, step),
    where: placeName(t, puzzle, targetsOf(board, step)[0]),
    walk: step.walk && walkSentences(t, type.id, step),
  }));
  const solution = type.writeSolution(board);
  const difficulty = DIFFICULTIES[tier - 1];
  return { id: puzzle.id, status, difficulty, score, stepCount: steps.length, solution, steps: told };
}

function reportText(puzzle, { status, difficulty, score, solution, steps }) {
  const lines = steps.flatMap(({ name, where, text, walk = [] }, index) => [
    `${index + 1}. ${name} (${where}): ${text}`,
    ...walk.map((sentence, part) => `    ${part + 1}) ${sentence}`),
  ]);
  const { look } = typeById(puzzle.type);
  const verdict = `${puzzle.type}: ${status} (${difficulty}, score ${score}, ${steps.length} steps)`;
  return `${[look.text(puzzle, null), lines.join('\n'), look.text(puzzle, solution), verdict].filter(Boolean).join('\n\n')}\n`;
}

/** The puzzle on a line, or the `error` that keeps it from being one. */
function readLine(line) {
  if (line.length > LONGEST_LINE) return { error: `the line is longer than ${LONGEST_LINE} characters` };
  try {
    return { puzzle: parsePuzzle(JSON.parse(line)) };
  } catch (error) {
    if (!(error instanceof ZodError))
      return { error: `not JSON (each puzzle must be on one line, in UTF-8): ${error.message}` };
    const [{ path, message }] = error.issues;
    return { error: `${path.join('.') || 'puzzle'}: ${message}` };
  }
}

/** Drops the middle of a line that is already too long, so that it is refused without being held in memory. */
async function* withLinesClipped(chunks) {
  let unbroken = 0;
  for await (const chunk of chunks) {
    if (/[\r\n]/.test(chunk)) unbroken = 0;
    else if (unbroken > LONGEST_LINE) continue;
    else unbroken += chunk.length;
    yield chunk;
  }
}

export async function printSolved(file, { json, lang }) {
  const t = remembering(translator(lang));
  const source = file && file !== '-' ? createReadStream(file) : process.stdin;
  const input = Readable.from(withLinesClipped(source.setEncoding('utf8')));
  const bar = outputProgressBar('Solving');
  let number = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      number++;
      // Trimming also takes off a byte-order mark.
      if (line.trim() === '') continue;
      const { puzzle, error } = readLine(line.trim());
      if (error) process.exitCode = 1;
      const report = error ? { status: 'invalid', error: `line ${number}: ${error}` } : reportOf(puzzle, t);
      await printLine(
        json ? JSON.stringify(report) : error ? `invalid: ${report.error}\n` : reportText(puzzle, report),
      );
      bar.increment();
    }
  } finally {
    bar.stop();
  }
}
