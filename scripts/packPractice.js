#!/usr/bin/env node
import { Argument, program } from 'commander';
import { entriesOf, POSITIONS_A_TECHNIQUE, techniquesOf } from '../play/practice/positions.js';
import { packBlock } from '../puzzles/common/packing.js';
import { TYPE_IDS, typeById } from '../puzzles/index.js';
import { PRACTICE } from '../puzzles/packed/practice.js';
import { buildPractice } from './packing/practice.js';
import { savePacked } from './packing/save.js';

program
  .description(
    'Packs the positions of the lessons and of practice. It keeps those that are still valid, and adds what is missing.',
  )
  .addArgument(new Argument('[types...]', 'the types to pack, or all').choices(TYPE_IDS))
  .option('--afresh', 'keep none of the positions')
  .option('--rounds <count>', 'give up after this many puzzles of each size and difficulty', Number, 300)
  .parse();

for (const type of program.args.length > 0 ? program.args : TYPE_IDS) {
  const entries = entriesOf(buildPractice(typeById(type), program.opts()));
  PRACTICE[type] = packBlock(entries);
  console.log(`${type}: ${entries.puzzles.length} puzzles`);
  for (const { id } of techniquesOf(type)) {
    const count = entries.techniques[id]?.length ?? 0;
    if (count === POSITIONS_A_TECHNIQUE) continue;
    console.error(`${type} ${id}: only ${count} of ${POSITIONS_A_TECHNIQUE} positions. Try more --rounds.`);
    process.exitCode = 1;
  }
  savePacked('practice.js', 'PRACTICE', PRACTICE, 'packPractice.js');
}
