import { WRONG_MARK } from './wrongMarks.js';

/** Each function takes i18next's `t`. A type's strings are in the namespace of its id. */

export function say(t, key, values) {
  const written = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(t('hints:listSeparator')) : value,
  ]);
  return t(key, Object.fromEntries(written));
}

export const brokenRuleSentence = (t, typeId, { technique, key, values }) =>
  say(t, key.includes(':') ? key : `${typeId}:mistakes.${technique}.${key}`, values);

export function stepSentence(t, typeId, step) {
  if (step.technique !== WRONG_MARK) return say(t, `${typeId}:techniques.${step.technique}.${step.key}`, step.values);
  return t(`hints:wrongMark.${step.key}`, {
    ...step.values,
    rule: step.broken && brokenRuleSentence(t, typeId, step.broken),
  });
}

export const techniqueName = (t, typeId, technique) =>
  t(technique === WRONG_MARK ? 'hints:wrongMark.name' : `${typeId}:techniques.${technique}.name`);

export function stopSentence(t, typeId, stop) {
  const { kind, technique, key, values } = stop;
  if (technique) return (kind === 'clash' ? brokenRuleSentence : stepSentence)(t, typeId, stop);
  return say(t, key.includes(':') ? key : `${typeId}:walk.${key}`, values);
}

export const walkSentences = (t, typeId, { walk = [] }) => walk.map((stop) => stopSentence(t, typeId, stop));

/** Names a cell, an edge, a point or a block of cells. */
export function placeName(t, { width, height }, { x, y, w, h }) {
  const within = (index, count) => Math.min(Math.max(Math.floor(index), 0), count - 1) + 1;
  const row = within(y, height);
  const column = within(x, width);
  const name = (key, more) => t(`hints:place.${key}`, { row, column, ...more });
  if (x < 0 || x >= width + 0.01 || (x === width && w > 0)) return name(x < 0 ? 'leftClue' : 'rightClue');
  if (y < 0 || y >= height + 0.01 || (y === height && h > 0)) return name(y < 0 ? 'topClue' : 'bottomClue');
  if (x % 1 !== 0) return name(w > 0 ? 'linkRight' : 'linkDown');
  if (w === 0 && h === 0) return name(`${y === height ? 'bottom' : 'top'}${x === width ? 'Right' : 'Left'}Corner`);
  if (h === 0) return name(y === height ? 'bottomSide' : 'topSide');
  if (w === 0) return name(x === width ? 'rightSide' : 'leftSide');
  if (w * h === 1) return name('cell');
  if (h === 1) return name(w === width ? 'row' : 'partOfRow', { lastColumn: x + w });
  if (w === 1) return name(h === height ? 'column' : 'partOfColumn', { lastRow: y + h });
  return name('block', { lastRow: y + h, lastColumn: x + w });
}
