import { NO, YES } from '../board.js';
import { unique } from '../lists.js';

/**
 * Explains a match of a picture (see patterns.js). A form's `walk` lists `[kind, key, picture]`, where the kind is a function of
 * engine/walk.js and the picture lies over the form's own. There, `L` and `X` are the stop's facts, and a clash is at its `o`.
 * `?` stands for the witness. A walk that pictures cannot tell is a function of the board and the matched clues.
 */

const FACTS = { L: YES, X: NO };
const PREMISES = '-|x';

export const signsOf = (picture) =>
  picture
    .trim()
    .split(/\s+/)
    .flatMap((row, y) => [...row].map((sign, x) => ({ sign, x, y })));

/** What a picture says, where it lies on the board. `isPossible` unless a mark or the border contradicts its facts. */
function readPicture(board, cell, picture, turned, legend) {
  const { spotOfCell, cellAt, edgeAt, stride } = board.plane;
  const { x, y } = board.grid.placeOf(cell);
  const read = { clues: [], premises: [], facts: [], pointed: [], nodes: [], isPossible: true };
  for (const { sign, dx, dy } of signsOf(picture).map(turned)) {
    const spot = spotOfCell[cell] + dy * stride + dx;
    const edge = edgeAt[spot];
    if (sign in legend) read.clues.push(cellAt[spot]);
    if (sign === 'o') {
      const point = { x: x + (dx + 1) / 2, y: y + (dy + 1) / 2, w: 0, h: 0 };
      read.pointed.push(point);
      read.nodes.push(cellAt[spot] < 0 ? point : board.grid.placeOf(cellAt[spot]));
    }
    if (sign in FACTS && ((edge < 0 ? NO : board.slots[edge]) & FACTS[sign]) === 0) read.isPossible = false;
    if (edge < 0) continue;
    if (sign in FACTS) read.facts.push([edge, FACTS[sign]]);
    if (sign === '~') read.pointed.push(board.placeOfSlot(edge));
    if (PREMISES.includes(sign)) read.premises.push(edge);
  }
  return read;
}

/** Leaves out the cases that the marks rule out, and those that mirror one already told. */
function casesWorthTelling(stops) {
  const told = new Set();
  let isKept = true;
  const kept = stops.filter(({ kind, key, isPossible }) => {
    if (kind === 'suppose') isKept = isPossible && !told.has(key);
    if (kind === 'suppose' && isKept) told.add(key);
    return isKept || kind === 'agree';
  });
  // Where marks have overtaken the argument, the step's own sentence says more than what is left of it.
  const isArgument = told.size > 1 || kept.some(({ kind }) => kind === 'clash');
  return isArgument && kept.every(({ kind, isPossible }) => isPossible || kind !== 'follow') ? kept : [];
}

export function explainMatch(board, cell, { form, witness, turned }, legend, drawPointed) {
  const drawing = (places) => (places.length > 0 ? (sketch) => drawPointed(sketch, places) : undefined);
  const { clues, premises, pointed } = readPicture(board, cell, form.picture, turned, legend);
  const witnesses = witness ? [witness(board, cell)] : [];
  const values = { clue: board.clues[cell] };

  function tellStop([stopOf, key, picture]) {
    const { pointed: places, nodes, ...read } = readPicture(board, cell, picture, turned, legend);
    const stop = stopOf(key, { ...read, values, draw: drawing(places) });
    if (picture.includes('?')) return { ...stop, clues: witnesses };
    return stop.kind === 'clash' && places.length > 0 ? { ...stop, at: nodes, draw: undefined } : stop;
  }
  const { walk } = form;
  return {
    key: form.key,
    values,
    clues: unique([...clues, ...witnesses]),
    premises,
    draw: drawing(pointed),
    walk: walk && (() => (Array.isArray(walk) ? casesWorthTelling(walk.map(tellStop)) : walk(board, clues))),
  };
}
