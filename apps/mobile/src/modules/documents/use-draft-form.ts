import type { Reading } from '@tandem/core/api/reading';
import {
  documentForm,
  type DocumentValues,
  type ReadField,
  valuesFromReading,
} from '@tandem/core/documents';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { goBack } from '@/theme/layout/navigation';
import { showFailure, showToast } from '@/theme/feedback/toast';
import { changeDraft, type Draft, dropDraft, findDraft, hasWork } from './drafts';
import { openDocument } from './navigation';
import { openDraftIds, saveDraft } from './saving';
import { useMedicalConsent } from './use-documents';

export type DraftForm = ReturnType<typeof useDraftForm>;

function leave({ id, isEdit }: Draft, outcome: 'saved' | 'pending') {
  if (outcome === 'pending')
    showToast('No connection. It waits here and is saved when you have one');
  if (isEdit) return goBack('/documents');
  router.dismissTo('/documents');
  if (outcome === 'saved') openDocument(id);
}

/** While the form is open the draft is not sent, and afterwards an untouched one is dropped. */
function useOpenDraft(id: string) {
  useEffect(() => {
    openDraftIds.add(id);
    return () => {
      openDraftIds.delete(id);
      const left = findDraft(id);
      if (left && !hasWork(left)) void dropDraft(id);
    };
  }, [id]);
}

/** The form over a draft: the reading flows into it, and every change flows to the device. */
export function useDraftForm(draft: Draft, reading: Reading | null) {
  const { id } = draft;
  const hasConsented = useMedicalConsent() !== null;
  const form = useSchemaForm({
    schema: documentForm({ hasConsented }),
    defaultValues: draft.values,
    onSubmit: async (fields) => leave(draft, await saveDraft(id, fields)),
  });
  const { subscribe, setValue, clearErrors } = form;
  useOpenDraft(id);

  useEffect(() => {
    function keep({ values }: { values: DocumentValues }) {
      if (shallow(values, findDraft(id)?.values)) return;
      changeDraft(id, () => ({ values: { ...values }, pending: null })).catch(showFailure);
    }
    return subscribe({ formState: { values: true }, callback: keep });
  }, [id, subscribe]);

  useEffect(() => {
    const latest = findDraft(id);
    if (!latest) return;
    const read = valuesFromReading(reading, latest.setByPilot, latest.start);
    for (const name of ['type', 'number', 'expiresOn', 'noExpiry'] as const) {
      const value = read[name];
      if (value === undefined) continue;
      setValue(name, value);
      if (value) clearErrors(name === 'noExpiry' ? 'expiresOn' : name);
    }
  }, [id, reading, setValue, clearErrors]);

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
