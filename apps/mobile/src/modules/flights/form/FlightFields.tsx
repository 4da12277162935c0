import {
  clockChangeNote,
  CONDITION_LABELS,
  KIND_LABELS,
  type LockedField,
  PAYMENT_LABELS,
  SOURCE_LABELS,
} from '@tandem/core/flights';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { OperatorField } from '@/modules/contacts';
import { SiteField } from '@/modules/sites';
import { useLogbook } from '@/modules/sync';
import { Disclosure } from '@/theme/controls/Disclosure';
import { Notice } from '@/theme/feedback/Notice';
import { ChipsField } from '@/theme/fields/ChipsField';
import { optionsOf } from '@/theme/fields/choice';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';
import { TimeField } from '@/theme/fields/TimeField';
import { gearSummary } from '../wording';
import type { FlightForm, FlightValues } from './flight-form';
import { GearField } from './GearField';
import { useFeeOfOperator } from './use-fee-of-operator';
import { WeatherFields } from './WeatherFields';

interface Props extends FlightForm {
  /** Of the clocks that the date and time are read on. */
  timezone: string;
  /** What an issued invoice depends on. */
  locked?: readonly LockedField[];
  /** An empty field of an imported flight is unknown, and may stay so. */
  imported?: boolean;
  onKindEdit?: (kind: string) => void;
}

/** Every field of a flight. Memoised, so that saving does not draw them all again on its way out. */
export const FlightFields = memo(function FlightFields(props: Props) {
  const { timezone, locked = [], imported, onKindEdit, ...form } = props;
  const { control, setValue } = form;
  const [kind, operatorId, pilotFee, date, time] = useWatch({
    control,
    name: ['kind', 'operatorId', 'pilotFee', 'date', 'time'],
  });
  const feeOf = useFeeOfOperator({ operatorId, pilotFee });
  const clockChange = clockChangeNote({ date, time }, timezone);
  const isTandem = kind !== 'solo';

  const field = (name: keyof FlightValues, label: string) => ({
    control,
    name,
    label,
    disabled: locked.some((each) => each === (name === 'date' ? 'localDate' : name)),
  });
  const half = (name: keyof FlightValues, label: string) => ({
    ...field(name, label),
    className: 'flex-1',
  });
  const unknown = imported ? { placeholder: 'Unknown' } : {};
  return (
    <>
      {!locked.includes('kind') && (
        <ChipsField
          {...field('kind', '')}
          accessibilityLabel="Kind of flight"
          options={optionsOf(KIND_LABELS)}
          onEdit={onKindEdit}
        />
      )}
      <SiteField {...field('siteId', 'Site')} />
      {isTandem && (
        <OperatorField
          {...field('operatorId', 'Operator')}
          onEdit={(id) => setValue('pilotFee', feeOf(id))}
        />
      )}
      <FieldPair>
        {isTandem && <TextField {...half('price', 'Price, €')} {...unknown} kind="decimal" />}
        {isTandem && (operatorId !== '' || pilotFee !== '' || imported) && (
          <TextField {...half('pilotFee', 'My fee, €')} kind="decimal" />
        )}
        <TextField {...half('durationMin', 'Minutes')} {...unknown} kind="whole" />
      </FieldPair>
      {isTandem && (
        <FieldPair>
          <TextField {...half('passengerName', 'Passenger')} kind="name" placeholder="Name" />
          <TextField {...half('passengerPhone', 'Phone')} kind="phone" placeholder="+386 …" />
        </FieldPair>
      )}
      <ChipsField {...field('conditions', 'Conditions')} options={optionsOf(CONDITION_LABELS)} />
      <WeatherFields form={form} timezone={timezone} />
      <GearAndPayment control={control} isTandem={isTandem} {...unknown} />
      <FieldPair>
        <DateField {...field('date', 'Date')} className="flex-[3]" />
        <TimeField {...field('time', 'Time')} {...unknown} className="flex-[2]" />
      </FieldPair>
      {clockChange && <Notice tone="warning" message={clockChange} />}
      {isTandem && (
        <PickerField
          {...field('passengerSource', 'Passenger came from')}
          {...unknown}
          options={optionsOf(SOURCE_LABELS)}
        />
      )}
      <TextField {...field('notes', 'Notes')} kind="notes" hint="Only you see these." />
    </>
  );
});

type GearProps = Pick<FlightForm, 'control'> & { isTandem: boolean; placeholder?: string };

function GearAndPayment({ control, isTandem, placeholder }: GearProps) {
  const { names } = useLogbook();
  const { errors } = useFormState({ control });
  const [wingId, harnessId, paid] = useWatch({
    control,
    name: ['wingId', 'harnessId', 'paymentMethod'],
  });
  return (
    <Disclosure
      icon={BackpackIcon}
      title={isTandem ? 'Wing, harness, payment' : 'Wing, harness'}
      detail={
        gearSummary({ wingId, harnessId, paymentMethod: isTandem ? paid : '' }, names) ||
        'Not recorded'
      }
      hasError={Boolean(errors.wingId ?? errors.harnessId ?? errors.paymentMethod)}
    >
      <GearField control={control} name="wingId" type="wing" label="Wing" />
      <GearField control={control} name="harnessId" type="harness" label="Harness" />
      {isTandem && (
        <>
          <PickerField
            control={control}
            name="paymentMethod"
            label="Payment"
            placeholder={placeholder}
            options={optionsOf(PAYMENT_LABELS)}
          />
          <SwitchField
            control={control}
            name="billedElsewhere"
            label="Billed elsewhere"
            hint="Keeps it out of what is ready to bill."
          />
        </>
      )}
    </Disclosure>
  );
}
