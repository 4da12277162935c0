import { ApiError } from '@tandem/core/api/errors';
import { type Operator, operatorsApi } from '@tandem/core/api/operators';
import { useApi } from '@/data/queries';

const NONE: Operator[] = [];

export const isAdminOf = ({ role }: Operator) => role === 'admin';

export function useOperatorsQuery() {
  const { data, error, refetch } = useApi(operatorsApi.list, {}, { persist: true });
  return { data: data?.items, error, refetch };
}

/** The operators of which the pilot is a member. */
export function useOperators(): Operator[] {
  return useOperatorsQuery().data ?? NONE;
}

export function useRunsOperator(id: string | undefined): boolean {
  return useOperators().some((operator) => operator.id === id && isAdminOf(operator));
}

export function useOperatorQuery(id: string) {
  const { data: operators, error, refetch } = useOperatorsQuery();
  const data = operators?.find((operator) => operator.id === id);
  return { data, error: error ?? (operators && !data ? new ApiError('notFound') : null), refetch };
}

export function useCompanyTools() {
  const operators = useOperators();
  return { roster: operators.length > 0, reservations: operators.some(isAdminOf) };
}
