#!/usr/bin/env node
import { Option, program } from 'commander';
import { DIFFICULTIES } from '../engine/solve.js';
import { yearAndDayOf } from '../play/bundled.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { entryOf, packBlock, puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { TYPE_IDS, TYPES } from '../puzzles/index.js';
import { DAILIES } from '../puzzles/packed/dailies.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { DAILY_YEARS, datesOf } from './packing/bundled.js';
import { buildLadder } from './packing/ladder.js';
import { savePacked } from './packing/save.js';
import { digestOf } from './packing/worker.js';
import { onAllCores } from './pool.js';

const NAMES = [...TYPE_IDS, ...DAILY_YEARS.map(String)];

program
  .description(
    'Builds the bundled Dailies and Ladders from their seeds. Released ones must not change, so by default it only adds what is missing.',
  )
  .addOption(new Option('--rebuild [names...]', 'build these types and years again, or everything').choices(NAMES))
  .addOption(new Option('--only <names...>', 'leave all other types and years as they are').choices(NAMES))
  .option('--batches <count>', 'how many batches of 60 candidates each difficulty chooses from', Number, 10)
  .parse();

const { rebuild = [], only, batches } = program.opts();
const isToBuild = (packed, name) =>
  (!only || only.includes(name)) && (!packed[name] || rebuild === true || rebuild.includes(name));
const years = DAILY_YEARS.filter((year) => isToBuild(DAILIES, String(year)));
const types = TYPES.filter(({ id }) => isToBuild(LADDERS, id));

const save = (file, name, packed) => savePacked(file, name, packed, 'packPuzzles.js');

async function buildYear(year, run) {
  const byType = {};
  for (const puzzle of (await Promise.all(datesOf(year).map((date) => run('dailiesOf', date)))).flat()) {
    byType[puzzle.type] ??= {};
    byType[puzzle.type][yearAndDayOf(parsePuzzleId(puzzle.id).date).day] = entryOf(puzzle);
  }
  return Object.fromEntries(Object.entries(byType).map(([type, entries]) => [type, packBlock(entries)]));
}

const digestsOfDailies = (type) =>
  Object.values(DAILIES)
    .flatMap((blocks) => (blocks[type] ? Object.values(unpackBlock(blocks[type])) : []))
    .map((entry) => digestOf(puzzleOf({ type }, entry)));

const tasks = years.flatMap(datesOf).length + types.length * ((DIFFICULTIES.length + 1) * batches + 1);
await onAllCores(new URL('./packing/worker.js', import.meta.url), { label: 'Packing', tasks }, async (run) => {
  for (const year of years) DAILIES[year] = await buildYear(year, run);
  save('dailies.js', 'DAILIES', DAILIES);
  const ladders = await Promise.all(
    types.map((type) => buildLadder(type, run, new Set(digestsOfDailies(type.id)), batches)),
  );
  types.forEach(({ id }, index) => (LADDERS[id] = ladders[index]));
  save('ladders.js', 'LADDERS', LADDERS);
});
