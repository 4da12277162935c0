import { reservationFields } from '@tandem/core/api/reservations';
import { SOURCE_LABELS } from '@tandem/core/flights';
import type { z } from 'zod';
import { Button } from '@/theme/controls/Button';
import { optionsOf } from '@/theme/fields/choice';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimeField } from '@/theme/fields/TimeField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';

type Fields = z.output<typeof reservationFields>;

interface Props {
  title: string;
  aside?: string;
  values: Record<keyof Fields, string>;
  dateHint?: string;
  save: (changes: Partial<Fields>, all: Fields) => Promise<unknown>;
}

export function ReservationForm({ title, aside, values, dateHint, save }: Props) {
  const form = useEditForm({
    schema: reservationFields,
    saved: values,
    onSubmit: async (changes, all) => {
      await save(changes, all);
      showToast('Reservation saved');
      goBack('/reservations');
    },
  });
  const { control } = form;
  useLeaveGuard(form);

  return (
    <Screen
      title={title}
      aside={aside}
      back="/reservations"
      problem={form.problem}
      actions={<Button label="Save reservation" onPress={form.submit} />}
    >
      <TextField control={control} name="name" kind="name" label="Name" />
      <TextField control={control} name="phone" kind="phone" label="Phone" placeholder="+386 …" />
      <DateField control={control} name="date" label="Date" hint={dateHint} />
      <FieldPair>
        <TimeField control={control} name="slot" label="Slot" className="flex-1" />
        <TextField
          control={control}
          name="groupSize"
          kind="whole"
          label="Group size"
          className="flex-1"
        />
      </FieldPair>
      <PickerField
        control={control}
        name="source"
        label="Source"
        options={optionsOf(SOURCE_LABELS)}
      />
      <TextField
        control={control}
        name="note"
        kind="notes"
        label="Note"
        placeholder="Optional"
        hint="Only admins see it."
      />
    </Screen>
  );
}
