import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { grade } from '../engine/grade.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { targetsOf } from '../play/hints/picture.js';
import { placeName, stepSentence, techniqueName, walkSentences } from '../play/hints/words.js';
import { createReader, LONGEST_LINE } from '../play/import/reader.js';
import { refusalSentence } from '../play/import/refusal.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { printLine } from './output.js';
import { outputProgressBar } from './progress.js';
import { remembering, translator } from './translator.js';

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
  const note = status !== 'solved' && puzzle.caveat ? t(`import:caveat.${puzzle.caveat}`) : undefined;
  return { id: puzzle.id, status, difficulty, score, stepCount: steps.length, solution, steps: told, note };
}

function reportText(puzzle, { status, difficulty, score, solution, steps, note }) {
  const lines = steps.flatMap(({ name, where, text, walk = [] }, index) => [
    `${index + 1}. ${name} (${where}): ${text}`,
    ...walk.map((sentence, part) => `    ${part + 1}) ${sentence}`),
  ]);
  const { look } = typeById(puzzle.type);
  const verdict = `${puzzle.type}: ${status} (${difficulty}, score ${score}, ${steps.length} steps)`;
  return `${[look.text(puzzle, null), lines.join('\n'), look.text(puzzle, solution), verdict, note].filter(Boolean).join('\n\n')}\n`;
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
  const reader = createReader();
  async function printAll(entries) {
    for (const { line, puzzle, refusal } of entries) {
      const error = refusal && t('import:at.line', { line, cause: refusalSentence(t, refusal) });
      if (error) process.exitCode = 1;
      const report = error ? { status: 'invalid', error } : reportOf(puzzle, t);
      await printLine(json ? JSON.stringify(report) : error ? `invalid: ${error}\n` : reportText(puzzle, report));
      bar.increment();
    }
  }
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) await printAll(reader.take(line));
    await printAll(reader.end());
  } finally {
    bar.stop();
  }
}
