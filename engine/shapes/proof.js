import { cheapest, greatest, sum } from '../lists.js';
import { agree, clash, follow, given, ruleOut, suppose } from '../walk.js';

/**
 * @typedef {object} Case One shape, or part of one, alone on the board. It has a stop's `key` and fields, and fails for that reason.
 * @property {(sketch, isOuter: boolean) => void} [outline] Draws the shape, on this stop and on every stop under it.
 * @property {boolean} [survives] It does not fail, and is shown for what it shares with the other survivors.
 * @property {object[]} [links] What follows from it, a stop each. The last is the contradiction.
 * @property {Case[]} [cases] All the ways that it leaves something else, each of which fails.
 *
 * @typedef {object} Ban One reason that rules out several shapes.
 * @property {(shape) => boolean} rulesOut
 * @property {object[]} reasons A stop each. One with `facts` is a Case that fails.
 *
 * @typedef {object} Proof "These are the shapes, and those that do not fail agree."
 * @property {Ban[]} [bans]
 * @property {object} listing The stop that says which shapes are left, and why no others.
 * @property {Case[]} cases
 * @property {object} ending The stop that says what follows.
 */

/** How many stops a case takes. */
export const lengthOf = ({ links = [], cases = [] }) => 1 + links.length + sum(cases.map(lengthOf));

/** The shortest of some cases, of which any may be null. */
export const shortestCase = (cases) => cheapest(cases.filter(Boolean), lengthOf) ?? null;

/** A case for each shape, or null as soon as one has none. */
export function casesFor(shapes, caseOf) {
  const cases = [];
  for (const shape of shapes) {
    const found = caseOf(shape);
    if (found === null) return null;
    cases.push(found);
  }
  return cases;
}

/** Chooses the bans that make a proof shorter, the most useful first. Showing a shape takes `costOf(shape)` stops. */
export function chooseBans(shapes, offered, costOf) {
  const savedBy = (ban) => sum(shapes.filter(ban.rulesOut).map(costOf)) - ban.reasons.length;
  const best = greatest(offered, (ban) => savedBy(ban));
  if (!best || savedBy(best) <= 0) return { bans: [], left: shapes };
  const rest = shapes.filter((shape) => !best.rulesOut(shape));
  const { bans, left } = chooseBans(rest, offered, costOf);
  return { bans: [best, ...bans], left };
}

/** A case within a case is flattened: it begins anew, with the outer shapes on the board too. Its `way` is then "2.1". */
function stopsOfCase({ outline, survives, links = [], cases = [], ...own }, way, outer) {
  const facts = [...outer.facts, ...own.facts];
  const outlines = [...outer.outlines, outline];
  const stopOf = (kind, { key, values, draw, ...fields }) =>
    kind(key, {
      ...fields,
      values: { ...values, way },
      draw(sketch) {
        for (const drawOuter of outer.outlines) drawOuter?.(sketch, true);
        outline?.(sketch, false);
        draw?.(sketch);
      },
    });
  const isOver = !survives && links.length + cases.length === 0;
  return [
    stopOf(isOver ? ruleOut : suppose, { ...own, facts }),
    ...links.map((link, index) => stopOf(index === links.length - 1 ? clash : follow, link)),
    ...cases.flatMap((inner, index) => stopsOfCase(inner, `${way}.${index + 1}`, { facts, outlines })),
  ];
}

const OUTSIDE = { facts: [], outlines: [] };

const asGiven = ({ key, ...fields }) => given(key, fields);

/** The walk of a Proof. Each case's sentence may use its number, `way`. `known` facts are drawn faintly on every stop. */
export const walkOfShapes = ({ bans = [], listing, cases, ending: { key, ...ending } }, known = []) =>
  [
    ...bans
      .flatMap((ban) => ban.reasons)
      .flatMap((reason) => (reason.facts ? stopsOfCase(reason, '', OUTSIDE) : asGiven(reason))),
    asGiven(listing),
    ...cases.flatMap((shape, index) => stopsOfCase(shape, `${index + 1}`, OUTSIDE)),
    agree(key, ending),
  ].map((stop) => ({ ...stop, known }));
