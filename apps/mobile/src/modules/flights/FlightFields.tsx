import {
  clockChangeNote,
  CONDITION_LABELS,
  PAYMENT_LABELS,
  prefilledFee,
  SOURCE_LABELS,
} from '@tandem/core/flights';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { OperatorField } from '@/modules/contacts';
import { SiteField } from '@/modules/sites';
import { currentLogbook, useLogbook } from '@/modules/sync';
import { Disclosure } from '@/theme/controls/Disclosure';
import { ChipsField } from '@/theme/fields/ChipsField';
import { optionsOf } from '@/theme/fields/choice';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimeField } from '@/theme/fields/TimeField';
import { Notice } from '@/theme/feedback/Notice';
import { GearField } from './GearField';
import type { FlightForm } from './use-flight-form';
import { WeatherFields } from './WeatherFields';
import { gearSummary } from './wording';

interface Props extends FlightForm {
  /** Of the clocks that the date and time are read on. */
  timezone: string;
  /** Locks what an issued invoice depends on. */
  billed?: boolean;
}

const half = 'flex-1';

/** Every field of a flight. Memoised, so that saving does not draw them all again on its way out. */
export const FlightFields = memo(function FlightFields({ timezone, billed, ...form }: Props) {
  const { control, setValue } = form;
  const [operatorId, pilotFee, date, time] = useWatch({
    control,
    name: ['operatorId', 'pilotFee', 'date', 'time'],
  });
  const clockChange = clockChangeNote({ date, time }, timezone);
  const lockable = { control, disabled: billed };
  return (
    <>
      <SiteField control={control} name="siteId" label="Site" />
      <OperatorField
        {...lockable}
        name="operatorId"
        label="Operator"
        onEdit={(id) => setValue('pilotFee', prefilledFee(currentLogbook(), id))}
      />
      <FieldPair>
        <TextField {...lockable} name="price" kind="decimal" label="Price, €" className={half} />
        {(operatorId !== '' || pilotFee !== '') && (
          <TextField
            {...lockable}
            name="pilotFee"
            kind="decimal"
            label="My fee, €"
            className={half}
          />
        )}
        <TextField
          control={control}
          name="durationMin"
          kind="whole"
          label="Minutes"
          className={half}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          control={control}
          name="passengerName"
          kind="name"
          label="Passenger"
          placeholder="Name"
          className={half}
        />
        <TextField
          control={control}
          name="passengerPhone"
          kind="phone"
          label="Phone"
          placeholder="+386 …"
          className={half}
        />
      </FieldPair>
      <ChipsField
        control={control}
        name="conditions"
        label="Conditions"
        options={optionsOf(CONDITION_LABELS)}
      />
      <WeatherFields form={form} timezone={timezone} />
      <GearAndPayment form={form} />
      <FieldPair>
        <DateField {...lockable} name="date" label="Date" className="flex-[3]" />
        <TimeField control={control} name="time" label="Time" className="flex-[2]" />
      </FieldPair>
      {clockChange && <Notice tone="warning" message={clockChange} />}
      <PickerField
        control={control}
        name="passengerSource"
        label="Passenger came from"
        options={optionsOf(SOURCE_LABELS)}
      />
      <TextField
        control={control}
        name="notes"
        kind="notes"
        label="Notes"
        hint="Only you see these."
      />
    </>
  );
});

function GearAndPayment({ form: { control } }: { form: FlightForm }) {
  const { names } = useLogbook();
  const { errors } = useFormState({ control });
  const [wingId, harnessId, paymentMethod] = useWatch({
    control,
    name: ['wingId', 'harnessId', 'paymentMethod'],
  });
  return (
    <Disclosure
      icon={BackpackIcon}
      title="Wing, harness, payment"
      detail={gearSummary({ wingId, harnessId, paymentMethod }, names)}
      hasError={Boolean(errors.wingId ?? errors.harnessId ?? errors.paymentMethod)}
    >
      <GearField control={control} name="wingId" type="wing" label="Wing" />
      <GearField control={control} name="harnessId" type="harness" label="Harness" />
      <PickerField
        control={control}
        name="paymentMethod"
        label="Payment"
        options={optionsOf(PAYMENT_LABELS)}
      />
    </Disclosure>
  );
}
