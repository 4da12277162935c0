/** The fields of `after` that differ from `before`, so that edits from two phones both survive. */
export function changedFields<Fields extends object>(
  before: object,
  after: Fields,
): Partial<Fields> {
  const old = new Map<string, unknown>(Object.entries(before));
  const changed = Object.entries(after).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(old.get(name)),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
