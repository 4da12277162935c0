import { ApiError } from '@tandem/core/api/errors';
import { type Operator, operatorsApi } from '@tandem/core/api/operators';
import { useApi } from '@/data/queries';

const NONE: Operator[] = [];

export const isAdminOf = ({ role }: Operator) => role === 'admin';

const useOperatorList = () => useApi(operatorsApi.list, {}, { persist: true });

export function useOperatorsQuery() {
  const { data, error, refetch } = useOperatorList();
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
  const { data: list, error, refetch, isFetching } = useOperatorList();
  const data = list?.items.find((operator) => operator.id === id);
  // One that was just created or joined is only in the list that is still on its way.
  const missing = list && !data && !isFetching;
  return { data, error: error ?? (missing ? new ApiError('notFound') : null), refetch };
}

export function useCompanyTools() {
  const operators = useOperators();
  return { roster: operators.length > 0, reservations: operators.some(isAdminOf) };
}
