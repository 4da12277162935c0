import { type DraftFields, invoicesApi } from '@tandem/core/api/invoices';
import { router } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { send } from '@/data/api';
import { goBack } from '@/theme/layout/navigation';
import type { IssuerId } from '../issuer';
import { showInvoice } from '../use-invoice';

/** Saves the form and goes on to the review. Nothing is created before that. */
export function useSaveDraft(issuerId: IssuerId, draftId: string | undefined) {
  // One id for every try, so that a lost reply does not leave two drafts.
  const [id] = useState(() => draftId ?? newId());

  return async (fields: DraftFields) => {
    if (draftId) {
      showInvoice(await send(invoicesApi.replace, { params: { id }, body: fields }));
      goBack(`/invoices/${id}`);
    } else {
      showInvoice(await send(invoicesApi.create, { body: { ...fields, id, issuerId } }));
      router.replace(`/invoices/${id}`);
    }
  };
}
