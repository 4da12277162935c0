import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/theme/content/Text';
import { useRoom } from '@/theme/layout/use-room';

type Cells = readonly [name: string, middle: string, last: string];

interface Props {
  /** Its name for screen readers. */
  label: string;
  heads: Cells;
  lines: readonly { key: string | number; cells: Cells }[];
  /** The column that holds money, and so needs the room. */
  wide?: 1 | 2;
}

export function FigureTable({ label, heads, lines, wide = 2 }: Props) {
  const { cramped } = useRoom();
  // With large text three columns would break words, so the name takes a line of its own.
  const [row, name] = cramped
    ? ['flex-row flex-wrap gap-x-2', 'w-full']
    : ['flex-row gap-x-2', 'flex-[3]'];
  const columnOf = (index: number) =>
    index === 0 ? name : clsx('text-right', index === wide ? 'flex-[3]' : 'flex-[2]');
  return (
    <View role="table" aria-label={label}>
      <View role="row" className={clsx(row, 'pb-2')}>
        {heads.map((head, index) => (
          <Text key={head} role="columnheader" variant="detail" className={columnOf(index)}>
            {head}
          </Text>
        ))}
      </View>
      {lines.map(({ key, cells }) => (
        <View key={key} role="row" accessible className={clsx(row, 'border-t border-line py-2')}>
          {cells.map((cell, index) => (
            <Text
              key={heads[index]}
              role="cell"
              variant={index === wide ? 'strong' : 'body'}
              className={columnOf(index)}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
