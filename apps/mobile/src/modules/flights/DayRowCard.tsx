import { joined } from '@tandem/core/fields';
import {
  clockChangeNote,
  CONDITION_LABELS,
  type DayRow,
  type FollowingField,
  PAYMENT_LABELS,
  SOURCE_LABELS,
} from '@tandem/core/flights';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SiteField } from '@/modules/sites';
import { useLogbook } from '@/modules/sync';
import { Card } from '@/theme/content/Card';
import { optionsOf } from '@/theme/fields/choice';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimeField } from '@/theme/fields/TimeField';
import { IconButton } from '@/theme/controls/IconButton';
import { Notice } from '@/theme/feedback/Notice';
import { Text } from '@/theme/content/Text';
import { GearField } from './GearField';
import { timezoneOfSite } from './timezone';
import type { DayForm } from './use-day-form';
import { gearSummary } from './wording';

interface Props {
  form: DayForm;
  index: number;
  /** Left out for the only row. */
  onRemove?: () => void;
}

const half = 'flex-1';

export function DayRowCard({ form: { control, noteEdit }, index, onRemove }: Props) {
  const { names, sites } = useLogbook();
  const path = `rows.${index}` as const;
  const [date, operatorId, siteId, time, wingId, harnessId, paymentMethod] = useWatch({
    control,
    name: [
      'date',
      'operatorId',
      `${path}.siteId`,
      `${path}.time`,
      `${path}.wingId`,
      `${path}.harnessId`,
      `${path}.paymentMethod`,
    ],
  });
  const errors = useFormState({ control, name: path }).errors.rows?.[index];
  const [open, setOpen] = useState(false);
  if (!open && (errors?.pilotFee ?? errors?.notes)) setOpen(true);

  const title = `Flight ${index + 1}`;
  const clockChange = clockChangeNote({ date, time }, timezoneOfSite(sites, siteId));
  const cell = (name: Exclude<keyof DayRow, 'own'>, label: string) => ({
    control,
    label,
    name: `${path}.${name}` as const,
    accessibilityLabel: `${title}: ${label}`,
  });
  // As in any grid, the first row carries the headings.
  const passenger = (name: 'passengerName' | 'passengerPhone', label: string) => ({
    ...cell(name, label),
    ...(index > 0 && { label: '', placeholder: label }),
  });
  const following = (name: FollowingField, label: string) => ({
    ...cell(name, label),
    onEdit: () => noteEdit(index, name),
  });

  return (
    <Card bare className="gap-2 p-3 pt-1">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 pl-1">
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {joined(names.get(siteId), gearSummary({ wingId, harnessId, paymentMethod }, names))}
          </Text>
        </View>
        {onRemove && (
          <IconButton
            icon={TrashIcon}
            colour="muted"
            label={`Remove flight ${index + 1}`}
            onPress={onRemove}
          />
        )}
        <IconButton
          icon={open ? CaretUpIcon : CaretDownIcon}
          label={`${open ? 'Less' : 'More'} of flight ${index + 1}`}
          onPress={() => setOpen(!open)}
        />
      </View>
      {(index === 0 || open) && <SiteField {...following('siteId', 'Site')} />}
      <FieldPair>
        <TimeField {...following('time', 'Time')} className="flex-[4]" />
        <TextField {...following('durationMin', 'Minutes')} kind="whole" className="flex-[3]" />
        <TextField {...following('price', 'Price, €')} kind="decimal" className="flex-[4]" />
      </FieldPair>
      {clockChange && <Notice tone="warning" message={clockChange} />}
      <FieldPair>
        <TextField {...passenger('passengerName', 'Passenger')} kind="name" className={half} />
        <TextField {...passenger('passengerPhone', 'Phone')} kind="phone" className={half} />
      </FieldPair>
      {operatorId !== '' && (index === 0 || open) && (
        <TextField {...following('pilotFee', 'My fee, €')} kind="decimal" />
      )}
      {open && (
        <>
          <GearField {...following('wingId', 'Wing')} type="wing" />
          <GearField {...following('harnessId', 'Harness')} type="harness" />
          <FieldPair>
            <PickerField
              {...following('paymentMethod', 'Payment')}
              options={optionsOf(PAYMENT_LABELS)}
              className={half}
            />
            <PickerField
              {...following('conditions', 'Conditions')}
              options={optionsOf(CONDITION_LABELS)}
              className={half}
            />
          </FieldPair>
          <PickerField
            {...cell('passengerSource', 'Passenger came from')}
            options={optionsOf(SOURCE_LABELS)}
          />
          <TextField {...cell('notes', 'Notes')} />
        </>
      )}
    </Card>
  );
}
