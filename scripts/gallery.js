#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { Argument, program } from 'commander';
import { translator } from '../cli/translator.js';
import { times } from '../engine/lists.js';
import { Random } from '../engine/random.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { newGame } from '../play/game.js';
import { applyHint, findHint } from '../play/hints/hint.js';
import { drawBroken, drawPage } from '../play/hints/picture.js';
import { stepSentence, techniqueName, walkSentences } from '../play/hints/words.js';
import { mistakesOf, viewOf } from '../play/judge.js';
import { partFilledGame } from '../puzzles/__tests__/hintChecks.js';
import { generate } from '../puzzles/common/puzzle.js';
import { TYPES, typeById } from '../puzzles/index.js';
import { buildTheme } from '../theme/buildTheme.js';
import { photograph, svgOf } from './pictures.js';

const CARDS_A_SHEET = 8;

program
  .description("Pictures of a type's boards, and of a hint for each of its sentences, in out/gallery/.")
  .addArgument(new Argument('<type>').choices(TYPES.map(({ id }) => id)))
  .option('--seeds <count>', 'puzzles to play for each difficulty', Number, 4)
  .option('--only <techniques...>', 'show these techniques and no boards')
  .option('--theme <name>', 'theme', 'light')
  .option('--lang <language>', 'language', 'en')
  .parse();

const type = typeById(program.args[0]);
const { seeds, only, theme: themeName, lang } = program.opts();
const theme = buildTheme(themeName);
const t = translator(lang);
const card = (svg, title, words = '') => `<div>${svg}<h3>${title}</h3>${words}</div>`;

function boardCard(puzzle, fill, title) {
  const view = viewOf(puzzle, partFilledGame(type, puzzle, new Random('gallery'), fill).cells);
  const places = mistakesOf(view).flatMap((mistake) => mistake.places);
  return card(
    svgOf(view, theme.board, (sketch) => drawBroken(sketch, places)),
    title,
  );
}

function hintCard(game, page) {
  const view = viewOf(game.puzzle, game.cells);
  const walk = walkSentences(t, type.id, page).map((sentence) => `<li>${sentence}</li>`);
  const title = `${techniqueName(t, type.id, page.technique)} <small>${page.technique}.${page.key}, tier ${page.tier}</small>`;
  const svg = svgOf(view, theme.board, (sketch) => drawPage(sketch, view, page));
  return card(svg, title, `${stepSentence(t, type.id, page)}<ol>${walk.join('')}</ol>`);
}

/** The first hint page that shows each sentence, as a player who only takes hints meets it. */
function hintCards(puzzles) {
  const cards = new Map();
  for (const puzzle of puzzles) {
    let game = newGame(puzzle);
    for (let hint = findHint(game); hint; hint = findHint(game)) {
      for (const page of hint.pages) {
        const name = `${page.tier} ${page.technique} ${page.key}`;
        if (!cards.has(name) && (!only || only.includes(page.technique))) cards.set(name, hintCard(game, page));
      }
      game = applyHint(game, hint);
    }
  }
  const unmet = type.techniques.filter(({ id }) => ![...cards.keys()].some((name) => name.includes(` ${id} `)));
  if (!only && unmet.length > 0) console.log(`Not met: ${unmet.map(({ id }) => id).join(', ')}`);
  return [...cards.keys()].sort().map((name) => cards.get(name));
}

const byDifficulty = DIFFICULTIES.map((difficulty) =>
  times(seeds, (i) => generate(type, { difficulty, seed: `gallery-${i}` })),
);
const [[easy], , [hard], , [extreme]] = byDifficulty;
const boards = [
  ...byDifficulty.map(([puzzle]) => boardCard(puzzle, {}, puzzle.difficulty)),
  boardCard(hard, { percent: 50, helpers: true, wrong: 3 }, 'in play, with wrong marks'),
  boardCard(easy, { percent: 100 }, 'easy, solved'),
  boardCard(extreme, { percent: 100 }, 'extreme, solved'),
];
const cards = [...(only ? [] : boards), ...hintCards(byDifficulty.flat())];
const style = `<style>body{display:grid;grid-template-columns:repeat(4,340px);gap:16px;margin:8px;font:14px Inter,sans-serif;
  background:${theme.colors.page};color:${theme.colors.text}}h3{margin:2px 0}small{font-weight:400}ol{margin:4px 0;font-size:12px}</style>`;
const sheets = times(Math.ceil(cards.length / CARDS_A_SHEET), (i) => ({
  file: `out/gallery/${type.id}-${i + 1}.png`,
  html: style + cards.slice(i * CARDS_A_SHEET, (i + 1) * CARDS_A_SHEET).join(''),
}));
mkdirSync('out/gallery', { recursive: true });
await photograph(sheets, 1424);
console.log(sheets.map(({ file }) => file).join('\n'));
