import { CONDITION_LABELS, KIND_LABELS, PAYMENT_LABELS, SOURCE_LABELS } from '@tandem/core/flights';
import { View } from 'react-native';
import { SiteField } from '@/modules/sites';
import { Button } from '@/theme/controls/Button';
import { ChipsField } from '@/theme/fields/ChipsField';
import { optionsOf } from '@/theme/fields/choice';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import { GearField } from '../form/GearField';
import { cellOf, type DayForm, type RowField } from './use-day-form';

interface Props {
  form: DayForm;
  index: number;
}

/** What the rows under this one take from it. The first row's is the day's. */
export function FollowedFields({ form, index }: Props) {
  const cell = (name: RowField, label: string) => cellOf(form, index, name, label);
  return (
    <>
      <GearField {...cell('wingId', 'Wing')} type="wing" />
      <GearField {...cell('harnessId', 'Harness')} type="harness" />
      <FieldPair>
        <PickerField
          {...cell('paymentMethod', 'Payment')}
          options={optionsOf(PAYMENT_LABELS)}
          className="flex-1"
        />
        <PickerField
          {...cell('conditions', 'Conditions')}
          options={optionsOf(CONDITION_LABELS)}
          className="flex-1"
        />
      </FieldPair>
    </>
  );
}

/** The fields of a flight that the grid has no room for. */
export function RowDetails({ form, index, isTandem }: Props & { isTandem: boolean }) {
  const cell = (name: RowField, label: string) => cellOf(form, index, name, label);
  return (
    <View className="gap-3 border-t border-line p-3">
      <ChipsField {...cell('kind', 'Kind')} label="" options={optionsOf(KIND_LABELS)} />
      {isTandem && (
        <FieldPair>
          <TextField {...cell('passengerPhone', 'Phone')} kind="phone" className="flex-1" />
          <PickerField
            {...cell('passengerSource', 'Came from')}
            options={optionsOf(SOURCE_LABELS)}
            className="flex-1"
          />
        </FieldPair>
      )}
      {index > 0 && (
        <>
          <SiteField {...cell('siteId', 'Site')} />
          <FollowedFields form={form} index={index} />
        </>
      )}
      <TextField {...cell('notes', 'Notes')} />
      {form.rows.length > 1 && (
        <Button
          compact
          variant="secondary"
          label={`Remove flight ${index + 1}`}
          onPress={() => form.removeRow(index)}
        />
      )}
    </View>
  );
}
