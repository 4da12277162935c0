import {
  type DraftChanges,
  type DraftFields,
  type Invoice,
  invoicesApi,
} from '@tandem/core/api/invoices';
import { flightsOn } from '@tandem/core/invoices';
import { router } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { send } from '@/data/api';
import { goBack } from '@/theme/layout/navigation';
import type { IssuerId } from '../issuer';
import { showInvoice } from '../use-invoice';

function editOf(draft: Invoice, changes: DraftChanges, all: DraftFields): DraftChanges {
  const { flightIds, vatRate, pricesIncludeVat } = all;
  const before = new Set(flightsOn(draft.lines).map(({ id }) => id));
  const isSame = before.size === flightIds.length && flightIds.every((id) => before.has(id));
  return {
    ...changes,
    // A draft that charges no VAT does not show the rate that it holds.
    ...(changes.vatTreatment === 'standard' && { vatRate, pricesIncludeVat }),
    ...(!isSame && { flightIds }),
  };
}

/** Saves the form and goes on to the review. Nothing is created before that. */
export function useSaveDraft(issuerId: IssuerId, draft: Invoice | undefined) {
  // One id for every try, so that a lost reply does not leave two drafts.
  const [id] = useState(() => draft?.id ?? newId());

  return async (changes: DraftChanges, all: DraftFields) => {
    if (draft) {
      const body = editOf(draft, changes, all);
      showInvoice(await send(invoicesApi.update, { params: { id }, body }));
      goBack(`/invoices/${id}`);
    } else {
      showInvoice(await send(invoicesApi.create, { body: { ...all, id, issuerId } }));
      router.replace(`/invoices/${id}`);
    }
  };
}
