import type { DocumentFields } from '@tandem/core/api/documents';
import {
  documentForm,
  type DocumentValues,
  documentValues,
  type ReadField,
  valuesFromReading,
} from '@tandem/core/documents';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';
import { useLogbook } from '@/modules/sync';
import { showFailure } from '@/theme/feedback/toast';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { goBack } from '@/theme/layout/navigation';
import { type Draft, hasWork } from '../drafts/draft';
import { queueDraft } from '../drafts/saving';
import { changeDraft, dropDraft, findDraft } from '../drafts/store';
import { documentPath } from '../navigation';
import { askBeforeSaving, type RenewalCheck } from './renewal';
import type { DraftReading } from './use-reading';

export type DraftForm = ReturnType<typeof useDraftForm>;

const FIELDS = ['type', 'title', 'number', 'expiresOn', 'noExpiry', 'consents'] as const;

function dropIfUntouched(id: string) {
  const left = findDraft(id);
  if (left && !hasWork(left)) void dropDraft(id);
}

/** The form over a draft: the reading flows into it, and every change flows to the device. */
export function useDraftForm(draft: Draft, reader: DraftReading, check: RenewalCheck) {
  const { id, isEdit } = draft;
  const { documents, consent } = useLogbook();
  const hasConsented = consent.givenAt !== null;
  const edited = isEdit ? documents.find((document) => document.id === id) : undefined;
  const start = edited ? documentValues(edited) : draft.start;

  async function save(changes: Partial<DocumentFields>, all: DocumentFields) {
    if (reader.unusableSide) throw reader.error;
    const answer = await askBeforeSaving(draft, check);
    if (!answer) return;
    const { renewed } = answer;
    const title = all.title || (renewed === check.candidate ? renewed?.title : '');
    await queueDraft({ ...draft, renewsId: renewed?.id ?? null }, { ...all, title }, changes);
    await dropDraft(id);
    // The new document takes the place of this screen, and of the one that it renewed.
    if (isEdit) goBack('/documents');
    else router.dismissTo(documentPath(id));
  }

  const form = useEditForm({
    schema: documentForm({ hasConsented }),
    saved: start,
    onSubmit: save,
  });
  const { subscribe, getValues, setValue, clearErrors } = form;

  const keep = useEffectEvent((values: DocumentValues) => {
    if (shallow(values, findDraft(id)?.values)) return;
    changeDraft(id, () => ({ values: { ...values }, ...(edited && { start }) })).catch(showFailure);
  });

  useEffect(() => {
    const left = findDraft(id);
    for (const name of FIELDS) {
      if (left && left.values[name] !== left.start[name]) setValue(name, left.values[name]);
    }
    keep(getValues());
    const stop = subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
    return () => {
      stop();
      dropIfUntouched(id);
    };
  }, [id, subscribe, getValues, setValue]);

  const { reading } = reader;
  useEffect(() => {
    const latest = findDraft(id);
    if (!latest) return;
    const read: Partial<DocumentValues> = valuesFromReading(reading, latest);
    for (const name of FIELDS) {
      const value = read[name];
      if (value === undefined) continue;
      setValue(name, value);
      if (value) clearErrors(name === 'noExpiry' ? 'expiresOn' : name);
    }
  }, [id, reading, draft.start, setValue, clearErrors]);

  /** From now on no reading changes this field. */
  function claim(field: ReadField) {
    if (findDraft(id)?.setByPilot.includes(field)) return;
    changeDraft(id, ({ setByPilot }) => ({ setByPilot: [...setByPilot, field] })).catch(
      showFailure,
    );
  }

  /** Null for no expiry. */
  function chooseExpiry(date: string | null) {
    claim('expiry');
    setValue('expiresOn', date ?? '');
    setValue('noExpiry', date === null);
    clearErrors('expiresOn');
  }

  return { ...form, hasConsented, claim, chooseExpiry };
}
