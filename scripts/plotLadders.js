#!/usr/bin/env node
import { writeFileSync } from 'node:fs';
import { translator } from '../cli/translator.js';
import { grade } from '../engine/grade.js';
import { newTechniquesAt } from '../play/bundled.js';
import { LADDER_LEVELS } from '../play/ladder.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { TYPES } from '../puzzles/index.js';
import { levelsOf } from './packing/bundled.js';

/** Draws docs/images/ladders.svg: each Ladder's score by level, with a dot where a technique is new. */

const COLUMNS = 3;
const PANEL = { width: 300, height: 190, left: 40, top: 24, plotWidth: 245, plotHeight: 140 };
const [LOWEST, HIGHEST] = [1000, 6000];
const t = translator();

const xOf = (level) => (PANEL.left + (PANEL.plotWidth * level) / LADDER_LEVELS).toFixed(1);
const yOf = (score) => (PANEL.top + (PANEL.plotHeight * (HIGHEST - score)) / (HIGHEST - LOWEST)).toFixed(1);

function panelOf(type, index) {
  const points = levelsOf(type.id).map((puzzle, i) => ({ level: i + 1, score: grade(boardOf(type, puzzle)).score }));
  const scoreLines = [1000, 2000, 3000, 4000, 5000, 6000].map(
    (score) =>
      `<path d="M${xOf(0)} ${yOf(score)}H${xOf(LADDER_LEVELS)}" stroke="#ddd"/><text x="8" y="${yOf(score - 120)}">${score}</text>`,
  );
  const levelLabels = [1, 60, 120, 180, 240, 300].map(
    (level) => `<text x="${xOf(level)}" y="${yOf(LOWEST - 480)}" text-anchor="middle">${level}</text>`,
  );
  const dots = points
    .filter(({ level }) => newTechniquesAt(type.id, level).length > 0)
    .map(({ level, score }) => `<circle cx="${xOf(level)}" cy="${yOf(score)}" r="2.5" fill="#a0522d"/>`);
  return `<g transform="translate(${(index % COLUMNS) * PANEL.width} ${Math.floor(index / COLUMNS) * PANEL.height})">
<text x="${PANEL.left}" y="16" font-size="13" font-weight="bold">${t(`${type.id}:name`)}</text>${scoreLines.join('')}${levelLabels.join('')}
<polyline points="${points.map(({ level, score }) => `${xOf(level)},${yOf(score)}`).join(' ')}" fill="none" stroke="#0057b8" stroke-width="1.5"/>${dots.join('')}</g>`;
}

const size = `width="${COLUMNS * PANEL.width}" height="${Math.ceil(TYPES.length / COLUMNS) * PANEL.height}"`;
writeFileSync(
  new URL('../docs/images/ladders.svg', import.meta.url),
  `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif" font-size="10" fill="#333"><rect ${size} fill="#fff"/>
${TYPES.map(panelOf).join('\n')}</svg>\n`,
);
