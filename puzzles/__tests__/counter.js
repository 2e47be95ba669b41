import Logic from 'logic-solver';

/**
 * An independent solution counter on a SAT solver. It shares no logic with the techniques.
 *
 * Each type has an `encode(puzzle, kit)` that states its rules to `kit.solver` and returns:
 * - `solution`: shaped like the PuzzleDef's, with a choice (a Map from each value to its formula) or a constant in each place.
 * - `cuts(solution, model)`, optionally: formulas that a candidate violates, for rules such as connectivity that are added as needed.
 */

function kitFor(solver) {
  let names = 0;
  const variable = () => `v${names++}`;
  return {
    Logic,
    solver,
    variable,
    /** A choice between 1 and 0. */
    bit: (formula = variable()) =>
      new Map([
        [1, formula],
        [0, Logic.not(formula)],
      ]),
    /** A choice of exactly one of the values. */
    oneOf(values) {
      const choice = new Map(values.map((value) => [value, variable()]));
      solver.require(Logic.exactlyOne([...choice.values()]));
      return choice;
    },
    exactly: (count, formulas) => Logic.equalBits(Logic.sum(formulas), Logic.constantBits(count)),
    connectivityCuts,
  };
}

/** If the nodes that are in fall into several parts: for each part, "something beside it is in, unless it or the rest goes". */
function connectivityCuts(model, nodes, neighboursOf, inFormula) {
  const inside = new Set(nodes.filter((node) => model.evaluate(inFormula(node))));
  const parts = [];
  for (const first of inside) {
    if (parts.some((part) => part.has(first))) continue;
    const part = new Set([first]);
    for (const node of part) for (const next of neighboursOf(node)) if (inside.has(next)) part.add(next);
    parts.push(part);
  }
  if (parts.length < 2) return [];
  return parts.map((part, index) => {
    const [here] = part;
    const [elsewhere] = parts[(index + 1) % parts.length];
    const beside = [...part].flatMap(neighboursOf).filter((node) => !part.has(node));
    return Logic.or(Logic.not(inFormula(here)), Logic.not(inFormula(elsewhere)), beside.map(inFormula));
  });
}

const mapPlaces = (shape, change) =>
  Object.fromEntries(Object.entries(shape).map(([name, rows]) => [name, rows.map((row) => row.map(change))]));

function counterFor(encode, puzzle) {
  const solver = new Logic.Solver();
  const { solution: choices, cuts = () => [] } = encode(puzzle, kitFor(solver));
  return {
    /** From now on, only solutions that differ from this one somewhere. Its nulls are passed over. */
    exclude(solution) {
      const agreements = Object.keys(choices).flatMap((name) => {
        const values = solution[name].flat();
        return choices[name].flat().flatMap((choice, i) => {
          if (values[i] === null) return [];
          if (choice instanceof Map) return [choice.get(values[i]) ?? Logic.FALSE];
          return [choice === values[i] ? Logic.TRUE : Logic.FALSE];
        });
      });
      solver.forbid(Logic.and(agreements));
    },
    next() {
      for (let model = solver.solve(); model; model = solver.solve()) {
        model.ignoreUnknownVariables();
        const valueOf = (choice) => [...choice].find(([, formula]) => model.evaluate(formula))[0];
        const solution = mapPlaces(choices, (choice) => (choice instanceof Map ? valueOf(choice) : choice));
        const violated = cuts(solution, model);
        if (violated.length === 0) return solution;
        solver.require(violated);
      }
      return null;
    },
  };
}

/** Up to `limit` solutions. */
export function solutionsOf(encode, puzzle, limit = 2) {
  const counter = counterFor(encode, puzzle);
  const solutions = [];
  for (let solution; solutions.length < limit && (solution = counter.next()); counter.exclude(solution)) {
    solutions.push(solution);
  }
  return solutions;
}

/** A solution that disagrees with a partial one, or null if every solution agrees with it. */
export function counterexampleTo(encode, puzzle, partial) {
  const counter = counterFor(encode, puzzle);
  counter.exclude(partial);
  return counter.next();
}
