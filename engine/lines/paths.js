import { EITHER, NO, YES } from '../board.js';

/** Techniques and rules for any puzzle whose lines neither branch nor stop. Their strings are in `lines.json`. */

const scopeOfNodes = (isReady) => ({
  count: (board) => board.nodeCount,
  wake(board, edge, stage) {
    if (isReady(board, board.from[edge])) stage.add(board.from[edge]);
    if (isReady(board, board.to[edge])) stage.add(board.to[edge]);
  },
  wakeClue() {},
});

const isFull = (board, node) => board.linesAt[node] >= board.capacity[node];

const tightNodes = scopeOfNodes(
  (board, node) => board.openAt[node] === 1 || (board.openAt[node] > 0 && isFull(board, node)),
);

export const noBranch = {
  id: 'no-branch',
  tier: 1,
  routine: true,
  scope: tightNodes,
  find(board, node) {
    if (board.openAt[node] === 0 || !isFull(board, node)) return false;
    for (let i = node * 4; i < node * 4 + 4; i++) {
      const edge = board.edgesAt[i];
      if (edge >= 0 && board.slots[edge] === EITHER) board.conclude(edge, NO);
    }
    return board.step();
  },
  explain: (board, node) => ({ premises: board.edgesRound(node, YES) }),
};

const LONGEST_RUN = 6;

/** Gives `mask` to a node's last open edge, and on along a corridor of nodes that have just one way in and one way out. */
function followCorridor(board, start, mask) {
  let node = start;
  let edge = -1;
  do {
    edge = board.openEdgeAt(node, edge);
    board.conclude(edge, mask);
    node = board.across(edge, node);
  } while (board.isCorridor(node) && board.pendingCount < LONGEST_RUN);
  return board.step();
}

function explainCorridor(board, start) {
  const nodes = [start];
  for (let i = 0; i < board.pendingCount - 1; i++) nodes.push(board.across(board.pendingSlots[i], nodes[i]));
  return { premises: nodes.flatMap((node) => board.edgesRound(node)) };
}

export const lineGoesOn = {
  id: 'line-goes-on',
  tier: 1,
  scope: tightNodes,
  find: (board, node) => board.openAt[node] === 1 && board.isLooseEnd(node) && followCorridor(board, node, YES),
  explain: explainCorridor,
};

export const deadEnd = {
  id: 'dead-end',
  tier: 1,
  routine: true,
  scope: tightNodes,
  find: (board, node) =>
    board.openAt[node] === 1 &&
    board.linesAt[node] === 0 &&
    board.capacity[node] === 2 &&
    followCorridor(board, node, NO),
  explain: explainCorridor,
};

/** The evidence against a loop: its drawn lines, and what the board says that it leaves out. */
export function explainClosing(board, lines, added) {
  const { premises, ...told } = board.explainLoop([...lines, ...added]);
  return { ...told, premises: [...lines, ...premises] };
}

/** The open edge between the two ends of the path at `node`, or -1. */
function gapOfPath(board, node) {
  if (board.linesAt[node] !== 1) return -1;
  const other = board.farEnd[node];
  for (let i = node * 4; i < node * 4 + 4; i++) {
    if (board.lattice.nodes.beside[i] === other && board.slots[board.edgesAt[i]] === EITHER) return board.edgesAt[i];
  }
  return -1;
}

export const pathEnds = {
  count: (board) => board.nodeCount,
  wake(board, edge, stage) {
    if (board.slots[edge] !== YES) return;
    const end = board.endAfter[edge];
    if (end < 0) stage.add(board.from[edge]);
    else if (board.linesAt[end] === 1) stage.add(end);
  },
  wakeClue: (board, clue, stage) => stage.add(board.newestEnd()),
};

export const earlyLoop = {
  id: 'early-loop',
  tier: 1,
  sweeping: true,
  ease: 0.6,
  scope: pathEnds,
  find(board, node) {
    const gap = gapOfPath(board, node);
    if (gap < 0 || board.mayClose(gap, board.pathLength[node])) return false;
    board.conclude(gap, NO);
    return board.step(gap);
  },
  explain: (board, node, gap) => explainClosing(board, board.linesFrom([node]), [gap]),
};

const isStranded = (board, node) => board.openAt[node] === 0 && board.isLooseEnd(node);
const isBranch = (board, node) => board.linesAt[node] > board.capacity[node];
const brokenNodes = scopeOfNodes((board, node) => isBranch(board, node) || isStranded(board, node));

const closingLines = {
  count: (board) => board.answerCount,
  wake(board, edge, stage) {
    if (board.slots[edge] !== YES) return;
    stage.add(board.closingEdge());
    if (board.endAfter[edge] < 0) stage.add(edge);
  },
  wakeClue: (board, clue, stage) => stage.add(board.closingEdge()),
};

export const pathRules = [
  {
    id: 'branch',
    scope: brokenNodes,
    find: (board, node) => isBranch(board, node) && board.fail(),
    explain: (board, node) => ({
      key: board.capacity[node] === 1 ? 'pastEnd' : 'text',
      premises: board.edgesRound(node, YES),
    }),
  },
  {
    id: 'loose-end',
    scope: brokenNodes,
    find: (board, node) => isStranded(board, node) && board.fail(),
    explain: (board, node) => ({ premises: board.edgesRound(node) }),
  },
  {
    id: 'closed-loop',
    scope: closingLines,
    find: (board, edge) =>
      board.slots[edge] === YES &&
      board.endAfter[edge] < 0 &&
      !board.mayClose(edge, board.pathLength[board.from[edge]] + 1) &&
      board.fail(),
    explain: (board, edge) => explainClosing(board, board.linesFrom([board.from[edge]]), []),
  },
];
