import { bitCount, lowestBitIndex } from '../../engine/bits.js';
import { emptyCells, STRIDE } from '../../engine/candidates/board.js';
import { Cases } from '../../engine/candidates/cases.js';
import { candidatesFact, drawingOf } from '../../engine/candidates/evidence.js';
import {
  areaOfLines,
  digitOfSite,
  digitsByDirection,
  explainLines,
  firstLineOfSite,
} from '../../engine/candidates/fish.js';
import { candidatesStops, groundsOf } from '../../engine/candidates/grounds.js';
import { SubsetSearch } from '../../engine/candidates/subsets.js';
import { agree, clash, follow, suppose } from '../../engine/walk.js';

/** The patterns that need boxes as well as lines. */

const isWingOf = (board, pivot, cell) => {
  const { slots } = board;
  return (slots[cell] & ~slots[pivot]) === 0 && bitCount(board.candidatesAt(cell)) === 2;
};

export const xyzWing = {
  id: 'xyz-wing',
  tier: 4,
  scope: emptyCells,
  find(board, pivot) {
    if (bitCount(board.candidatesAt(pivot)) !== 3) return false;
    const peers = board.peers[pivot];
    for (let i = 0; i < peers.length; i++) {
      if (!isWingOf(board, pivot, peers[i])) continue;
      for (let j = i + 1; j < peers.length; j++) {
        if (!isWingOf(board, pivot, peers[j]) || board.slots[peers[i]] === board.slots[peers[j]]) continue;
        const shared = board.candidatesAt(peers[i]) & board.slots[peers[j]];
        for (let k = 0; k < peers.length; k++) {
          if (board.sees(peers[k], peers[i]) && board.sees(peers[k], peers[j])) board.strike(peers[k], shared);
        }
        if (board.step(peers[i], peers[j], shared)) return true;
      }
    }
    return false;
  },
  explain(board, pivot, wing, otherWing, shared) {
    const digit = lowestBitIndex(shared);
    const cells = [pivot, wing, otherWing];
    const links = [wing, otherWing].map((cell) => {
      const other = lowestBitIndex(board.candidatesAt(cell) ^ shared);
      return { from: [pivot, other], to: [cell, other], strong: false };
    });
    const ends = cells.map((cell) => [cell, digit]);
    const spots = [...ends, ...links.flatMap(({ from, to }) => [from, to])];
    const cases = new Cases(board, cells);
    const premises = cells.map((cell) => candidatesFact(board, cell));
    const values = { digit, first: links[0].from[1], second: links[1].from[1] };
    const caseOfWing = ({ from, to }) => {
      const forced = [to[0], digit];
      return [cases.suppose(from), cases.force(from, { barred: to, forced }), ...cases.strike(forced)];
    };
    return {
      values,
      premises,
      draw: drawingOf(board, { spots, ends, links, letters: cases.letters }),
      walk: () => [
        ...groundsOf(board, premises),
        ...candidatesStops(board, pivot),
        ...cases.supposeStriking(ends[0]),
        ...links.flatMap(caseOfWing),
        cases.agree('allThree', ends, values),
      ],
    };
  },
};

/** The positions along a line that lie in the same box as position `index`. */
const spanAt = (index, length) => ((1 << length) - 1) << (index - (index % length));

/**
 * A fish with extra places, its fin, in one box. Seen from a target in that box: without the target's box and crossing
 * line, `size` lines have too few crossings left. A search's site is `site + SITE_SPAN * target`.
 */
const SITE_SPAN = 32;

function strikeTarget(board, siteAndTarget, lines, crossings) {
  const target = Math.floor(siteAndTarget / SITE_SPAN);
  board.strike(target, 1 << digitOfSite(siteAndTarget % SITE_SPAN));
  return board.step(lines, crossings, target);
}

/** Whether one of `lines` has a place in the box off the target's crossing line, and few enough elsewhere. */
function hasFin(places, start, lines, box, index, size) {
  for (let rest = lines; rest !== 0; rest &= rest - 1) {
    const positions = places[start + lowestBitIndex(rest) * STRIDE];
    const elsewhere = positions & ~box;
    if ((positions & box & ~(1 << index)) !== 0 && elsewhere !== 0 && bitCount(elsewhere) < size) return true;
  }
  return false;
}

/** Spares a fish the sites where it found nothing, for as long as their digit keeps its places. */
export const whenPlacesChange = (technique) => ({
  ...technique,
  find(board, site) {
    const version = board.versionOfDigit(digitOfSite(site));
    const fruitless = board.fruitlessFor(technique.id);
    if (fruitless[site] === version) return false;
    const found = technique.find(board, site);
    // A listener may pass over what was found.
    if (!found && board.listener === null) fruitless[site] = version;
    return found;
  },
});

/** With the digit in the target, its box and its crossing line take so many places that the lines run short. */
function explainFinned(board, site, lines, crossings, target) {
  const crossing = board.unitsOf[target][1 - (site & 1)];
  const box = board.unitsOf[target][2];
  const isIn = (unit, [cell]) => board.unitsOf[cell].includes(unit);
  const fins = (spots) => spots.filter((spot) => isIn(box, spot) && !isIn(crossing, spot));
  const argue = ({ key, values, spots }) => {
    const { digit } = values;
    const left = spots.filter((spot) => !isIn(box, spot) && !isIn(crossing, spot));
    const losing = (unit, lost, kept) => ({
      values,
      area: board.units[unit].area,
      at: [board.placeOfSlot(target)],
      draw: drawingOf(board, { spots: kept, struck: lost.map(([cell]) => [cell, 1 << digit]) }),
    });
    const unfinned = spots.filter((spot) => !fins(spots).includes(spot));
    return [
      suppose('fin', { ...losing(box, fins(spots), unfinned), facts: [[target, 1 << digit]] }),
      follow(
        `finCrossing.${key}`,
        losing(
          crossing,
          spots.filter((spot) => isIn(crossing, spot)),
          left,
        ),
      ),
      clash(`finShort.${key}`, {
        values: { ...values, count: bitCount(crossings) },
        area: areaOfLines(board, site, lines),
        at: areaOfLines(board, site ^ 1, crossings),
        draw: drawingOf(board, { spots: left }),
      }),
      agree('finEnd', { values }),
    ];
  };
  const told = explainLines(board, site, lines, argue);
  return { ...told, focus: fins(told.spots).map(([cell]) => cell) };
}

export function finnedFish({ size, ...fields }) {
  const search = new SubsetSearch(size, size - 1, strikeTarget);
  return {
    scope: digitsByDirection,
    find(board, site) {
      const places = board.places();
      const first = firstLineOfSite(board, site);
      const start = first * STRIDE + digitOfSite(site);
      const along = site & 1 ? board.boxHeight() : board.boxWidth();
      const { width } = board;
      for (let line = 0; line < width; line++) {
        if (places[start + line * STRIDE] === 0) continue;
        const band = spanAt(line, width / along);
        for (let rest = places[start + line * STRIDE]; rest !== 0; rest &= rest - 1) {
          const index = lowestBitIndex(rest);
          const box = spanAt(index, along);
          if (!hasFin(places, start, band ^ (1 << line), box, index, size)) continue;
          for (let base = 0; base < width; base++) {
            const positions = places[start + base * STRIDE];
            if (positions !== 0 && base !== line)
              search.offer(base, positions & ~((band >> base) & 1 ? box : 1 << index));
          }
          if (search.run(board, site + SITE_SPAN * board.units[first + line].cells[index])) return true;
        }
      }
      return false;
    },
    explain: explainFinned,
    ...fields,
  };
}
