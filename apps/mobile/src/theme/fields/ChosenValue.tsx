import { View } from 'react-native';
import { type Glyph, Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { ChoiceProps } from './choice';
import { FieldPill } from './FieldShell';

interface Props extends Pick<ChoiceProps, 'placeholder' | 'pill'> {
  words: string | undefined;
  icon: Glyph;
}

/** What a picker shows while it is closed. The control over or around it speaks for it. */
export function ChosenValue({ words, placeholder = 'Choose', pill, icon }: Props) {
  return (
    <View aria-hidden className="min-h-[50px] flex-1 flex-row items-center pl-4 pr-3">
      <Text variant="control" colour={words ? 'ink' : 'muted'} className="flex-1 py-1 pr-1">
        {words || placeholder}
      </Text>
      <FieldPill pill={pill} />
      <Icon icon={icon} size={18} />
    </View>
  );
}
