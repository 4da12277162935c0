import { dequal } from 'dequal/lite';
import type { z } from 'zod';

type Fields = Record<string, unknown>;

/** What a form's schema reads from `typed` and would not have read from `saved`. */
export function changesBetween<Schema extends z.ZodType<object>>(
  schema: Schema,
  saved: Fields,
  typed: Fields,
): Partial<z.output<Schema>> {
  const before = schema.safeParse(saved).data as Fields | undefined;
  // What was stored may break today's rules. Then only the typing can be compared.
  const isUnchanged = (name: string, value: unknown) =>
    before ? dequal(before[name], value) : name in saved && dequal(saved[name], typed[name]);
  const changes = Object.entries(schema.parse(typed)).filter((field) => !isUnchanged(...field));
  return Object.fromEntries(changes) as Partial<z.output<Schema>>;
}

const isGroup = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The newer values, by path, of the fields that still hold what was first shown. */
export function untouchedUpdates(
  shown: Fields,
  latest: Fields,
  typed: Fields,
): [string, unknown][] {
  return Object.entries(latest).flatMap(([name, value]): [string, unknown][] => {
    const [before, now] = [shown[name], typed[name]];
    if (dequal(before, value)) return [];
    if (dequal(before, now)) return [[name, value]];
    if (!isGroup(before) || !isGroup(value) || !isGroup(now)) return [];
    return untouchedUpdates(before, value, now).map(([path, part]) => [`${name}.${path}`, part]);
  });
}
