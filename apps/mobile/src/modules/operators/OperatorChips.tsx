import type { Operator } from '@tandem/core/api/operators';
import { useState } from 'react';
import { Chips } from '@/theme/controls/Chips';

/** The operator that a company tool shows: the one chosen, else the one linked, else the first. */
export function useOperatorChoice(operators: Operator[], linkedId: string | undefined) {
  const [chosenId, choose] = useState(linkedId);
  const operator = operators.find(({ id }) => id === chosenId) ?? operators[0];
  // With several, the chips name it.
  const soleName = operators.length === 1 ? operator?.name : undefined;
  return { operators, operator, soleName, choose };
}

export function OperatorChips(choice: ReturnType<typeof useOperatorChoice>) {
  if (choice.operators.length < 2) return null;
  return (
    <Chips
      label="Operator"
      options={choice.operators.map(({ id, name }) => ({ value: id, label: name }))}
      value={choice.operator?.id}
      onChange={choice.choose}
    />
  );
}
