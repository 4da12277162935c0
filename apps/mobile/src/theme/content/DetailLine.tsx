import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | null | undefined;
  /** For a total. */
  strong?: boolean;
}

/** A label and its value on one line of a card. */
export function DetailLine({ label, value, strong }: Props) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant={strong ? 'strong' : 'body'} colour={strong ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'body'} className="shrink">
        {value || '—'}
      </Text>
    </View>
  );
}
