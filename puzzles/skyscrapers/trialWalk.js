import { bitIndexes } from '../../engine/bits.js';
import { maskOf } from '../../engine/candidates/board.js';
import { drawingOf, struckDigits } from '../../engine/candidates/evidence.js';
import { groundsOf, struckOut } from '../../engine/candidates/grounds.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { trialOf, withHeights } from './trials.js';

/** Words and pictures for a trial (trials.js). */

const numbered = (cells) => cells.map((cell, i) => [cell, String(i + 1)]);

function tellFault(board, cells, fault) {
  const { key, view } = fault;
  if (key === 'noHeight') return { key, at: [board.placeOfSlot(cells[fault.place])] };
  if (key === 'noPlace') return { key, values: { height: fault.height } };
  const cellsAt = (places) => places.map((place) => board.views[view][place]);
  const clue = board.wanted(view);
  const at = [board.placeOfClue(board.answerCount + view)];
  if (key === 'tooMany') {
    const frames = fault.stretches.map(cellsAt);
    const isPlain = frames.every((frame) => frame.length === 1);
    return {
      key: isPlain ? key : 'tooManyStretches',
      values: { clue, least: frames.length },
      at,
      pattern: { frames: isPlain ? [] : frames, letters: numbered(frames.map(([first]) => first)) },
    };
  }
  const { visible, floor, taller, most } = fault;
  return {
    key: floor ? 'tooFewTaller' : key,
    values: { clue, floor, taller, most, count: visible.length },
    at,
    pattern: { letters: numbered(cellsAt(visible)) },
  };
}

function tellChoice(board, cells, { place, height, options }) {
  const heights = options.map((option) => option[1]);
  return {
    key: height ? 'placesOfHeight' : 'heightsOfPlace',
    values: { height, heights, count: options.length },
    at: (height ? options.map(([each]) => each) : [place]).map((each) => board.placeOfSlot(cells[each])),
  };
}

/**
 * The walk of a pending step that strikes heights from one cell of a line, because the line would then break one of `views`.
 * Each stop draws the line as it would stand.
 */
export function walkTrial(board, views, premises) {
  const { cells, area } = board.units[views[0] >> 1];
  const target = board.pendingSlots[0];
  const struck = struckDigits(board);
  const clues = views.map((view) => ({ view, wanted: board.wanted(view) }));
  const evidence = { area, clues: views.map((view) => board.answerCount + view) };
  const heights = withHeights(
    cells.map((cell) => board.heightsAt(cell)),
    cells.indexOf(target),
    maskOf(struck),
  );

  const pictureOf = (masks, supposed, ends = [], needed = [], pattern = {}) => {
    const isOpen = ([cell]) => !board.isDecided(cell) && ![...supposed, ...ends].some(([other]) => other === cell);
    const notes = cells.map((cell, i) => [cell, masks[i]]).filter(isOpen);
    const places = notes.flatMap(([cell, mask]) => bitIndexes(mask & maskOf(needed)).map((height) => [cell, height]));
    return drawingOf(board, { notes, supposed, spots: [...ends, ...places], ends, ...pattern });
  };
  const stopsOf = (trial, supposed, put) => {
    const told = trial.fault ? tellFault(board, cells, trial.fault) : tellChoice(board, cells, trial.choice);
    const { key, values, at = area, pattern } = told;
    const needed = trial.fault?.needed ?? [];
    const then = needed.length > 0 ? 'needed' : key;
    const spots = put ? [put.spot] : [];
    const stop = (trial.fault ? clash : follow)(put ? put.key : then, {
      ...evidence,
      values: { ...values, put: put?.spot[1], then, needed, fault: key },
      at,
      draw: pictureOf(trial.heights, supposed, spots, needed, pattern),
    });
    const cases = (trial.cases ?? []).flatMap((each, i) => {
      const [place, height] = trial.choice.options[i];
      return stopsOf(each, [...supposed, ...spots], {
        spot: [cells[place], height],
        key: i === 0 ? 'put' : 'putInstead',
      });
    });
    return [stop, ...cases];
  };

  const supposed = struck.length === 1 ? [[target, struck[0]]] : [];
  const trial = trialOf(heights, clues);
  const splitsTarget = trial.choice?.place === cells.indexOf(target);
  return [
    ...groundsOf(board, premises),
    suppose(splitsTarget ? 'tryEach' : 'try', {
      ...evidence,
      values: { struck, count: struck.length },
      at: [board.placeOfSlot(target)],
      draw: pictureOf(heights, supposed),
    }),
    ...stopsOf(trial, supposed).slice(splitsTarget ? 1 : 0),
    struckOut('failed', struck, evidence),
  ];
}
