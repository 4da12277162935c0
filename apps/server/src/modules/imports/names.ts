import { randomUUID } from 'node:crypto';
import { ApiError } from '@tandem/core/api/errors';
import { nameKey, remembered } from '@tandem/core/importing';

const NAME_KINDS = ['site', 'wing', 'harness', 'operator'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

interface Named {
  id: string;
  name: string;
  /** Of a site. */
  timezone?: string;
  /** Of an operator that uses the app. */
  isCompany?: boolean;
}

export type NamesByKind = Record<NameKind, Named[]>;

/** More than any pilot has: a column was taken for the wrong thing. */
const MAX_NEW_NAMES = 1000;

/** Finds what a file names among what the pilot has, and notes what must be made. */
export function nameBook(known: NamesByKind) {
  const folded = remembered(nameKey);
  const keyOf = (kind: NameKind, name: string) => `${kind} ${folded(name)}`;
  const byKey = new Map(
    NAME_KINDS.flatMap((kind) =>
      known[kind].map((each) => [keyOf(kind, each.name), each] as const),
    ),
  );
  const created: NamesByKind = { site: [], wing: [], harness: [], operator: [] };
  const find = (kind: NameKind, name: string) => byKey.get(keyOf(kind, name));

  function add(kind: NameKind, name: string, timezone?: string): Named {
    const named = { id: randomUUID(), name, timezone };
    byKey.set(keyOf(kind, name), named);
    if (created[kind].push(named) <= MAX_NEW_NAMES) return named;
    const message = `The ${kind} column has over ${MAX_NEW_NAMES} different names. Give it another title, or another meaning`;
    throw new ApiError('fileUnreadable', { message });
  }

  return {
    created,
    find,
    findOrAdd: (kind: NameKind, name: string, timezone?: string) =>
      find(kind, name) ?? add(kind, name, timezone),
  };
}
