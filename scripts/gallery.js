#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { Argument, program } from 'commander';
import { translator } from '../cli/translator.js';
import { times } from '../engine/lists.js';
import { Random } from '../engine/random.js';
import { newGame } from '../play/game.js';
import { applyHint, findHint } from '../play/hints/hint.js';
import { drawFlags } from '../play/flags/picture.js';
import { drawPage } from '../play/hints/picture.js';
import { stepSentence, techniqueName, walkSentences } from '../play/hints/words.js';
import { mistakesOf, viewOf } from '../play/judge.js';
import { ladderPuzzle, newTechniquesAt } from '../play/bundled.js';
import { LEVELS } from '../play/ladder.js';
import { lessonIds, techniqueLesson } from '../play/lessons.js';
import { partFilledGame } from '../puzzles/__tests__/hintChecks.js';
import { TYPE_IDS, typeById } from '../puzzles/index.js';
import { buildTheme } from '../theme/buildTheme.js';
import { photograph, svgOf } from './pictures.js';

const CARDS_A_SHEET = 8;
const SHOWN_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 60, 61, 120, 121, 180, 181, 240, 241, 300];

program
  .description(
    "Pictures of a Ladder's first levels and changes of difficulty, and of a hint for each sentence, in out/gallery/.",
  )
  .addArgument(new Argument('<type>').choices(TYPE_IDS))
  .option('--only <techniques...>', 'show these techniques and no boards')
  .option('--theme <name>', 'theme', 'light')
  .option('--lang <language>', 'language', 'en')
  .parse();

const type = typeById(program.args[0]);
const { only, theme: themeName, lang } = program.opts();
const theme = buildTheme(themeName);
const t = translator(lang);
const card = (svg, title, words = '') => `<div>${svg}<h3>${title}</h3>${words}</div>`;

function boardCard(puzzle, fill, title) {
  const view = viewOf(puzzle, partFilledGame(type, puzzle, new Random('gallery'), fill).cells);
  return card(
    svgOf(view, theme.board, (sketch) => drawFlags(sketch, mistakesOf(view))),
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

/** The first page with each sentence that a player who only takes hints meets, or else the technique's example in the guide. */
function hintCards(puzzles) {
  const cards = new Map();
  const show = (game, page) => {
    const name = `${page.tier} ${page.technique} ${page.key}`;
    if (!cards.has(name) && (!only || only.includes(page.technique))) cards.set(name, hintCard(game, page));
  };
  for (const puzzle of puzzles) {
    let game = newGame(puzzle);
    for (let hint = findHint(game); hint; hint = findHint(game)) {
      for (const page of hint.pages) show(game, page);
      game = applyHint(game, hint);
    }
  }
  for (const { puzzle, steps } of lessonIds(type.id).map((id) => techniqueLesson(type.id, id))) {
    show({ puzzle, cells: steps[0].before }, steps[0].page);
  }
  return [...cards.keys()].sort().map((name) => cards.get(name));
}

const levelAt = (level) => ladderPuzzle(type.id, level);
const isNews = (level) => newTechniquesAt(type.id, level).length > 0;
const played = LEVELS.filter((level) => SHOWN_LEVELS.includes(level) || isNews(level));
const boards = [
  ...SHOWN_LEVELS.map((level) =>
    boardCard(levelAt(level), {}, `Level ${level} <small>${newTechniquesAt(type.id, level).join(', ')}</small>`),
  ),
  boardCard(levelAt(150), { percent: 50, helpers: true }, 'Level 150 in play'),
  boardCard(levelAt(150), { percent: 50, helpers: true, wrong: 3 }, 'Level 150 with wrong marks'),
  ...[1, 60, 300].map((level) => boardCard(levelAt(level), { percent: 100 }, `Level ${level} solved`)),
];
const cards = [...(only ? [] : boards), ...hintCards(played.map(levelAt))];
const style = `<style>body{display:grid;grid-template-columns:repeat(4,340px);gap:16px;margin:8px;font:14px Inter,sans-serif;
  background:${theme.colors.page};color:${theme.colors.text}}h3{margin:2px 0}small{font-weight:400}ol{margin:4px 0;font-size:12px}</style>`;
const sheets = times(Math.ceil(cards.length / CARDS_A_SHEET), (i) => ({
  file: `out/gallery/${type.id}-${i + 1}.png`,
  html: style + cards.slice(i * CARDS_A_SHEET, (i + 1) * CARDS_A_SHEET).join(''),
}));
mkdirSync('out/gallery', { recursive: true });
await photograph(sheets, 1424);
console.log(sheets.map(({ file }) => file).join('\n'));
