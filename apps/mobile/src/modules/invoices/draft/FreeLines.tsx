import { MAX_FREE_LINES, type UsualLine } from '@tandem/core/api/invoices';
import { isSameExtra } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/theme/content/Card';
import { Button } from '@/theme/controls/Button';
import { IconButton } from '@/theme/controls/IconButton';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { BLANK_LINE, type DraftControl } from './draft-values';

const WORDS = {
  charge: { description: 'Description', example: 'Photos and video', price: 'Price, €' },
  discount: { description: 'Discount for', example: 'Regular customer', price: 'Taken off, €' },
};

/** `usual` are the extras that this recipient was billed before. */
export function FreeLines({ control, usual }: { control: DraftControl; usual: UsualLine[] }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const field = (index: number, key: keyof typeof BLANK_LINE, label: string) => ({
    control,
    label,
    name: `lines.${index}.${key}` as const,
    accessibilityLabel: `${label}, line ${index + 1}`,
  });

  return (
    <>
      {fields.map(({ id, discount, qty }, index) => {
        const words = WORDS[discount ? 'discount' : 'charge'];
        return (
          <Card key={id}>
            <TextField
              {...field(index, 'description', words.description)}
              placeholder={words.example}
            />
            <FieldPair>
              <TextField
                {...field(index, 'qty', 'Quantity')}
                autoFocus={qty === ''}
                kind="decimal"
                className="flex-[2]"
              />
              <TextField
                {...field(index, 'unitPrice', words.price)}
                kind="decimal"
                className="flex-[3]"
              />
              <IconButton
                icon={TrashIcon}
                label={`Remove line ${index + 1}`}
                className="mt-6"
                onPress={() => remove(index)}
              />
            </FieldPair>
          </Card>
        );
      })}
      {fields.length < MAX_FREE_LINES && (
        <>
          {usual
            .filter((line) => !fields.some((added) => isSameExtra(added, line)))
            .map((line) => (
              <Button
                key={line.description}
                compact
                variant="secondary"
                icon={PlusIcon}
                label={`${line.description}, ${formatEuros(line.unitPrice)}`}
                onPress={() => append({ ...BLANK_LINE, ...line, qty: '' })}
              />
            ))}
          <View className="flex-row flex-wrap justify-center">
            <Button
              variant="quiet"
              icon={PlusIcon}
              label="Add a line"
              onPress={() => append(BLANK_LINE)}
            />
            <Button
              variant="quiet"
              icon={MinusIcon}
              label="Add a discount"
              onPress={() => append({ ...BLANK_LINE, discount: true })}
            />
          </View>
        </>
      )}
    </>
  );
}
