import { prefilledFee } from '@tandem/core/flights';
import { useRef } from 'react';
import { currentLogbook } from '@/modules/sync';

/** Gives the fee for a newly chosen operator: the one that it had in this form, else its usual one. */
export function useFeeOfOperator(shown: { operatorId: string; pilotFee: string }) {
  const feesSoFar = useRef(new Map<string, string>());
  return (operatorId: string) => {
    feesSoFar.current.set(shown.operatorId, shown.pilotFee);
    return feesSoFar.current.get(operatorId) ?? prefilledFee(currentLogbook(), operatorId);
  };
}
