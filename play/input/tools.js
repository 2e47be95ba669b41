import { playWithNotes } from '../notes.js';
import { beginTry, discardTry, keepTry } from '../trial.js';
import { styleOf } from './styles/index.js';

/** What lies behind the Tools button. A tool that is taken in hand has a style of its own, named after its layer. */

const pencilOf = ({ type }) => type.input.pencils.find((layer) => layer !== 'notes');

/** The tools that a type offers, in a try or outside one, each `{name, action}`. The name finds its strings. */
export function toolsOf(type, isInTry) {
  const { fill, holdsDigits, selects } = styleOf({ type });
  const pencil = pencilOf({ type });
  const ofTry = isInTry ? ['keep', 'discard'] : ['try'];
  return [
    fill && { name: fill.name, action: 'fill' },
    holdsDigits ? { name: 'digitFirst', action: 'deselect' } : selects && { name: 'notes', action: 'tool' },
    pencil && { name: pencil, action: 'pencil' },
    { name: 'tints', action: 'tint' },
    ...ofTry.map((action) => ({ name: action, action })),
  ].filter(Boolean);
}

function fillIn(view) {
  const { name, edits } = styleOf(view).fill ?? {};
  return name ? { change: (game) => playWithNotes(game, view.board, edits(view, game)), cause: name } : {};
}

/** What the tools' actions give: a `tool` to take or put down, or else an Outcome. */
export const TOOL_ACTIONS = {
  fill: fillIn,
  tint: () => ({ tool: 'tints' }),
  pencil: (view) => ({ tool: pencilOf(view) }),
  deselect: (view, { isDigitFirst }) =>
    styleOf(view).holdsDigits ? { tool: null, hand: { isDigitFirst: !isDigitFirst } } : {},
  putDown: () => ({ tool: null }),
  try: () => ({ change: beginTry, cause: 'try' }),
  keep: () => ({ change: keepTry, cause: 'keep' }),
  discard: () => ({ change: discardTry, cause: 'discard' }),
};
