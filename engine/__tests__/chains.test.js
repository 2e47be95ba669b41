import * as fc from 'fast-check';
import { anyLinks, chainsOf, explainChain } from '../chains.js';

/** A board's `edges` are `[from, to, kind]`, and a link's reason is its index there. */
const graph = {
  count: (board) => board.size,
  list(board, node, chains) {
    board.listed.push(node);
    board.edges.forEach(([from, to, kind], index) => from === node && chains.link(to, index, kind));
  },
};

const boardWith = (size, edges) => ({ size, edges, version: 0, chains: null, listed: [] });

/** The chain to each node that a search offers. */
function chainsFrom(board, start, kinds, shortest = 1) {
  const found = new Map();
  const ends = (_, __, end, chains) => !found.set(end, chains.chainTo(end));
  chainsOf(board, graph).search(board, start, { kinds, shortest, ends });
  return found;
}

function distancesFrom(start, edges, longest) {
  const distances = new Map([[start, 0]]);
  for (let length = 1; length <= longest; length++) {
    for (const [from, to] of edges)
      if (distances.get(from) === length - 1 && !distances.has(to)) distances.set(to, length);
  }
  distances.delete(start);
  return distances;
}

test('every node within reach is offered with a shortest chain of real links', () => {
  const node = fc.nat(9);
  const property = fc.property(
    fc.array(fc.tuple(node, node), { maxLength: 25, size: 'max' }),
    fc.nat(5),
    (edges, longest) => {
      const board = boardWith(10, edges);
      for (let start = 0; start < 10; start++) {
        const found = chainsFrom(board, start, anyLinks(longest));
        const lengths = new Map([...found].map(([end, { links }]) => [end, links.length]));
        expect(lengths).toEqual(distancesFrom(start, edges, longest));
        for (const [end, { links }] of found) {
          expect([...links.map(({ from }) => from), end]).toEqual([start, ...links.map(({ to }) => to)]);
          expect(links.map(({ reason }) => edges[reason])).toEqual(links.map(({ from, to }) => [from, to]));
        }
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});

const FORK = [
  [0, 1, 1],
  [1, 2, 1],
  [1, 3, 2],
  [3, 4, 1],
];

test('a shape limits the kind of each link and the fewest links', () => {
  expect([...chainsFrom(boardWith(5, FORK), 0, [1, 2, 1], 2).keys()]).toEqual([3, 4]);
});

test('links are listed once until the board changes, and the search grows with the board', () => {
  const board = boardWith(5, FORK);
  chainsFrom(board, 0, anyLinks(2));
  chainsFrom(board, 1, anyLinks(1));
  expect(board.listed).toEqual([0, 1]);
  Object.assign(board, { size: 8, edges: [[0, 7]], version: 1 });
  expect([...chainsFrom(board, 0, anyLinks(2)).keys()]).toEqual([7]);
});

test('a search tells whether a longer one could find more', () => {
  const board = boardWith(5, FORK);
  chainsFrom(board, 0, anyLinks(2));
  expect([board.chains.isExhausted, board.chains.has(3), board.chains.has(4)]).toEqual([false, true, false]);
  chainsFrom(board, 0, anyLinks(4));
  expect(board.chains.isExhausted).toBe(true);
});

test('a clash on the way is one between any two nodes of a chain but its ends', () => {
  const board = boardWith(5, FORK);
  chainsFrom(board, 0, anyLinks(3));
  const isOnTheWay = (pair) => board.chains.clashesOnTheWay(board, 4, (_, a, b) => `${a}${b}` === pair);
  expect(['03', '14', '04', '12'].map(isOnTheWay)).toEqual([true, true, false, false]);
});

test('a proof of two ends tells their shared links once, and its walk gathers the evidence', () => {
  const board = boardWith(5, FORK);
  chainsFrom(board, 0, anyLinks(3));
  const told = explainChain(board.chains.chainTo(4, 2), {
    opening: { key: 'start' },
    tellLink: ({ to, from }) => ({ key: to, clues: [from] }),
    ending: [{ key: 'end', premises: [9] }],
  });
  expect(told.walk.map(({ key }) => key)).toEqual(['start', 1, 3, 4, 2, 'end']);
  expect(told).toMatchObject({ clues: [0, 1, 3], premises: [9] });
});
