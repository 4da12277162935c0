import { MAX_FREE_LINES } from '@tandem/core/api/invoices';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { IconButton } from '@/theme/controls/IconButton';
import { BLANK_LINE, type DraftControl } from './draft-values';

export function FreeLines({ control }: { control: DraftControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const field = (index: number, key: keyof typeof BLANK_LINE, label: string) => ({
    control,
    label,
    name: `lines.${index}.${key}` as const,
    accessibilityLabel: `${label}, line ${index + 1}`,
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            {...field(index, 'description', 'Description')}
            placeholder="Photos and video"
          />
          <FieldPair>
            <TextField {...field(index, 'qty', 'Quantity')} kind="decimal" className="flex-[2]" />
            <TextField
              {...field(index, 'unitPrice', 'Price, €')}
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
      ))}
      {fields.length < MAX_FREE_LINES && (
        <Button
          variant="quiet"
          icon={PlusIcon}
          label="Add a line"
          onPress={() => append(BLANK_LINE)}
        />
      )}
    </>
  );
}
