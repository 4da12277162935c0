import { formatDate, monthRange } from '@tandem/core/dates';
import { KIND_LABELS } from '@tandem/core/flights';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/data/clock';
import { useLogbook } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Chip, Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Input } from '@/theme/fields/Input';
import { MomentInput } from '@/theme/fields/MomentInput';
import { Select } from '@/theme/fields/Select';
import { Sheet } from '@/theme/layout/Sheet';
import { useLastTwelveMonths } from './LogbookTotals';
import { type Choices, NO_CHOICES } from './use-filter';

const KINDS = optionsOf(KIND_LABELS);

interface Props {
  choices: Choices;
  onChange: (changes: Partial<Choices>) => void;
}

export function LogbookFilters({ choices, onChange }: Props) {
  const { names } = useLogbook();
  const [open, setOpen] = useState(false);
  const { from, to, siteId, operatorId, kind } = choices;
  const active = Object.entries({
    from: from && `From ${formatDate(from, 'short')}`,
    to: to && `To ${formatDate(to, 'short')}`,
    siteId: names.get(siteId),
    operatorId: names.get(operatorId),
    kind: KINDS.find(({ value }) => value === kind)?.label,
  }).flatMap(([name, label]) => (label ? [{ name, label }] : []));

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Input
            label="Search by passenger"
            placeholder="Search by passenger"
            autoCorrect={false}
            maxLength={200}
            value={choices.passenger}
            onChangeText={(passenger) => onChange({ passenger })}
          />
        </View>
        <Button
          compact
          variant="secondary"
          icon={FunnelIcon}
          label="Filter"
          onPress={() => setOpen(true)}
        />
      </View>
      {active.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {active.map(({ name, label }) => (
            <Chip key={name} chosen label={label} onPress={() => onChange({ [name]: '' })} />
          ))}
        </View>
      )}
      {open && <FilterSheet choices={choices} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

const optionsWithAny = (any: string, items: { id: string; name: string }[]) => [
  { value: '', label: any },
  ...items.map(({ id, name }) => ({ value: id, label: name })),
];

function FilterSheet({ choices, onChange, onClose }: Props & { onClose: () => void }) {
  const { sites, contacts } = useLogbook();
  const today = useToday();
  const year = today.slice(0, 4);
  const periods = {
    'This month': monthRange(today),
    'This year': { from: `${year}-01-01`, to: `${year}-12-31` },
    '12 months': useLastTwelveMonths(),
  };
  const backwards = choices.to !== '' && choices.from > choices.to;
  const choice = (name: keyof Choices, label: string) => ({
    label,
    value: choices[name],
    onChange: (value: string) => onChange({ [name]: value }),
  });

  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label="Clear" onPress={() => onChange(NO_CHOICES)} />
          <Button label="Show flights" onPress={onClose} />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(periods).map(([label, period]) => {
          const chosen = period.from === choices.from && period.to === choices.to;
          const press = () => onChange(chosen ? { from: '', to: '' } : period);
          return <Chip key={label} label={label} chosen={chosen} onPress={press} />;
        })}
      </View>
      <FieldShell label="From">
        <MomentInput {...choice('from', 'From')} mode="date" placeholder="The start" clearable />
      </FieldShell>
      <FieldShell label="To" error={backwards ? 'This is before the first day' : undefined}>
        <MomentInput {...choice('to', 'To')} mode="date" placeholder="The end" clearable />
      </FieldShell>
      <FieldShell label="Site">
        <Select {...choice('siteId', 'Site')} options={optionsWithAny('Any site', sites)} />
      </FieldShell>
      <FieldShell label="Operator">
        <Select
          {...choice('operatorId', 'Operator')}
          options={optionsWithAny('Any operator', contacts)}
        />
      </FieldShell>
      <Chips {...choice('kind', 'Kind')} options={[{ value: '', label: 'All' }, ...KINDS]} />
    </Sheet>
  );
}
