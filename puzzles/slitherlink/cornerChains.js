import { EITHER, NO, YES } from '../../engine/board.js';
import { chainsOf, explainChain } from '../../engine/chains.js';
import { times, unique } from '../../engine/lists.js';
import { agree, given } from '../../engine/walk.js';
import { liveClues } from './board.js';
import { drawCorners } from './corners.js';
import { AT_MOST_ONE, concludeFromPair, EVEN, ONE, outcomeOf, tellNumber } from './pairs.js';

/**
 * Chains that pass a count of lines from corner to corner, across dots and through 2s. A node is `corner * 8 + claim`, where both
 * sides of the corner are open. A chain enters a number with a claim of pairs.js, and leaves it with LEAVING added.
 */

const LEAVING = 4;
// Across a dot, "at least one" turns into "at most one", and through a 2 it turns back.
const AT_LEAST_ONE = LEAVING + AT_MOST_ONE;
// The node of a cell's first corner that stands for the number itself, where its chains start.
const START = 7;
const CLAIM_KEYS = ['one', 'even', 'bound'];
// By how many of a dot's ways would lead off the board.
const DOT_PLACINGS = ['inner', 'border', 'boardCorner'];
const LONGEST_CHAIN = 6;

// The kinds of link, which are also their reasons.
const BY_MARKS = 1;
const BY_NUMBER = 2;
const BY_DOT = 4;
const STRAIGHT = 8;
const TURNING = 16;
// Only a reason: one of the 2's far sides is blocked.
const PAST_CROSS = 32;
const LINK_KEYS = { [BY_NUMBER]: 'number', [STRAIGHT]: 'through', [TURNING]: 'turn', [PAST_CROSS]: 'pastCross' };

const cornerOf = (node) => node >> 3;
const cellOf = (node) => node >> 5;
const claimOf = (node) => node & 3;
const maskOf = (board, edge) => (edge < 0 ? NO : board.slots[edge]);
const isOpen = ({ slots, corners }, corner) =>
  slots[corners.firstSide[corner]] === EITHER && slots[corners.secondSide[corner]] === EITHER;
const facesNumber = (board, corner) =>
  board.corners.across[corner] >= 0 && board.isLive(board.corners.across[corner] >> 2);

/** What the marks across its dot say of a corner, or -1. */
function claimByMarks(board, corner) {
  const first = maskOf(board, board.corners.firstOut[corner]);
  const second = maskOf(board, board.corners.secondOut[corner]);
  if (first === second) return first === NO ? EVEN : -1;
  if (first !== YES && second !== YES) return -1;
  return first === NO || second === NO ? ONE : AT_MOST_ONE;
}

function listStarts(board, cell, chains) {
  const open = board.openSides[cell];
  const sparesOne = board.needs(cell) === open - 1;
  for (let corner = cell * 4; corner < cell * 4 + 4; corner++) {
    if (!isOpen(board, corner)) continue;
    if (sparesOne) chains.link(corner * 8 + (open === 2 ? LEAVING + ONE : AT_LEAST_ONE), BY_NUMBER, BY_NUMBER);
    const claim = claimByMarks(board, corner);
    if (claim >= 0) chains.link(corner * 8 + claim, BY_MARKS, BY_MARKS);
  }
}

function listWaysThroughTwo(board, corner, claim, chains) {
  const open = board.openSides[corner >> 2];
  const opposite = (corner ^ 2) * 8 + LEAVING;
  if (open === 4) {
    chains.link(opposite + claim, STRAIGHT, STRAIGHT);
    if (claim !== EVEN) return;
    chains.link((corner ^ 1) * 8 + LEAVING + ONE, TURNING, TURNING);
    chains.link((corner ^ 3) * 8 + LEAVING + ONE, TURNING, TURNING);
  } else if (open === 3 && board.needs(corner >> 2) === 1) {
    if (claim === ONE) chains.link(opposite + ONE, STRAIGHT, STRAIGHT);
  } else if (open === 3 && claim !== EVEN) {
    chains.link(opposite + ONE, PAST_CROSS, STRAIGHT);
    chains.link((isOpen(board, corner ^ 1) ? corner ^ 1 : corner ^ 3) * 8 + AT_LEAST_ONE, PAST_CROSS, TURNING);
  }
}

const CORNER_GRAPH = {
  count: (board) => board.grid.size * 32,
  list(board, node, chains) {
    const corner = cornerOf(node);
    if ((node & 7) === START) listStarts(board, cellOf(node), chains);
    else if ((node & LEAVING) === 0) {
      if (board.clues[cellOf(node)] === 2 && isOpen(board, corner))
        listWaysThroughTwo(board, corner, claimOf(node), chains);
    } else if (facesNumber(board, corner))
      chains.link(board.corners.across[corner] * 8 + claimOf(node), BY_DOT, BY_DOT);
  },
};

