#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { Argument, program } from 'commander';
import { translator } from '../cli/translator.js';
import { times } from '../engine/lists.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { newGame } from '../play/game.js';
import { applyHint, findHint } from '../play/hints/hint.js';
import { drawPage } from '../play/hints/picture.js';
import { viewUnder, wordsOf } from '../play/hints/reading.js';
import { viewOf } from '../play/judge.js';
import { generate } from '../puzzles/common/puzzle.js';
import { TYPE_IDS, typeById } from '../puzzles/index.js';
import { buildTheme } from '../theme/buildTheme.js';
import { photograph, svgOf } from './pictures.js';

const CARDS_A_ROW = 4;
const CARDS_A_SHEET = 8;

program
  .description('Pictures of a hint for each technique, with every stop of its walk, at phone size, in out/proofs/.')
  .addArgument(new Argument('<type>').choices(TYPE_IDS))
  .option('--only <techniques...>', 'show these techniques')
  .option('--from <tier>', 'the easiest tier to show', Number, 3)
  .option('--seed <seed>', 'where the puzzles come from', String(Date.now()))
  .option('--puzzles <count>', 'how many puzzles of each difficulty to try', Number, 40)
  .option('--out <folder>', 'where the pictures go', 'out/proofs')
  .option('--theme <name>', 'theme', 'light')
  .option('--lang <language>', 'language', 'en')
  .parse();

const type = typeById(program.args[0]);
const { only, from, seed, puzzles, out, theme: themeName, lang } = program.opts();
const theme = buildTheme(themeName);
const t = translator(lang);
const nameOf = (tier, id) => `${tier}-${id}`;
const wanted = new Set(
  type.techniques
    .filter(({ id, tier }) => (only ? only.includes(id) : tier >= from))
    .map(({ tier, id }) => nameOf(tier, id)),
);

/** The hint's pages up to the technique's own, and then its walk. */
function cardsOf(game, hint, last) {
  const stops = times(hint.pages[last].walk?.length ?? 0, (part) => ({ page: last, part }));
  return [...times(last + 1, (page) => ({ page })), ...stops].map(({ page, part }) => {
    const view = viewUnder(viewOf(game.puzzle, game.cells), { hint, page });
    const { name, text, where } = wordsOf(t, view, { hint, page, part });
    const svg = svgOf(view, theme.board, (sketch) => drawPage(sketch, view, hint.pages[page], part));
    const count = part === undefined ? `page ${page + 1}` : `step ${part + 1} of ${stops.length}`;
    return `<div>${svg}<h3>${name} <small>${count}</small></h3>${text}<br><small>${where ?? ''}</small></div>`;
  });
}

const style = `<style>body{display:grid;grid-template-columns:repeat(${CARDS_A_ROW},340px);gap:16px;margin:8px;font:15px Inter,sans-serif;
  background:${theme.colors.page};color:${theme.colors.text}}h3{margin:2px 0}small{font-weight:400}</style>`;
const sheets = [];
for (let index = 0; index < puzzles && wanted.size > 0; index++) {
  for (const tier of new Set([...wanted].map((name) => parseInt(name)))) {
    let game = newGame(generate(type, { difficulty: DIFFICULTIES[tier - 1], seed: `${seed}-${index}` }));
    for (let hint = findHint(game); hint; game = applyHint(game, hint), hint = findHint(game)) {
      for (const [page, step] of hint.pages.entries()) {
        if (!wanted.delete(nameOf(step.tier, step.technique))) continue;
        const cards = cardsOf(game, hint, page);
        for (let first = 0; first < cards.length; first += CARDS_A_SHEET) {
          const file = `${out}/${type.id}-${nameOf(step.tier, step.technique)}-${first / CARDS_A_SHEET + 1}.png`;
          sheets.push({ file, html: style + cards.slice(first, first + CARDS_A_SHEET).join('') });
        }
      }
    }
  }
}
mkdirSync(out, { recursive: true });
await photograph(sheets, 1424);
console.log(sheets.map(({ file }) => file).join('\n'));
if (wanted.size > 0) console.log(`No hint used: ${[...wanted].join(', ')}`);
