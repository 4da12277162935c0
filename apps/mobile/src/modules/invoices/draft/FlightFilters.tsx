import type { UnbilledQuery } from '@tandem/core/api/invoices';
import { operatorsApi } from '@tandem/core/api/operators';
import { SOURCE_LABELS } from '@tandem/core/flights';
import { useApi } from '@/data/queries';
import type { Option } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { FieldPair, FieldShell } from '@/theme/fields/FieldShell';
import { Input } from '@/theme/fields/Input';
import { Select } from '@/theme/fields/Select';

export type FlightFilter = Pick<UnbilledQuery, 'pilotId' | 'passengerSource' | 'passenger'>;

interface Props {
  operatorId: string;
  filter: FlightFilter;
  onChange: (filter: FlightFilter) => void;
}

/** Finds one customer's flights among those of all an operator's pilots. */
export function FlightFilters({ operatorId, filter, onChange }: Props) {
  const members = useApi(operatorsApi.members, { params: { id: operatorId } }).data?.items ?? [];
  const pilots = members.flatMap(({ pilotId, name }) =>
    pilotId ? { value: pilotId, label: name ?? '' } : [],
  );
  const select = (name: keyof FlightFilter, label: string, options: Option[]) => (
    <FieldShell label={label} className="flex-1">
      <Select
        label={label}
        options={[{ value: '', label: 'All' }, ...options]}
        value={filter[name] ?? ''}
        onChange={(value) => onChange({ ...filter, [name]: value || undefined })}
      />
    </FieldShell>
  );
  return (
    <>
      <FieldPair>
        {select('pilotId', 'Pilot', pilots)}
        {select('passengerSource', 'Origin', optionsOf(SOURCE_LABELS))}
      </FieldPair>
      <Input
        label="Find a passenger"
        placeholder="Find a passenger"
        autoCorrect={false}
        value={filter.passenger ?? ''}
        onChangeText={(passenger) => onChange({ ...filter, passenger: passenger || undefined })}
      />
    </>
  );
}
