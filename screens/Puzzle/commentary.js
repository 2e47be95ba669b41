import { Platform } from 'react-native';
import { announce } from '../../components/announce';
import { cheapest } from '../../engine/lists.js';
import { clockText } from '../../play/dates.js';
import { freshAmong } from '../../play/flags/mistakes.js';
import { lastSpot } from '../../play/game.js';
import { wordsOf } from '../../play/hints/reading.js';
import { brokenRuleSentence, placeName, techniqueName } from '../../play/hints/words.js';
import { cellOfCursor, placeOfCursor } from '../../play/input/hand.js';
import { edgePhrases, phrasesOfCells, spoken } from '../../play/input/speech.js';
import { edgesAtNode } from '../../play/input/styles/lines.js';
import { hasSeveral } from '../../play/input/styles/pad.js';
import { wallsAsLines } from '../../play/input/styles/walls.js';
import { distanceBetween } from '../../puzzles/common/places.js';
import { cue } from '../../services/feedback.js';

const AFTER_PAINT_MS = 10;

/** The sentence of the flag nearest the last move. */
export function mistakeSentence(t, { game, view: { type, puzzle } }, mistakes) {
  const last = type.input.placeOfSpot(puzzle, lastSpot(game));
  const nearest = cheapest(mistakes, ({ places }) => Math.min(99, ...places.map((at) => distanceBetween(at, last))));
  const rule = brokenRuleSentence(t, type.id, nearest);
  return nearest.isCalm ? t('puzzle:status.unfinished', { rule }) : rule;
}

export function tipSentence(t, { view, nudge, tip }) {
  if (!tip.isNamed) return t(nudge ? 'puzzle:status.nudge' : 'puzzle:status.tip');
  return t('puzzle:status.lookFor', { technique: techniqueName(t, view.type.id, tip.step.technique) });
}

const toolSentence = (t, { tool }) =>
  tool ? t('tools:said.taken', { tool: t(`tools:names.${tool}`) }) : t('tools:said.putDown');

/** Keys are used alike for every tool, and only a finger is told how to tap or drag with it. */
export const toolInHandSentence = (t, { hand, keyed }) =>
  keyed ? `${toolSentence(t, hand)} ${t('puzzle:status.keys')}` : t(`tools:status.${hand.tool}`);

export function digitSentence(t, { digit, other, isDigitFirst }) {
  if (digit !== null) return t(`tools:status.${other ? 'noteDigit' : 'digit'}`, { digit });
  if (!isDigitFirst) return t('tools:said.putDown');
  return `${toolSentence(t, { tool: 'digitFirst' })} ${t('tools:about.digitFirst')}`;
}

const isOnCorner = ({ view, hand }) => placeOfCursor(view, hand).w === 0;

function cursorLabel(t, state) {
  const { view, hand, mistakes } = state;
  if (!isOnCorner(state)) return spoken(t, phrasesOfCells(view, { mistakes })(cellOfCursor(view, hand)));
  const corner = placeName(t, view.puzzle, placeOfCursor(view, hand));
  const lined = hand.tool === 'walls' ? wallsAsLines(view) : view;
  return [corner, spoken(t, edgePhrases(lined, edgesAtNode(lined, hand.cursor), 'way'))].join(t('hints:listSeparator'));
}

const written = ({ view }) =>
  [...view.marks, ...view.notes, ...view.walls, ...view.claims, ...view.tints].filter(Boolean).length;

/** The sound, if any, and the sentence for the flags that have just appeared. Empty if none has. */
function onFlags(t, now, before) {
  const fresh = freshAmong(now.mistakes, before.mistakes);
  if (fresh.length === 0) return [];
  const sentence = mistakeSentence(t, now, fresh);
  return fresh[0].isCalm ? [null, sentence] : ['mistake', t('puzzle:said.mistake', { rule: sentence })];
}

function onMove(t, now, before) {
  if (now.result) return ['win', t('puzzle:said.won', { time: clockText(now.result.timeMs) })];
  const done = now.cause === 'move' ? cursorLabel(t, now) : t([`puzzle:said.${now.cause}`, `tools:said.${now.cause}`]);
  const [sound, ...flagged] = onFlags(t, now, before);
  return [sound ?? (written(now) < written(before) ? 'erase' : 'mark'), done, ...flagged];
}

/** The sound, if any, and then the sentences, for one change of a session. */
function commentOn(t, now, before) {
  if (now.view !== before.view) return now.cause === 'synced' ? [] : onMove(t, now, before);
  if (now.mistakes !== before.mistakes) return now.paused || now.reading ? [] : onFlags(t, now, before);
  if (now.reading && now.reading !== before.reading)
    return [!before.reading && 'hint', wordsOf(t, now.view, now.reading).spoken];
  if (now.tip?.isNamed && !before.tip?.isNamed) return [null, tipSentence(t, now)];
  if (now.nudge && !before.nudge)
    return [null, t('puzzle:said.nudge', { place: placeName(t, now.view.puzzle, now.nudge.area) })];
  if (now.hand.tool !== before.hand.tool) return [null, toolSentence(t, now.hand)];
  if (['digit', 'isDigitFirst'].some((field) => now.hand[field] !== before.hand[field]))
    return [null, digitSentence(t, now.hand)];
  if (hasSeveral(now.hand) && before.hand.anchor !== null) return [null, t('tools:status.several')];
  if (now.hand.pen && !before.hand.pen) return [null, t('puzzle:status.pen')];
  if (now.hand.anchor !== null && before.hand.anchor === null) return [null, t('puzzle:status.anchor')];
  // A browser reads the active cell by itself.
  const moved = now.keyed && now.hand.cursor !== before.hand.cursor;
  return moved && (Platform.OS !== 'web' || isOnCorner(now)) ? [null, cursorLabel(t, now)] : [];
}

/** Gives a session its speech in the frame that shows a change, which spares a second frame, and then its sound and haptics. Returns the way to stop. */
export const commentate = (session, t) =>
  session.subscribe((now, before) => {
    if (['view', 'mistakes', 'reading', 'nudge', 'tip', 'hand'].every((field) => now[field] === before[field])) return;
    requestAnimationFrame(() => {
      const [sound, ...sentences] = commentOn(t, now, before);
      if (sound) setTimeout(() => cue(sound), AFTER_PAINT_MS);
      sentences.forEach((sentence) => announce(sentence));
    });
  });
