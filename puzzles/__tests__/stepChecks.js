import { translator } from '../../cli/translator.js';
import { NO_CLUE } from '../../engine/board.js';
import { offersOf } from '../../engine/steps.js';
import { caseUpTo } from '../../engine/walk.js';
import { LONGEST_WALK } from '../../engine/whatIf.js';
import { blankCells } from '../../play/game.js';
import { drawPage } from '../../play/hints/picture.js';
import { stepSentence, techniqueName, walkSentences } from '../../play/hints/words.js';
import { viewOf } from '../../play/judge.js';
import { boardOf } from '../common/puzzle.js';
import { Sketch } from '../common/sketch.js';

/** Checks of one explained step. Each returns the faults that it finds, in words. */

const LONGEST_SENTENCE = 279;
const SMALL_EVIDENCE = 20;

export const strictT = translator('en', { parseMissingKeyHandler: (key) => `{{missing ${key}}}` });

export const sentenceFaults = (sentences) =>
  sentences.filter((text) => text.length > LONGEST_SENTENCE || /\{\{|undefined|NaN|null|object/.test(text));

export const isMisdrawn = (sketch) =>
  /NaN|undefined/.test(JSON.stringify(sketch.shapes().map((shape) => shape.d ?? [shape.text, `${shape.x + shape.y}`])));

const wordFaults = (type, step) =>
  sentenceFaults([
    techniqueName(strictT, type.id, step.technique),
    stepSentence(strictT, type.id, step),
    ...walkSentences(strictT, type.id, step),
  ]);

/** A board that knows a step's premises and, where the type allows, none of the other clues. */
function boardOfEvidence(type, puzzle, step) {
  const board = boardOf(type, puzzle);
  const keep = (value, clue) => (board.canDropClue(clue) && !step.clues.includes(clue) ? NO_CLUE : value);
  return board.start(board.clues.map(keep)).assume(step.premises);
}

function sufficiencyFaults(type, puzzle, step, stagesName = 'allStages') {
  const board = boardOfEvidence(type, puzzle, step);
  const stages = board[stagesName].filter((stage) => stage.techniques.some(({ id }) => id === step.technique));
  const reaches = (offer) =>
    offer.technique === step.technique &&
    step.conclusions.every(([slot, mask]) => {
      const concluded = offer.conclusions.find(([target]) => target === slot)?.[1] ?? ~0;
      return (board.slots[slot] & concluded & ~mask) === 0;
    });
  if (offersOf(board, stages).some(reaches)) return [];
  return [`the evidence does not suffice: ${JSON.stringify(step)} in ${JSON.stringify(puzzle.givens)}`];
}

function whatIfFaults(type, puzzle, step) {
  const [supposed, ...rest] = step.walk.map((stop) => ({ ...stop, conclusions: stop.facts }));
  const chain = rest.slice(0, -1);
  const broken = rest[rest.length - 1];
  const faults = chain.flatMap((forced) => sufficiencyFaults(type, puzzle, forced));
  if (broken.technique) faults.push(...sufficiencyFaults(type, puzzle, broken, 'ruleStages'));
  if (chain.length > LONGEST_WALK[step.tier]) faults.push(`a what-if of tier ${step.tier} has ${chain.length} steps`);
  const board = boardOfEvidence(type, puzzle, step);
  for (const part of [supposed, ...rest]) {
    if (part.premises.some(([slot, mask]) => (board.slots[slot] & ~mask) !== 0)) {
      faults.push(`${part.technique} in a what-if rests on something not shown: ${JSON.stringify(step)}`);
    }
    for (const fact of part.facts) board.narrow(...fact);
  }
  return faults;
}

const solvedBoards = new WeakMap();

function solvedBoardOf(type, puzzle) {
  if (!solvedBoards.has(puzzle))
    solvedBoards.set(puzzle, boardOf(type, puzzle).loadMarks(type.input.solutionMarks(puzzle)));
  return solvedBoards.get(puzzle);
}

/** A walk ends on its point, can be drawn, and neither refutes the true case nor forces anything false in it. */
function walkFaults(type, puzzle, step) {
  const { walk = [], technique, lacksWalk } = step;
  if (walk.length === 0) return lacksWalk ? [`${technique} was not found again for its walk`] : [];
  const { slots } = solvedBoardOf(type, puzzle);
  const holds = ([slot, mask]) => (slots[slot] & ~mask) === 0;
  const fails = ([slot, mask]) => (slots[slot] & mask) === 0;
  const view = viewOf(puzzle, blankCells(puzzle));
  const faults = walk.flatMap((stop, index) => {
    const [supposed] = caseUpTo(walk, index);
    const isTrue = !supposed || (supposed.facts.length > 0 && !supposed.partial && supposed.facts.every(holds));
    const sketch = new Sketch(40);
    drawPage(sketch, view, step, index);
    return [
      isTrue && supposed && stop.kind === 'clash' && `stop ${index + 1} refutes the true case`,
      isTrue && stop.kind !== 'clash' && stop.facts.some(fails) && `stop ${index + 1} says what is false`,
      isMisdrawn(sketch) && `stop ${index + 1} is drawn wrongly`,
    ];
  });
  if (!['clash', 'agree'].includes(walk[walk.length - 1].kind)) faults.push('its walk ends on nothing');
  return faults.filter(Boolean).map((fault) => `${technique}: ${fault} in ${puzzle.id}`);
}

function tightnessFaults(type, puzzle, step) {
  const board = boardOf(type, puzzle);
  const places = [
    ...step.premises.map(([slot]) => board.placeOfSlot(slot)),
    ...step.clues.map((clue) => board.placeOfClue(clue)),
  ];
  const count = new Set(places.map((place) => JSON.stringify(place))).size;
  const sweeping = type.techniques.some(({ id, sweeping }) => id === step.technique && sweeping);
  const isTight = sweeping || count <= Math.max(SMALL_EVIDENCE, type.input.spotCount(puzzle) / 2);
  return isTight ? [] : [`${step.technique} points at ${count} places`];
}

export const stepFaults = (type, puzzle, step) => [
  ...wordFaults(type, step),
  ...(step.isWhatIf
    ? whatIfFaults(type, puzzle, step)
    : [
        ...sufficiencyFaults(type, puzzle, step),
        ...tightnessFaults(type, puzzle, step),
        ...walkFaults(type, puzzle, step),
      ]),
];
