import type { PeriodLength } from '@tandem/core/statistics';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { View } from 'react-native';
import { Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { IconButton } from '@/theme/controls/IconButton';
import { Text } from '@/theme/content/Text';

const LABELS: Record<PeriodLength, string> = {
  twelveMonths: '12 months',
  year: 'Year',
  month: 'Month',
};
const LENGTHS = optionsOf(LABELS);

export interface PeriodChoice {
  length: PeriodLength;
  /** Zero for the current one, and negative for earlier ones. */
  offset: number;
}

interface Props {
  name: string;
  choice: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodSelector({ name, choice: { length, offset }, onChange }: Props) {
  return (
    <View className="gap-1">
      <Chips
        label="Period"
        options={LENGTHS}
        value={length}
        onChange={(next) => onChange({ length: next, offset: 0 })}
      />
      <View className="-mx-2 flex-row items-center">
        <IconButton
          repeatable
          icon={CaretLeftIcon}
          label={`Previous ${LABELS[length].toLowerCase()}`}
          onPress={() => onChange({ length, offset: offset - 1 })}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {name}
        </Text>
        <IconButton
          repeatable
          icon={CaretRightIcon}
          label={`Next ${LABELS[length].toLowerCase()}`}
          disabled={offset === 0}
          onPress={() => onChange({ length, offset: offset + 1 })}
        />
      </View>
    </View>
  );
}
