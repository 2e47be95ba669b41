import { EITHER, YES } from '../../engine/board.js';
import { anyLinks, chainsOf, explainChain } from '../../engine/chains.js';
import { clash, follow, ruleOut, suppose } from '../../engine/walk.js';
import { drawRing } from '../common/hintMarks.js';
import { openOver, showSpots, waysOver, whyNoOtherWays, whyRuledOut } from './evidence.js';
import { explainFall, stepToEither } from './outcomes.js';
import { everyRectangle } from './scopes.js';
import { ENTRY, MOST_OPTIONS, shutsOut, squeezesBy } from './squeezes.js';
import { aboutCell, clueOf, kindOf, placing } from './stops.js';

/** Techniques that rule a rectangle out by putting its squeezes together. */

const MOST_CASES = 6;
const LONGEST_CHAIN = 5;

const waysLeft = (board, cell, rect) => openOver(board, cell).filter((way) => !board.overlaps(rect, way));

/** Why a cell has no other ways. Those that the proof itself blocks are left in, while they are few enough to weigh. */
function whySqueezed(board, cell, isBlocked) {
  const premises = whyNoOtherWays(board, cell, isBlocked);
  return waysOver(board, cell, premises).length <= MOST_OPTIONS ? premises : whyRuledOut(board, [cell]);
}

/** Whether `other` takes from a cell every way that `rect` takes. */
function squeezesAsMuch(board, other, rect, cell) {
  const { slots, nextLink, linked } = board;
  for (let link = board.firstLink[cell]; link >= 0; link = nextLink[link]) {
    const way = linked[link];
    if (slots[way] === EITHER && (way === other || (board.overlaps(rect, way) && !board.overlaps(other, way))))
      return false;
  }
  return true;
}

/** Rules out a rectangle, and the others of its number that squeeze two cells as much. */
function ruleOutAlike(board, rect, first, second) {
  const { slots, nextLink, linked } = board;
  const fallen = [rect];
  for (let link = board.firstLink[board.numberOf[rect]]; link >= 0; link = nextLink[link]) {
    const other = linked[link];
    if (other === rect || slots[other] !== EITHER) continue;
    if (squeezesAsMuch(board, other, rect, first) && squeezesAsMuch(board, other, rect, second)) fallen.push(other);
  }
  return stepToEither(board, fallen, first, second);
}

/** The stop that shows the ways that are left to a cell, or places the only one. */
function leftStop(board, cell, ways, mayPlace) {
  if (!mayPlace || ways.length > 1) return follow(`left${kindOf(board, cell)}`, aboutCell(board, cell, ways));
  const fields = { ...aboutCell(board, cell), ...placing(board, ways[0]), clues: [board.numberOf[ways[0]]] };
  return follow(`forced${kindOf(board, cell)}`, fields);
}

/** The fields of a stop at which supposing `rect` has left a cell none of its `ways`. */
function blockedFields(board, rect, cell, ways) {
  const fields = aboutCell(board, cell, ways);
  return { ...fields, values: { ...fields.values, clue: clueOf(board, rect) }, at: [board.grid.placeOf(cell)] };
}

function walkOfCollision(board, [rect, ...alike], cells) {
  const [first, second] = cells
    .map((cell) => ({ cell, ways: waysLeft(board, cell, rect) }))
    .sort((a, b) => a.ways.length - b.ways.length);
  const blocked = blockedFields(board, rect, second.cell, second.ways);
  const kind = kindOf(board, second.cell);
  const caseOf = (way, i) => {
    const facts = [rect, way].map((placed) => [placed, YES]);
    return ruleOut(`${i === first.ways.length - 1 ? 'lastWay' : 'way'}Blocks${kind}`, { ...blocked, facts });
  };
  const alikeStop = (other) =>
    ruleOut('alike', { ...placing(board, other), at: cells.map(board.grid.placeOf), draw: showSpots(board, cells) });
  return [
    suppose('takes', placing(board, rect)),
    leftStop(board, second.cell, second.ways, false),
    leftStop(board, first.cell, first.ways, true),
    ...(first.ways.length === 1 ? [clash(`blocks${kind}`, blocked)] : first.ways.map(caseOf)),
    ...alike.map(alikeStop),
  ];
}

