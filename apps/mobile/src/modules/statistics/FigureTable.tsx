import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/theme/content/Text';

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
  const columnOf = (index: number) =>
    clsx(index > 0 && 'text-right', index === 0 || index === wide ? 'flex-[3]' : 'flex-[2]');
  return (
    <View role="table" aria-label={label}>
      <View role="row" className="flex-row gap-2 pb-2">
        {heads.map((head, index) => (
          <Text key={head} role="columnheader" variant="detail" className={columnOf(index)}>
            {head}
          </Text>
        ))}
      </View>
      {lines.map(({ key, cells }) => (
        <View key={key} role="row" accessible className="flex-row gap-2 border-t border-line py-2">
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