/** Where one edge across a corner's dot is decided, the corner's count may decide the other. */
function concludeAcross(board, corner, claim) {
  const first = board.corners.firstOut[corner];
  const second = board.corners.secondOut[corner];
  const isFirstOpen = maskOf(board, first) === EITHER;
  if (isFirstOpen === (maskOf(board, second) === EITHER)) return false;
  const known = maskOf(board, isFirstOpen ? second : first);
  if (claim === AT_MOST_ONE && known === NO) return false;
  board.conclude(isFirstOpen ? first : second, claim === EVEN ? known : EITHER ^ known);
  return true;
}

/**
 * A chain of one link counts only beside another number, and "at least one" settles a side only of another number. Released
 * levels are labelled by these limits.
 */
function ends(board, start, end, chains) {
  const corner = cornerOf(end);
  const claim = claimOf(end);
  const { firstSide, secondSide, across } = board.corners;
  const isFirst = chains.before[end] === start;
  let concludes;
  if ((end & LEAVING) !== 0) concludes = !isFirst && claim !== AT_MOST_ONE && concludeAcross(board, corner, claim);
  else if (!isOpen(board, corner)) concludes = concludeAcross(board, across[corner], claim);
  else if (isFirst && !facesNumber(board, corner)) concludes = false;
  else concludes = concludeFromPair(board, cellOf(end), firstSide[corner], secondSide[corner], claim);
  return concludes && board.step(chains.chainTo(end));
}

function explain(board, site, chain) {
  const { grid, corners } = board;
  // Entering a corner that has a decided side is told as leaving the one before it.
  const links = chain.links.filter(({ to }) => (to & LEAVING) !== 0 || isOpen(board, cornerOf(to)));
  const nodes = links.map(({ to }) => to);
  const end = nodes[nodes.length - 1];
  const letterOf = (node) => String.fromCharCode(65 + nodes.indexOf(node));
  const drawNodes = (...shown) =>
    drawCorners(
      grid,
      shown.filter((node) => node !== chain.start).map((node) => [cornerOf(node), letterOf(node)]),
    );
  const marksAcross = (node) => [corners.firstOut[cornerOf(node)], corners.secondOut[cornerOf(node)]];
  // Nothing shows a way off the board, so a dot on the border has sentences of its own.
  const placing = (node) => DOT_PLACINGS[marksAcross(node).filter((edge) => edge < 0).length];

  function tellLink({ from, to, reason }) {
    const claim = CLAIM_KEYS[claimOf(to)];
    const values = { from: letterOf(from), to: letterOf(to) };
    const number = { ...tellNumber(board, cellOf(to), values), draw: drawNodes(from, to) };
    if (reason === BY_MARKS)
      return given(`marks.${placing(to)}.${claim}`, { ...number, clues: [], premises: marksAcross(to) });
    if (reason === BY_DOT) return given(`dot.${claim}`, { values, draw: number.draw });
    return given(`${LINK_KEYS[reason]}.${claim}`, number);
  }

  const last = { ...tellNumber(board, cellOf(end), { from: letterOf(end) }), draw: drawNodes(end) };
  const leaves = (end & LEAVING) !== 0;
  const move = board.pendingMasks[0] === YES ? 'line' : 'cross';
  const ending = leaves
    ? agree(`out.${placing(end)}.${CLAIM_KEYS[claimOf(end)]}.${move}`, {
        ...last,
        clues: [],
        premises: marksAcross(end),
      })
    : agree(`corner.${outcomeOf(board, cellOf(end), claimOf(end))}`, last);
  const told = explainChain({ links }, { opening: [], tellLink, ending });
  const needsNeighbour = links.length < chain.links.length || links.length === 1;
  return {
    ...told,
    // An outline round a number would hide its brackets.
    walk: told.walk.map((stop) => ({ ...stop, clues: [], area: stop.clues.map(grid.placeOf) })),
    clues: unique([...told.clues, ...(needsNeighbour ? [corners.across[cornerOf(end)] >> 2] : [])]),
    key: move,
    draw: drawCorners(
      grid,
      nodes.map((node) => [cornerOf(node)]),
    ),
  };
}

/** Chains over at most `longest` numbers, which pass through a 2 by the kinds of link in `through`. */
function chainTechnique(id, tier, shortest, longest, through) {
  // A chain that starts from marks takes one link more for its numbers, and the last link may not enter another.
  const kinds = times(2 * longest, (i) =>
    i === 0 ? BY_MARKS | BY_NUMBER : through | (i < 2 * longest - 1 ? BY_DOT : 0),
  );
  // The corner by which the first number is left is free.
  kinds[1] |= TURNING;
  const shape = { kinds, shortest, ends };
  return {
    id,
    tier,
    sweeping: longest > 2,
    scope: liveClues,
    find: (board, cell) => chainsOf(board, CORNER_GRAPH).search(board, cell * 32 + START, shape),
    explain,
  };
}

export const sharedCorner = chainTechnique('shared-corner', 3, 1, 2, STRAIGHT | TURNING);
export const diagonalChain = chainTechnique('corner-chain', 4, 4, LONGEST_CHAIN, STRAIGHT);
export const turningChain = chainTechnique('corner-chain', 5, 4, LONGEST_CHAIN, STRAIGHT | TURNING);
