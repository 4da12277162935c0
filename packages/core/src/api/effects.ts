import type { Endpoint } from './endpoint';

const COMPANY = ['operators', 'shifts', 'reservations'];
const SUMS_OF_FLIGHTS = ['invoices', 'statistics', 'equipment'];
const OPENED_BY_MEMBERSHIP = [
  ...COMPANY,
  ...SUMS_OF_FLIGHTS,
  'invitations',
  'flights',
  'contacts',
  'sites',
];

/** What a write to a resource can change besides that resource. A resource is a path's first part. */
const ALSO_CHANGES: Partial<Record<string, string[]>> = {
  account: ['profile'],
  contacts: ['invoices'],
  // An import brings its own sites, operators and wings.
  flights: [...SUMS_OF_FLIGHTS, 'sites', 'contacts'],
  invoices: ['flights', 'statistics'],
  operators: OPENED_BY_MEMBERSHIP,
  plan: ['profile', 'operators'],
  profile: [...COMPANY, 'invoices', 'statistics'],
  reservations: COMPANY,
  shifts: COMPANY,
  sites: [...COMPANY, 'invoices'],
};

export const resourceOf = (path: string) => path.split('/')[1] ?? '';

/** Whether what was read from `path` may be out of date after this write. */
export function isChangedBy(write: Endpoint, path: string): boolean {
  const written = resourceOf(write.path);
  return [written, ...(ALSO_CHANGES[written] ?? [])].includes(resourceOf(path));
}
