import type { FeeAnswer } from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { prefilledFee } from '@tandem/core/flights';
import { typedAmount } from '@tandem/core/money';
import { useState } from 'react';
import { z } from 'zod';
import { currentLogbook } from '@/modules/sync';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { describeFailure } from '@/theme/feedback/failure';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { FormSheet } from '@/theme/layout/FormSheet';

const typedFee = z.object({ pilotFee: typedAmount });

interface Props {
  recipientOperatorId: string;
  recipientName: string;
  /** How many flights the answer is for. */
  count: number;
  onAnswer: (answer: FeeAnswer) => Promise<void>;
  onClose: () => void;
}

export function FeeSheet({ recipientOperatorId, recipientName, count, onAnswer, onClose }: Props) {
  const [problem, setProblem] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: typedFee,
    defaultValues: { pilotFee: prefilledFee(currentLogbook(), recipientOperatorId) },
    onSubmit: onAnswer,
  });
  const billInFull = () =>
    onAnswer({ pilotFee: null }).catch((error: unknown) => setProblem(describeFailure(error)));
  return (
    <FormSheet
      title={`Your fee for ${countOf(count, 'flight')}`}
      form={{ ...form, problem: form.problem ?? problem }}
      saveLabel="Save fee"
      otherAction={<Button variant="secondary" label="I get the full price" onPress={billInFull} />}
      onClose={onClose}
    >
      <Text>{`What does ${recipientName} pay you for a flight? Your logbook gets the answer too.`}</Text>
      <TextField control={form.control} name="pilotFee" kind="decimal" label="My fee, €" />
    </FormSheet>
  );
}
