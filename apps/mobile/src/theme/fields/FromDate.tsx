import { isoDate } from '@tandem/core/dates';
import { useState } from 'react';
import { FieldShell } from './FieldShell';
import { MomentInput } from './MomentInput';

/** The first day that a list shows. A date that is still being typed changes nothing. */
export function FromDate({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const [typed, setTyped] = useState<string | null>(null);

  function change(next: string) {
    const complete = isoDate.safeParse(next).success;
    setTyped(complete ? null : next);
    if (complete) onChange(next);
  }

  return (
    <FieldShell label="From">
      <MomentInput mode="date" label="From" value={typed ?? date} onChange={change} />
    </FieldShell>
  );
}
