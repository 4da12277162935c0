import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { withPlan } from '@/data/plan';
import type { Option } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { FieldShell } from './FieldShell';
import { Select } from './Select';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

export interface AddingProps {
  onClose: () => void;
  onSaved?: (id: string) => void;
}

interface Props<Values extends FieldValues, Parsed> extends ChoiceFieldProps<Values, Parsed> {
  options: readonly Option[];
  addLabel: string;
  /** The sheet that adds an option, which is then chosen. */
  renderSheet: (props: AddingProps) => ReactNode;
}

/** A picker whose list can be added to without leaving the form. */
export function AddablePickerField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
) {
  const { shell, choice } = useChoiceField(props);
  const [adding, setAdding] = useState(false);
  return (
    <FieldShell {...shell}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Select {...choice} options={props.options} />
        </View>
        <IconButton
          icon={PlusIcon}
          label={props.addLabel}
          colour="accent-text"
          className="bg-accent-wash"
          disabled={props.disabled}
          onPress={withPlan(() => setAdding(true))}
        />
      </View>
      {adding && props.renderSheet({ onClose: () => setAdding(false), onSaved: choice.onChange })}
    </FieldShell>
  );
}
