import { type Invoice, invoicesApi } from '@tandem/core/api/invoices';
import { showAnswer, useApi } from '@/data/queries';

/** Kept on the phone, so that its code can be shown and its PDF shared with no signal. */
export function useInvoice(id: string, refetchInterval?: number) {
  return useApi(invoicesApi.get, { params: { id } }, { persist: true, refetchInterval });
}

/** Shows what a write answered, since on a weak signal the next read may be slow or fail. */
export function showInvoice(invoice: Invoice) {
  showAnswer(invoicesApi.get, { params: { id: invoice.id } }, invoice);
}
