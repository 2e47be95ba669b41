#!/usr/bin/env node
import { Argument, program } from 'commander';
import { sum, times } from '../engine/lists.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { TYPE_IDS } from '../puzzles/index.js';
import { DAILY_YEARS, levelCountOf } from './packing/bundled.js';
import { onAllCores } from './pool.js';

program
  .description('Proves puzzles unique with the independent counter, or plays generated ones through by hints.')
  .addArgument(new Argument('<what>').choices(['ladders', 'dailies', 'generated', 'hints']))
  .addArgument(new Argument('[types...]').choices(TYPE_IDS))
  .option('--count <count>', 'puzzles for each type and difficulty (default: 200 generated, 2 by hints)', Number)
  .parse();

const [what, ...named] = program.args;
const count = program.opts().count ?? (what === 'hints' ? 2 : 200);
const CHUNK = 25;
const chunksOf = (total) =>
  times(Math.ceil(total / CHUNK), (i) => ({ from: i * CHUNK, to: Math.min(total, (i + 1) * CHUNK) }));
const byDifficulty = (chunks) =>
  DIFFICULTIES.flatMap((difficulty) => chunks.map((chunk) => ({ difficulty, ...chunk })));
const parts = {
  ladders: chunksOf(Math.max(...TYPE_IDS.map(levelCountOf))),
  dailies: DAILY_YEARS.map((year) => ({ year })),
  generated: byDifficulty(chunksOf(count)),
  hints: byDifficulty(chunksOf(count)),
}[what];
const types = named.length > 0 ? named : TYPE_IDS;

const worker = new URL('./verifyWorker.js', import.meta.url);
const reports = await onAllCores(worker, { label: 'Verifying', tasks: types.length * parts.length }, (run) =>
  Promise.all(types.map((type) => Promise.all(parts.map((part) => run(what, { type, ...part }))))),
);

function totalsOf(ofType) {
  const counts = Object.keys(ofType[0]).filter((name) => name !== 'faults');
  const totals = Object.fromEntries(counts.map((name) => [name, sum(ofType.map((report) => report[name]))]));
  const share = totals.hints && {
    'real mark %': Math.round((1000 * totals.realMarks) / (totals.hints - totals.removals)) / 10,
  };
  return { ...totals, ...share, faults: sum(ofType.map(({ faults }) => faults.length)) };
}

console.table(
  Object.fromEntries([...types.map((type, i) => [type, totalsOf(reports[i])]), ['all', totalsOf(reports.flat())]]),
);
const faults = reports.flat().flatMap((report) => report.faults);
for (const fault of faults) console.error(fault.slice(0, 400));
process.exitCode = faults.length > 0 ? 1 : 0;
