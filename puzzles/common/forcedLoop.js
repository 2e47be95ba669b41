import { NO, YES } from '../../engine/board.js';
import { findCorridor, turnsRound } from '../../engine/lines/corridor.js';
import { wholeBoard } from '../../engine/stage.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { drawHighlight, drawPointed, pointOf } from './lineLook.js';

/** The stop at which the edges of `loop` close, without the line in `leftOut`. */
export const loopCloses = (board, key, loop, leftOut) =>
  clash(`lines:walk.closes.${key}`, {
    at: leftOut.map((edge) => board.placeOfSlot(edge)),
    draw: (sketch) => drawHighlight(sketch, board, loop),
  });

const crossesAt = (board, turns) => turns.flatMap(({ node, byClue }) => (byClue ? [] : board.edgesRound(node, NO)));
const cluesAt = (turns) => turns.filter(({ byClue }) => byClue).map(({ node }) => node);

/** Turns that follow on from each other for one reason. A run `isResumed` at the far end of a drawn path. */
function runsOf(board, turns) {
  const runs = [];
  turns.forEach((turn, i) => {
    if (turn.way === undefined) return;
    const before = turns[i - 1];
    const followsOn = before?.way !== undefined && board.across(before.way, before.node) === turn.node;
    if (followsOn && before.byClue === turn.byClue) runs[runs.length - 1].turns.push(turn);
    else runs.push({ turns: [turn], isResumed: before?.way === undefined && before?.node === turn.node });
  });
  return runs;
}

function tellRun(board, { turns, isResumed }) {
  const [{ node, byClue }] = turns;
  const path = isResumed ? board.linesFrom([node]) : [];
  return follow(byClue ? 'throughClue' : `lines:walk.${isResumed ? 'farEnd' : 'onlyWay'}`, {
    values: { count: turns.length },
    facts: turns.map(({ way }) => [way, YES]),
    premises: crossesAt(board, turns),
    clues: cluesAt(turns),
    draw(sketch) {
      drawHighlight(sketch, board, path);
      if (!byClue) drawPointed(sketch, [pointOf(board, node)]);
    },
  });
}

/** A line that would have no choice but to close a loop. With `wayThrough` (see engine/lines/corridor.js), clues steer it too. */
export const forcedLoop = (tier, wayThrough = () => -1) => ({
  id: 'forced-loop',
  tier,
  sweeping: true,
  scope: wholeBoard,
  find: findCorridor(wayThrough),
  explain(board, site, edge) {
    const turns = turnsRound(board, wayThrough, edge);
    const forced = turns.filter(({ way }) => way !== undefined);
    const ways = forced.map(({ way }) => way);
    const lines = board.linesFrom(turns.filter(({ way }) => way === undefined).map(({ node }) => node));
    const leftOut = board.lineBesides([edge, ...lines]);
    const crosses = crossesAt(board, forced);
    const area = ways.map((way) => board.placeOfSlot(way));
    return {
      premises: [...lines, ...leftOut, ...crosses],
      focus: [...leftOut, ...crosses],
      clues: cluesAt(forced),
      area,
      draw: (sketch) => drawPointed(sketch, area),
      walk: () => [
        suppose('lines:walk.supposeLine', { facts: [[edge, YES]] }),
        ...runsOf(board, turns).map((run) => tellRun(board, run)),
        loopCloses(board, 'cross', [edge, ...ways, ...lines], leftOut),
      ],
    };
  },
});
