import { operatorsApi } from '@tandem/core/api/operators';
import { router } from 'expo-router';
import { useApi } from '@/data/queries';
import { Chips } from '@/theme/Chips';
import type { IssuerId } from './issuer';

/** Lets an admin move between their own invoices and each company's. */
export function IssuerChoice({ issuerId }: { issuerId: IssuerId }) {
  const operators = useApi(operatorsApi.list, {}, { persist: true }).data?.items ?? [];
  const companies = operators.filter(({ role, status }) => role === 'admin' && status === 'active');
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
