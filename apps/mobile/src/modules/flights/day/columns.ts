import { tidyTime } from '@tandem/core/flights';
import type { TextInputProps } from 'react-native';
import { useRoom } from '@/theme/layout/use-room';
import type { RowField } from './use-day-form';

export interface GridColumn {
  name: RowField;
  label: string;
  heading: string;
  /** In points, at the usual size of text. */
  width: number;
  input: TextInputProps;
  tidy?: (typed: string) => string;
  tandemOnly?: boolean;
}

const decimal = { inputMode: 'decimal' } as const;

const COLUMNS: GridColumn[] = [
  { name: 'time', label: 'Time', heading: 'Time', width: 58, input: decimal, tidy: tidyTime },
  {
    name: 'durationMin',
    label: 'Minutes',
    heading: 'Min',
    width: 44,
    input: { inputMode: 'numeric' },
  },
  {
    name: 'price',
    label: 'Price, €',
    heading: 'Price',
    width: 66,
    input: decimal,
    tandemOnly: true,
  },
  {
    name: 'pilotFee',
    label: 'My fee, €',
    heading: 'Fee',
    width: 62,
    input: decimal,
    tandemOnly: true,
  },
  {
    name: 'passengerName',
    label: 'Passenger',
    heading: 'Name',
    width: 52,
    input: { autoCapitalize: 'words' },
    tandemOnly: true,
  },
];

/** With large text the cells keep their room, and wrap onto a second line, where an empty one names itself. */
export function useColumns(withFee: boolean) {
  const { textScale } = useRoom();
  return COLUMNS.filter(({ name }) => withFee || name !== 'pilotFee').map((column) => ({
    column:
      textScale > 1
        ? { ...column, input: { ...column.input, placeholder: column.heading } }
        : column,
    style: { width: column.width * textScale, flexGrow: column.name === 'passengerName' ? 1 : 0 },
  }));
}

export type Columns = ReturnType<typeof useColumns>;
