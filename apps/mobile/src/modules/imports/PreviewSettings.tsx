import {
  type ColumnMeaning,
  type ImportChoices,
  type ImportPreview,
  SHAREABLE_MEANINGS,
} from '@tandem/core/api/imports';
import { View } from 'react-native';
import { Card } from '@/theme/content/Card';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { FieldPair, FieldShell } from '@/theme/fields/FieldShell';
import { Select } from '@/theme/fields/Select';
import type { Settings } from './use-import';
import { CHOICES, MEANING_LABELS } from './wording';

interface Props {
  preview: ImportPreview;
  settings: Settings;
  onChange: (changes: Settings) => void;
}

const MEANINGS = optionsOf(MEANING_LABELS);

/** What the file's values leave open, with the answer that was taken. */
export function OpenChoices({ preview: { choices, question }, settings, onChange }: Props) {
  return (Object.keys(CHOICES) as (keyof ImportChoices)[])
    .filter((name) => name in choices || name === question?.about)
    .map((name) => (
      <FieldShell key={name} label={CHOICES[name].label}>
        <Chips
          label={CHOICES[name].label}
          options={optionsOf<string>(CHOICES[name].answers)}
          value={settings[name] ?? choices[name]}
          onChange={(answer) => onChange({ [name]: answer })}
        />
      </FieldShell>
    ));
}

export function ColumnMeanings({ preview: { columns }, settings, onChange }: Props) {
  const meanings = settings.columns ?? columns.map(({ meaning }) => meaning);

  /** The column that had this meaning goes into the notes. */
  function give(index: number, meaning: ColumnMeaning) {
    const loses = (each: ColumnMeaning) => each === meaning && !SHAREABLE_MEANINGS.includes(each);
    onChange({
      columns: meanings.map((each, at) => (at === index ? meaning : loses(each) ? 'notes' : each)),
    });
  }

  return (
    <>
      <SectionLabel>Columns, as understood</SectionLabel>
      <Card bare className="gap-2 p-3">
        {columns.map(({ title, example }, index) => {
          const name = title || `Column ${index + 1}`;
          return (
            <FieldPair key={index}>
              <View className="min-w-24 flex-[2] self-center pl-1">
                <Text variant="strong" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="detail" numberOfLines={1}>
                  {example || 'Empty'}
                </Text>
              </View>
              <View className="min-w-48 flex-[3]">
                <Select
                  label={`${name} is`}
                  options={MEANINGS}
                  value={meanings[index] ?? 'notes'}
                  onChange={(meaning) => give(index, meaning as ColumnMeaning)}
                />
              </View>
            </FieldPair>
          );
        })}
      </Card>
    </>
  );
}
