const pathsOf = ({ code, path, keys }) => (code === 'unrecognized_keys' ? keys.map((key) => [...path, key]) : [path]);

const valueAt = (data, path) => path.reduce((part, key) => part?.[key], data);

const withoutHoles = (data) =>
  JSON.parse(JSON.stringify(data), (_, part) => (Array.isArray(part) ? part.filter((item) => item !== null) : part));

/** What is left of parsed JSON without the parts that `schema` refuses. Undefined if nothing is. */
export function salvage(data, schema) {
  const { data: sound, error } = schema.safeParse(data);
  if (!error) return sound;
  // A part that lacks something it needs goes as a whole.
  const faults = error.issues
    .flatMap(pathsOf)
    .map((path) => (valueAt(data, path) === undefined ? path.slice(0, -1) : path));
  if (faults.some((path) => path.length === 0)) return undefined;
  for (const path of faults) delete valueAt(data, path.slice(0, -1))?.[path[path.length - 1]];
  return salvage(withoutHoles(data), schema);
}
