import { SIDES } from '@tandem/core/api/documents';
import type { Reading } from '@tandem/core/api/reading';
import { formatDate } from '@tandem/core/dates';
import { type DocumentValues, offersExpiry, surroundingsOf } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { View } from 'react-native';
import { useToday } from '@/data/clock';
import { Chip } from '@/theme/controls/Chips';
import { DateField } from '@/theme/fields/DateField';
import type { PillProps } from '@/theme/content/Pill';
import { Text } from '@/theme/content/Text';
import { type Draft, scanOf } from '../drafts/draft';
import { ScanWindow } from '../drafts/ScanWindow';
import type { DraftForm } from './use-draft-form';

export const READ_PILL: PillProps = { label: 'Read', tone: 'good' };

interface Props {
  draft: Draft;
  form: DraftForm;
  reading: Reading | null;
}

function promptFor(reading: Reading, values: DocumentValues) {
  const { sure, choices, noExpiry } = reading;
  if (choices.length === 0) return noExpiry ? 'This document shows no expiry date.' : null;
  const isSet = values.noExpiry || values.expiresOn !== '';
  if (isSet && !offersExpiry(reading, values))
    return 'The scan shows another date. Tap it to use it:';
  if (!sure) return 'The date is not certain. Check the document, and tap the right one:';
  return choices.length > 1 ? 'This document has more than one expiry date:' : null;
}

/** The date, the piece of the scan that it was read from, and the other dates on offer. */
export function ExpiryField({ draft, form, reading }: Props) {
  const { expiresOn, noExpiry } = draft.values;
  const today = useToday();
  const choices = reading?.choices ?? [];
  const prompt = reading && promptFor(reading, draft.values);
  const wasRead = reading !== null && offersExpiry(reading, draft.values);

  return (
    <View className="gap-2">
      <DateField
        control={form.control}
        name="expiresOn"
        label="Expires on"
        placeholder={noExpiry ? 'No expiry' : undefined}
        hint={expiresOn && expiresOn < today ? 'This date has already passed.' : undefined}
        pill={wasRead ? READ_PILL : null}
        onEdit={form.chooseExpiry}
      />
      {!noExpiry && <DateCutOut draft={draft} date={wasRead ? expiresOn : choices[0]?.date} />}
      {prompt && (
        <Text variant="detail" colour={wasRead ? 'muted' : 'warning'}>
          {prompt}
        </Text>
      )}
      <View role="radiogroup" aria-label="Expiry" className="flex-row flex-wrap gap-2">
        {prompt &&
          choices.map(({ date, label }) => (
            <Chip
              key={`${label} ${date}`}
              role="radio"
              label={joined(label, formatDate(date, 'short'))}
              chosen={date === expiresOn}
              onPress={() => form.chooseExpiry(date)}
            />
          ))}
        <Chip
          role="radio"
          label="No expiry"
          chosen={noExpiry}
          onPress={() => form.chooseExpiry(noExpiry ? '' : null)}
        />
      </View>
    </View>
  );
}

function DateCutOut({ draft, date }: { draft: Draft; date: string | undefined }) {
  for (const side of SIDES) {
    const scan = scanOf(draft, side);
    const box = scan?.reading?.choices.find((choice) => choice.date === date)?.box;
    if (!scan?.reading || !box) continue;
    return (
      <View role="img" aria-label="Where the date was read" className="h-[72px]">
        <ScanWindow
          scan={scan}
          rotation={scan.reading.rotation}
          box={surroundingsOf(box)}
          ringed={box}
        />
      </View>
    );
  }
  return null;
}
