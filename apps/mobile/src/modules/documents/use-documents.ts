import { documentsApi, type PilotDocument } from '@tandem/core/api/documents';
import type { Page } from '@tandem/core/api/endpoint';
import { refresh } from '@/data/api';
import { queryClient } from '@/data/cache';
import { useApi } from '@/data/queries';

/** Every document, renewed ones too. It is kept on the device. */
export function useDocuments() {
  const query = useApi(documentsApi.list, {}, { persist: true });
  const { data, error, refetch, dataUpdatedAt } = query;
  return { data: data?.items, error, refetch, dataUpdatedAt };
}

export function useMedicalConsent() {
  return useApi(documentsApi.consent, {}, { persist: true }).data?.givenAt ?? null;
}

/** Lets the next screen show a saved document without waiting for the list to be fetched again. */
export function showSaved(document: PilotDocument) {
  queryClient.setQueriesData<Page<PilotDocument>>(
    { queryKey: [documentsApi.list.path] },
    (page) =>
      page && { ...page, items: [...page.items.filter(({ id }) => id !== document.id), document] },
  );
  void refresh(documentsApi.list, documentsApi.consent);
}
