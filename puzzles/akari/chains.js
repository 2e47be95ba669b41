import { EITHER, NO, YES } from '../../engine/board.js';
import { anyLinks, chainsOf, explainChain } from '../../engine/chains.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { bulbsOf } from './basics.js';
import { numbers } from './board.js';
import { demandsOf, dotsAmong, explainDemand } from './demands.js';
import { showBeam, showForced } from './pointers.js';

/** A bulb shuts a cell of a demand, which forces another bulb, and so on until one clashes with the first. */

/** Links to the other cells of each demand that loses `shut`. The reason is that cell's entry in the demand. */
function linkPast({ cells, cellCount, firstEntry, nextEntry }, shut, chains) {
  for (let entry = firstEntry[shut]; entry >= 0; entry = nextEntry[entry]) {
    for (let i = entry & ~3, end = i + cellCount[entry >> 2]; i < end; i++)
      if (i !== entry) chains.link(cells[i], entry);
  }
}

/** A node is a cell that holds a bulb. */
const bulbGraph = {
  count: numbers.count,
  list(board, bulb, chains) {
    const { corridors, corridorEnd, beside, clues, bulbsBeside, demands } = board;
    const { firstEntry } = demands;
    for (let i = bulb * 2; i < bulb * 2 + 2; i++) {
      const stride = board.strideOf(corridors[i]);
      for (let lit = board.firstOf(corridors[i]), end = corridorEnd[corridors[i]]; lit < end; lit += stride) {
        if (firstEntry[lit] >= 0 && lit !== bulb) linkPast(demands, lit, chains);
      }
    }
    for (let i = bulb * 4; i < bulb * 4 + 4; i++) {
      const wall = beside[i];
      if (wall < 0 || clues[wall] - bulbsBeside[wall] !== 1) continue;
      for (let j = wall * 4; j < wall * 4 + 4; j++) {
        if (beside[j] >= 0 && firstEntry[beside[j]] >= 0 && beside[j] !== bulb) linkPast(demands, beside[j], chains);
      }
    }
  },
};

/** The number beside two cells that has room for only one more bulb, or -1. */
function limitBetween({ beside, clues, bulbsBeside }, a, b) {
  for (let i = a * 4; i < a * 4 + 4; i++) {
    const wall = beside[i];
    if (wall < 0 || clues[wall] - bulbsBeside[wall] !== 1) continue;
    for (let j = wall * 4; j < wall * 4 + 4; j++) if (beside[j] === b) return wall;
  }
  return -1;
}

const areRivals = (board, a, b) => board.corridorBetween(a, b) >= 0 || limitBetween(board, a, b) >= 0;

function ends(board, start, end, chains) {
  // Nearly all cells are plainly no rivals, and are turned away without a call.
  const { rowOf, columnOf } = board.grid;
  const down = rowOf[end] - rowOf[start];
  const across = columnOf[end] - columnOf[start];
  if (down !== 0 && across !== 0 && down * down + across * across > 2) return false;
  if (!areRivals(board, start, end) || chains.clashesOnTheWay(board, end, areRivals)) return false;
  board.conclude(start, NO);
  return board.step(chains.chainTo(end));
}

function explainLimit(board, a, b, values) {
  const wall = limitBetween(board, a, b);
  return { values: { ...values, clue: board.clues[wall] }, clues: [wall], premises: bulbsOf(board, wall) };
}

function tellLink(board, { from, to, reason }, end) {
  const demand = reason >> 2;
  const shut = board.demands.cells[reason];
  const kind = board.isNumber(demand) ? 'Number' : demand === to ? 'Itself' : demand === shut ? 'Shut' : 'Dark';
  const told = { ...explainDemand(board, demand, [shut], kind === 'Dark'), facts: [[to, YES]] };
  if (board.corridorBetween(from, shut) < 0) {
    // The chain may come back to this cell, which cannot show both a dot and a bulb.
    const dots = shut === end ? [] : [[shut, NO]];
    return [
      follow('fills', { ...explainLimit(board, from, shut), facts: dots, at: [board.grid.placeOf(shut)] }),
      follow(`dotted${kind}`, told),
    ];
  }
  const draw = (sketch) => [showBeam(board, from, shut), told.draw].forEach((part) => part(sketch));
  return follow(`lit${kind}`, { ...told, draw });
}

function explain(board, start, chain) {
  const end = chain.links[chain.links.length - 1].to;
  const values = board.grid.addressOf(start);
  const at = [start, end].map(board.grid.placeOf);
  const told = explainChain(chain, {
    opening: suppose('bulb', { facts: [[start, YES]] }),
    tellLink: (link) => tellLink(board, link, end),
    ending:
      board.corridorBetween(start, end) >= 0
        ? clash('shine', { values, at, draw: showBeam(board, start, end) })
        : clash('tooMany', { ...explainLimit(board, start, end, values), at }),
  });
  const forced = chain.links.map(({ to }) => to);
  return {
    ...told,
    values: { count: forced.length },
    focus: dotsAmong(board, told.premises),
    draw: showForced(board, forced),
  };
}

/** The free cells that may yet start a chain, looked at again after any change. */
const chainStarts = {
  count: numbers.count,
  list(board, into) {
    const { slots, size } = board;
    const { isExhausted } = demandsOf(board);
    let count = 0;
    for (let cell = 0; cell < size; cell++) if (slots[cell] === EITHER && isExhausted[cell] === 0) into[count++] = cell;
    return count;
  },
};

function chainUpTo(longest, id, tier) {
  const shape = { kinds: anyLinks(longest), shortest: 1, ends };
  return {
    id,
    tier,
    scope: chainStarts,
    find(board, cell) {
      const { isExhausted } = demandsOf(board);
      const chains = chainsOf(board, bulbGraph);
      if (chains.search(board, cell, shape)) return true;
      // A listener may pass over what was found.
      if (chains.isExhausted && board.listener === null) isExhausted[cell] = 1;
      return false;
    },
    explain,
  };
}

export const lastBulb = chainUpTo(1, 'last-bulb', 3);
export const shortChain = chainUpTo(2, 'chain', 4);
export const longChain = chainUpTo(6, 'chain', 5);
