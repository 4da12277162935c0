import { type DraftFields, invoicesApi } from '@tandem/core/api/invoices';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { newId } from '@/adapters/ids';
import { call, send } from '@/data/api';
import { goBack } from '@/theme/navigation';
import type { IssuerId } from './issuer';

/** Saves the form and goes on to the review. Nothing is created before that. */
export function useSaveDraft(issuerId: IssuerId, draftId: string | undefined) {
  const [id] = useState(() => draftId ?? newId());
  const hasTried = useRef(false);

  async function create(fields: DraftFields) {
    const body = { ...fields, id, issuerId };
    if (!hasTried.current) {
      hasTried.current = true;
      return send(invoicesApi.create, { body });
    }
    // The first try may have been saved with its reply lost, and the form changed since.
    await call(invoicesApi.create, { body });
    return send(invoicesApi.replace, { params: { id }, body });
  }

  return async (fields: DraftFields) => {
    if (draftId) {
      await send(invoicesApi.replace, { params: { id }, body: fields });
      goBack(`/invoices/${id}`);
    } else {
      await create(fields);
      router.replace(`/invoices/${id}`);
    }
  };
}
