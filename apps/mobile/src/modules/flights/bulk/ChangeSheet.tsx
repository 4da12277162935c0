import {
  bulkApi,
  type BulkChanges,
  type BulkOutcome,
  type FlightSelection,
} from '@tandem/core/api/flights-bulk';
import { changeForm, CHANGE_LABELS } from '@tandem/core/flights';
import { countOf } from '@tandem/core/fields';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/adapters/system/ids';
import { call, send } from '@/data/api';
import { OperatorField } from '@/modules/contacts';
import { syncNow } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { isOffline } from '@/theme/feedback/failure';
import { ChipsField } from '@/theme/fields/ChipsField';
import { optionsOf } from '@/theme/fields/choice';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Sheet } from '@/theme/layout/Sheet';
import { GearField } from '../form/GearField';
import { ChangeOutcome } from './ChangeOutcome';

export interface DoneChange {
  id: string;
  changed: number;
}

interface Props {
  flights: FlightSelection;
  count: number;
  onChanged: (change: DoneChange) => void;
  onClose: () => void;
}

const BILLING = optionsOf({ elsewhere: 'Billed elsewhere', open: 'Still to bill' });

const BLANK = {
  field: 'pilotFee',
  pilotFee: '',
  price: '',
  operatorId: '',
  wingId: '',
  billing: 'elsewhere',
};

/** One new value for many flights. The first tap says what it would do, and the second does it. */
export function ChangeSheet({ flights, count, onChanged, onClose }: Props) {
  const [review, setReview] = useState<{ id: string; outcome: BulkOutcome } | null>(null);

  async function onSubmit(changes: BulkChanges) {
    if (!review) {
      await syncNow();
      const outcome = await call(bulkApi.preview, { body: { flights, changes } });
      return setReview({ id: newId(), outcome });
    }
    const { id, outcome } = review;
    try {
      const { changed } = await send(bulkApi.change, {
        body: { id, flights, changes, expected: outcome.changed },
      });
      onChanged({ id, changed });
    } catch (error) {
      // After a lost reply the same request is sent again. After a refusal it needs a new look.
      if (!isOffline(error)) setReview(null);
      throw error;
    }
  }

  const { control, submit, problem } = useSchemaForm({
    schema: changeForm,
    defaultValues: BLANK,
    onSubmit,
  });
  const field = useWatch({ control, name: 'field' });
  const shared = { control, onEdit: () => setReview(null) };
  const changing = review?.outcome.changed;
  return (
    <Sheet
      title={`Change ${countOf(count, 'flight')}`}
      onClose={onClose}
      problem={problem}
      actions={
        <Button
          label={changing === undefined ? 'Review' : `Apply to ${countOf(changing, 'flight')}`}
          disabled={changing === 0}
          onPress={submit}
        />
      }
    >
      <ChipsField {...shared} name="field" label="Set" options={optionsOf(CHANGE_LABELS)} />
      {field === 'pilotFee' && (
        <TextField
          {...shared}
          name="pilotFee"
          kind="decimal"
          label="My fee, €"
          hint="Leave it empty to take the fee off."
        />
      )}
      {field === 'price' && <TextField {...shared} name="price" kind="decimal" label="Price, €" />}
      {field === 'operatorId' && (
        <OperatorField
          {...shared}
          name="operatorId"
          label="Operator"
          hint="Fees stay as they are."
        />
      )}
      {field === 'wingId' && <GearField {...shared} name="wingId" type="wing" label="Wing" />}
      {field === 'billing' && (
        <ChipsField
          {...shared}
          name="billing"
          label="These flights are"
          options={BILLING}
          hint="Flights that were billed elsewhere are not offered for your invoices."
        />
      )}
      {review && <ChangeOutcome outcome={review.outcome} />}
    </Sheet>
  );
}
