import type { NewShift } from '@tandem/core/api/shifts';
import type { Control } from 'react-hook-form';
import { SiteField } from '@/modules/sites';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { TimeField } from '@/theme/fields/TimeField';

type ShiftValues = Record<keyof NewShift, string>;

export function ShiftFields({ control }: { control: Control<ShiftValues, unknown, NewShift> }) {
  return (
    <>
      <SiteField
        control={control}
        name="siteId"
        label="Site"
        hint="Members will see this site, and can log flights there."
      />
      <DateField control={control} name="date" label="Date" />
      <FieldPair>
        <TimeField control={control} name="startTime" label="Start" className="flex-1" />
        <TimeField control={control} name="endTime" label="End" className="flex-1" />
      </FieldPair>
      <TextField
        control={control}
        name="places"
        kind="whole"
        label="Places"
        hint="One per pilot."
      />
      <TextField control={control} name="note" kind="notes" label="Note" placeholder="Optional" />
    </>
  );
}
