import { Snapshot } from './snapshot.js';

/**
 * @typedef {object} Step A deduction with its evidence. A broken rule has the same shape and no conclusions.
 * @property {string} technique
 * @property {number} tier
 * @property {boolean} routine
 * @property {number} ease
 * @property {string} key Which of the technique's sentences to show.
 * @property {object} values The numbers in that sentence.
 * @property {import('./board.js').Fact[]} conclusions
 * @property {import('./board.js').Fact[]} premises
 * @property {number[]} clues
 * @property {import('./grid.js').Place[]} area
 * @property {import('./grid.js').Place[]} [home] Its own line, box, run, region or island, where the nudge glows.
 * @property {number[]} [focus] The slots to outline, if not all the premises. The other premises are only tinted.
 * @property {boolean} [isQuiet] Its premises and clues are neither tinted nor outlined, so that `area` and `draw` stand out.
 * @property {(sketch) => void} [draw]
 * @property {import('./board.js').Fact[]} [removed] Once applied: the values that it took from each slot, implied ones too.
 * @property {boolean} [isWhatIf] No named technique found it.
 * @property {import('./walk.js').Stop[]} [walk] The proof of a step that argues by cases or by a chain.
 */

function pendingConclusions(board) {
  const conclusions = [];
  for (let i = 0; i < board.pendingCount; i++) {
    const slot = board.pendingSlots[i];
    const earlier = conclusions.find((fact) => fact[0] === slot);
    if (earlier) earlier[1] &= board.pendingMasks[i];
    else conclusions.push([slot, board.pendingMasks[i]]);
  }
  return conclusions;
}

/** A premise that is only a slot stands for all that is known of it. */
function factsOf(board, premises = []) {
  const facts = [];
  for (const premise of premises) {
    if (typeof premise !== 'number') facts.push(premise);
    else if (premise >= 0 && board.slots[premise] !== board.openMask) facts.push([premise, board.slots[premise]]);
  }
  return facts;
}

/** Explains the step or broken rule that was just found, before the board changes. A `brief` one only says that it has a walk. */
export function explainPending(board, brief = false) {
  const { technique, site, witnessA, witnessB, witnessC, witnessD } = board;
  const conclusions = pendingConclusions(board);
  const told = technique.explain(board, site, witnessA, witnessB, witnessC, witnessD);
  const premises = factsOf(board, told.premises);
  const isDeferred = typeof told.walk === 'function';
  const walk = isDeferred ? !brief && told.walk() : told.walk;
  return {
    technique: technique.id,
    tier: technique.tier,
    routine: technique.routine === true,
    ease: technique.ease ?? 1,
    key: told.key ?? 'text',
    values: told.values ?? {},
    conclusions,
    premises,
    clues: told.clues ?? [],
    area: told.area ?? [],
    home: told.home,
    focus: told.focus,
    isQuiet: told.isQuiet,
    draw: told.draw,
    walk: walk?.length > 0 ? walk.map((stop) => ({ ...stop, premises: factsOf(board, stop.premises) })) : undefined,
    lacksWalk: isDeferred && brief,
  };
}

/** Applies an explained step and records what it removed. */
export function applyStep(board, step) {
  const start = board.trailLength;
  board.pendingCount = 0;
  for (const [slot, mask] of step.conclusions) board.narrow(slot, mask);
  step.removed = [];
  for (let i = start; i < board.trailLength; i++) step.removed.push([board.trail[i], board.trailRemoved[i]]);
  return step;
}

/** The applied steps of a solve, indexed to tell which of them a later step rests on. */
export class History {
  constructor() {
    this.steps = [];
    this.changesBySlot = new Map();
  }

  add(step) {
    for (const [slot, values] of step.removed) {
      if (!this.changesBySlot.has(slot)) this.changesBySlot.set(slot, []);
      this.changesBySlot.get(slot).push({ index: this.steps.length, values });
    }
    this.steps.push(step);
  }

  /** The indexes, below `limit`, of the steps that made a fact true by taking some of the `open` values. */
  sourcesOf([slot, mask], limit, open) {
    const changes = this.changesBySlot.get(slot) ?? [];
    const sources = changes.filter((change) => change.index < limit && (change.values & ~mask & open) !== 0);
    const indexes = sources.map((change) => change.index);
    // A step that concluded the whole fact needs none of the earlier, partial ones.
    const last = indexes[indexes.length - 1];
    const concludes = ([target, kept]) => target === slot && (kept & ~mask) === 0;
    return indexes.length > 1 && this.steps[last].conclusions.some(concludes) ? [last] : indexes;
  }

  /** Every step that `step` depends on, directly or not, in order. `openIn(slot)` can leave out values that need no proof. */
  supportOf(step, openIn = () => ~0) {
    const known = this.steps.indexOf(step);
    const needed = new Set();
    const visit = (dependent, limit) => {
      for (const premise of dependent.premises) {
        for (const index of this.sourcesOf(premise, limit, openIn(premise[0]))) {
          if (needed.has(index)) continue;
          needed.add(index);
          visit(this.steps[index], index);
        }
      }
    };
    visit(step, known < 0 ? this.steps.length : known);
    return [...needed].sort((a, b) => a - b).map((index) => this.steps[index]);
  }
}

/** Every step that `stages` offer, up to `limit`, explained. */
export function offersOf(board, stages, limit = Infinity) {
  const offers = [];
  stages.some((stage) => stage.survey(board, () => offers.push(explainPending(board)) >= limit));
  return offers;
}

/**
 * As `offersOf`, for a hint, which weighs many steps and shows few. A walk that is costly is left to the step's `inFull()`,
 * which takes the board back to this moment and finds the step again.
 */
export function briefOffersOf(board, stage, limit) {
  const offers = [];
  let moment;
  stage.survey(board, () => {
    const { technique, site } = board;
    const step = explainPending(board, true);
    if (step.lacksWalk) step.inFull = () => findAgain(board, moment, { stage, technique, site }, step);
    return offers.push(step) >= limit;
  });
  if (offers.some((step) => step.lacksWalk)) (moment = new Snapshot(board)).save(board);
  return offers;
}

function findAgain(board, moment, { stage, technique, site }, brief) {
  let full = brief;
  moment.restore(board);
  stage.reset(board.trailLength, true);
  const sought = String(brief.conclusions);
  stage.survey(board, () => {
    if (board.site !== site || board.technique !== technique || String(pendingConclusions(board)) !== sought)
      return false;
    full = explainPending(board);
    return true;
  });
  return full;
}

/** Leaves the first broken rule pending, if there is one. Only a thorough look tries the rules of last resort. */
export function breaksRule(board, isThorough = false) {
  const { ruleStages } = board;
  for (let i = 0; i < ruleStages.length; i++) {
    if ((isThorough || !ruleStages[i].isLastResort) && ruleStages[i].next(board)) return true;
  }
  return false;
}
