import type { EquipmentItem } from '@tandem/core/api/equipment';
import { isInCareOf } from '@tandem/core/equipment';
import { useCallback, useMemo } from 'react';
import { useProfile } from '@/data/account';
import { isAdminOf, useOperators, useOperatorsQuery } from '@/modules/operators';
import { useLogbookQuery } from '@/modules/sync';

/** From the phone's copy of the log, so that it shows with no signal. */
export function useEquipment() {
  const query = useLogbookQuery('equipment');
  return { ...query, data: query.data?.equipment };
}

export function useIsInCare() {
  const { id } = useProfile();
  const operators = useOperators();
  return useCallback(
    (item: EquipmentItem) => {
      const adminOf = operators.filter(isAdminOf).map((each) => each.id);
      return isInCareOf(item, { id, adminOf });
    },
    [id, operators],
  );
}

/** What the pilot gets alerts for. Undefined while it is not known. */
export function useInspectedEquipment() {
  const { data } = useEquipment();
  const isInCare = useIsInCare();
  const operators = useOperatorsQuery();
  const awaitsRoles = !operators.data && !operators.error;
  return useMemo(
    () => (awaitsRoles ? undefined : data?.filter(isInCare)),
    [awaitsRoles, data, isInCare],
  );
}
