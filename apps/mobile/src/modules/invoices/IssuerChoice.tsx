import { router } from 'expo-router';
import { isAdminOf, useOperators } from '@/modules/operators';
import { Chips } from '@/theme/Chips';
import type { IssuerId } from './issuer';

/** Lets an admin move between their own invoices and each company's. */
export function IssuerChoice({ issuerId }: { issuerId: IssuerId }) {
  const companies = useOperators().filter(isAdminOf);
  if (companies.length === 0) return null;
  return (
    <Chips
      label="Whose invoices"
      options={[
        { value: '', label: 'Mine' },
        ...companies.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={issuerId ?? ''}
      onChange={(chosen) => router.setParams({ issuerId: chosen })}
    />
  );
}