/** Two squeezed cells whose remaining ways all collide. */
export const sharedSpace = {
  id: 'shared-space',
  tier: 5,
  scope: everyRectangle,
  find(board, rect) {
    if (board.slots[rect] !== EITHER) return false;
    const { entries, from, to } = squeezesBy(board, rect);
    for (let a = from[rect]; a < to[rect]; a += ENTRY) {
      for (let b = a + ENTRY; b < to[rect]; b += ENTRY) {
        if (entries[a + 1] * entries[b + 1] > MOST_CASES) continue;
        let way = 0;
        while (way < entries[a + 1] && shutsOut(board, entries[a + 2 + way], b)) way++;
        if (way === entries[a + 1] && ruleOutAlike(board, rect, entries[a], entries[b])) return true;
      }
    }
    return false;
  },
  explain(board, rect, fallen, one, another) {
    const cells = [one, another];
    const isBlocked = (way) => fallen.every((blocker) => board.overlaps(blocker, way));
    const numbers = cells.filter((cell) => board.isNumber(cell));
    const [first, second] = numbers.map((cell) => board.clues[cell]);
    return explainFall(board, fallen, {
      key: ['cells', 'numberAndCell', 'numbers'][numbers.length],
      values: { first, second },
      clues: numbers,
      premises: cells.flatMap((cell) => whySqueezed(board, cell, isBlocked)),
      area: cells.map(board.grid.placeOf),
      draw: showSpots(board, cells),
      stops: () => walkOfCollision(board, fallen, cells),
    });
  },
};

/** A node is a rectangle that is drawn. It forces the one way that it leaves to a cell, which is the link's reason. */
const rectangleGraph = {
  count: everyRectangle.count,
  list(board, rect, chains) {
    const { entries, from, to } = squeezesBy(board, rect);
    for (let entry = from[rect]; entry < to[rect]; entry += ENTRY) {
      if (entries[entry + 1] === 1) chains.link(entries[entry + 2], entries[entry]);
    }
  },
};

/** The chain's last rectangle shuts out a cell that its first one squeezed. */
const chainShape = {
  kinds: anyLinks(LONGEST_CHAIN),
  shortest: 1,
  ends(board, start, end, chains) {
    const { entries, from, to } = squeezesBy(board, start);
    let entry = from[start];
    while (entry < to[start] && !shutsOut(board, end, entry)) entry += ENTRY;
    if (entry === to[start]) return false;
    return stepToEither(board, [start], chains.chainTo(end), entries[entry]);
  },
};

/** The index of the first link whose rectangle overlaps one that the chain has placed already, or -1. */
const firstOverlap = (board, links) =>
  links.findIndex(({ to }, i) => links.slice(0, i).some(({ from }) => from !== to && board.overlaps(from, to)));

/** A chain's walk, and the cell that it leaves with no way. A chain that runs into itself ends there. */
function tellChain(board, rect, { links }, squeezed) {
  const overlap = firstOverlap(board, links);
  const isCut = overlap >= 0;
  const cell = isCut ? links[overlap].reason : squeezed;
  const ways = isCut ? [links[overlap].to] : waysLeft(board, cell, rect);
  const left = leftStop(board, cell, ways, false);
  const blocked = clash(
    `${isCut ? 'overlaps' : 'blocks'}${kindOf(board, cell)}`,
    blockedFields(board, rect, cell, ways),
  );
  const { walk } = explainChain(
    { links: isCut ? links.slice(0, overlap) : links },
    {
      opening: [suppose('takes', placing(board, rect)), ...(isCut ? [] : [left])],
      tellLink: ({ to, reason }) => leftStop(board, reason, [to], true),
      ending: isCut ? [left, blocked] : blocked,
    },
  );
  return { walk, cell };
}

export const forcingChain = {
  id: 'forcing-chain',
  tier: 5,
  // A scope of its own, so that it waits until the shorter arguments have been tried everywhere.
  scope: { ...everyRectangle },
  find: (board, rect) =>
    board.slots[rect] === EITHER && chainsOf(board, rectangleGraph).search(board, rect, chainShape),
  explain(board, rect, fallen, chain, squeezed) {
    const { walk, cell } = tellChain(board, rect, chain, squeezed);
    const groundsOf = ({ from, reason }) => whySqueezed(board, reason, (way) => board.overlaps(from, way));
    return explainFall(board, fallen, {
      key: 'text',
      premises: [...chain.links, { from: rect, reason: squeezed }].flatMap(groundsOf),
      area: [board.grid.placeOf(cell)],
      draw: (sketch) => drawRing(sketch, board.grid.placeOf(cell), 0.36),
      stops: () => walk,
    });
  },
};
