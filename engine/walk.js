/**
 * @typedef {object} Stop One tap of a proof. Its evidence is given as a step's is.
 * @property {'given' | 'suppose' | 'follow' | 'clash' | 'agree'} kind
 * @property {string} key Its sentence, `walk.<key>`, or else the sentence of `technique`. A key with a namespace is taken whole.
 * @property {string} [technique] The step or rule that the stop is.
 * @property {object} values
 * @property {import('./board.js').Fact[]} facts What it shows, supposes or forces.
 * @property {import('./grid.js').Place[]} [at] The places to outline. By default its facts, or the evidence of a clash.
 * @property {boolean} [partial] The case supposes more than its facts can say.
 * @property {import('./board.js').Fact[]} [known] Facts to draw faintly if they are not marked, with no tint or outline.
 * @property {(notes: number[]) => Stop[] | null} [forNotes] What to show in its place to a player with these notes, if anything else.
 */

const stopOf = (kind) => (key, fields) => ({
  kind,
  key,
  values: {},
  facts: [],
  premises: [],
  clues: [],
  area: [],
  ...fields,
});

/** A premise that needs showing, outside any case. */
export const given = stopOf('given');
/** Begins a case, and clears the one before it. */
export const suppose = stopOf('suppose');
/** One link of a case. */
export const follow = stopOf('follow');
/** Ends a case in a contradiction. */
export const clash = stopOf('clash');
/** A whole case in one stop: its `facts` are supposed, and break a rule at once. */
export const ruleOut = (key, fields) => ({ ...clash(key, fields), isWholeCase: true });
/** What the cases share, or what is left. */
export const agree = stopOf('agree');

/** An explained step or broken rule as a stop that keeps its own sentence. */
export function asStop(kind, { technique, key, values, conclusions, premises, clues, area, focus, isQuiet, draw }) {
  return { kind, technique, key, values, facts: conclusions, premises, clues, area, focus, isQuiet, draw };
}

/** The stops of the case that the stop at `index` belongs to, up to that stop. None if it stands outside the cases. */
export function caseUpTo(walk, index) {
  if (walk[index].kind === 'agree') return [];
  const start = walk
    .slice(0, index + 1)
    .map(({ kind, isWholeCase }) => kind === 'suppose' || isWholeCase)
    .lastIndexOf(true);
  const stops = start < 0 ? [] : walk.slice(start, index + 1);
  const isOver = walk[index].kind === 'given' && stops.some(({ kind }) => kind === 'clash');
  return isOver ? [] : stops;
}
