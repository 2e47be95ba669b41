import { translator } from '../../cli/translator.js';
import { NO_CLUE } from '../../engine/board.js';
import { offersOf } from '../../engine/steps.js';
import { LONGEST_WALK } from '../../engine/whatIf.js';
import { stepSentence, techniqueName, walkSentences } from '../../play/hints/words.js';
import { boardOf } from '../common/puzzle.js';

/** Checks of one explained step. Each returns the faults that it finds, in words. */

const LONGEST_SENTENCE = 279;
const SMALL_EVIDENCE = 20;

export const strictT = translator('en', { parseMissingKeyHandler: (key) => `{{missing ${key}}}` });

export const sentenceFaults = (sentences) =>
  sentences.filter((text) => text.length > LONGEST_SENTENCE || /\{\{|undefined|NaN|null|object/.test(text));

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

function sufficiencyFaults(type, puzzle, step, stagesName = 'stages') {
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

function walkFaults(type, puzzle, step) {
  const { supposition, chain, broken } = step.walk;
  const faults = chain.flatMap((forced) => sufficiencyFaults(type, puzzle, forced));
  if (broken.technique) faults.push(...sufficiencyFaults(type, puzzle, broken, 'ruleStages'));
  if (chain.length > LONGEST_WALK[step.tier]) faults.push(`a what-if of tier ${step.tier} has ${chain.length} steps`);
  const board = boardOfEvidence(type, puzzle, step);
  board.narrow(...supposition);
  for (const part of [...chain, broken]) {
    if (part.premises.some(([slot, mask]) => (board.slots[slot] & ~mask) !== 0)) {
      faults.push(`${part.technique} in a what-if rests on something not shown: ${JSON.stringify(step)}`);
    }
    for (const fact of part.conclusions) board.narrow(...fact);
  }
  return faults;
}

function tightnessFaults(type, puzzle, step) {
  const board = boardOf(type, puzzle);
  const places = [
    ...step.premises.map(([slot]) => board.placeOfSlot(slot)),
    ...step.clues.map((clue) => board.placeOfClue(clue)),
  ];
  const count = new Set(places.map((place) => JSON.stringify(place))).size;
  const { sweeping } = type.techniques.find(({ id }) => id === step.technique);
  const isTight = sweeping || count <= Math.max(SMALL_EVIDENCE, type.input.spotCount(puzzle) / 2);
  return isTight ? [] : [`${step.technique} points at ${count} places`];
}

export const stepFaults = (type, puzzle, step) => [
  ...wordFaults(type, step),
  ...(step.walk
    ? walkFaults(type, puzzle, step)
    : [...sufficiencyFaults(type, puzzle, step), ...tightnessFaults(type, puzzle, step)]),
];
