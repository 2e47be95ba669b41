/** Why some text is no puzzle. Its sentence is `import:<key>`, and `at` says where in the JSON, if that is known. */
export class Refusal extends Error {
  constructor(key, values = {}, at = null) {
    super(key);
    Object.assign(this, { key, values, at });
  }
}

function placeText(t, { field, indexes: [first, second] }) {
  const values = { field, first: first + 1, second: second + 1 };
  if (first === undefined) return field;
  if (['rows', 'left', 'right'].includes(field.split('.')[1])) return t('import:at.row', values);
  if (['cols', 'top', 'bottom'].includes(field.split('.')[1])) return t('import:at.column', values);
  return t(second === undefined ? 'import:at.row' : 'import:at.cell', values);
}

export function refusalSentence(t, { key, values, at }) {
  const cause = t(`import:${key}`, values);
  return at ? t('import:at.cause', { place: placeText(t, at), cause }) : cause;
}
