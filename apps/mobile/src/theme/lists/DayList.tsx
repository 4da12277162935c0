import { formatDay } from '@tandem/core/dates';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useToday } from '@/data/clock';
import { List } from './List';
import { SectionLabel } from '../content/SectionLabel';

type Props<Item> = Omit<ComponentProps<typeof List<Item>>, 'keyOf'>;

/** A list in order of date, with a heading over each day's first item. */
export function DayList<Item extends { id: string; date: string }>(props: Props<Item>) {
  const today = useToday();
  return (
    <List
      {...props}
      keyOf={({ id }) => id}
      renderItem={(item, index) => (
        // The key keeps a recycled item from inheriting another's busy button.
        <View key={item.id} className="gap-2.5">
          {props.items[index - 1]?.date !== item.date && (
            <SectionLabel>{formatDay(item.date, today, 'weekday')}</SectionLabel>
          )}
          {props.renderItem(item, index)}
        </View>
      )}
    />
  );
}
