import { bitCount, bitIndexes, lowestBitIndex } from '../../engine/bits.js';
import { emptyCells, STRIDE } from '../../engine/candidates/board.js';
import { candidatesFact, drawingOf, placesOf } from '../../engine/candidates/evidence.js';
import { digitOfSite, digitsByDirection, explainLines, firstLineOfSite } from '../../engine/candidates/fish.js';
import { SubsetSearch } from '../../engine/candidates/subsets.js';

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
    const [first, second] = bitIndexes(board.candidatesAt(pivot) ^ shared);
    const cells = [pivot, wing, otherWing];
    const links = [wing, otherWing].map((cell) => {
      const other = lowestBitIndex(board.candidatesAt(cell) ^ shared);
      return { from: [pivot, other], to: [cell, other], strong: false };
    });
    const ends = cells.map((cell) => [cell, digit]);
    return {
      values: { digit, first, second },
      premises: cells.map((cell) => candidatesFact(board, cell)),
      draw: drawingOf(board, { spots: [...ends, ...links.flatMap(({ from, to }) => [from, to])], ends, links }),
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
    explain(board, site, lines, crossings, target) {
      const crossing = board.unitsOf[target][1 - (site & 1)];
      const fins = bitIndexes(lines)
        .flatMap((line) => placesOf(board, firstLineOfSite(board, site) + line, digitOfSite(site)))
        .filter((cell) => board.boxOf(cell) === board.boxOf(target) && !board.unitsOf[cell].includes(crossing));
      return { ...explainLines(board, site, lines), focus: fins };
    },
    ...fields,
  };
}
