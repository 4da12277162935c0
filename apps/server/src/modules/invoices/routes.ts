import { invoicesApi } from '@tandem/core/api/invoices';
import type { Api, Call } from '../../http/api';
import { listUnbilledFlights } from './billing';
import { createDraft, deleteDraft, replaceDraft } from './drafts';
import { issueInvoice } from './issue';
import { asNamedIssuer } from './issuers';
import { setMissingFee } from './missing-fee';
import { invoiceOverview } from './overview';
import { findInvoice, listInvoices, openInvoice } from './queries';
import { setPayment, voidInvoice } from './settle';

const locked = (call: Call & { params: { id: string } }) =>
  openInvoice(call, call.params.id, 'lock');

export function invoiceRoutes(api: Api): void {
  api.serve(invoicesApi.list, async ({ query, ...call }) =>
    listInvoices(await asNamedIssuer(call, query.issuerId), query),
  );
  api.serve(invoicesApi.overview, async ({ query, ...call }) =>
    invoiceOverview(await asNamedIssuer(call, query.issuerId)),
  );
  api.serve(invoicesApi.unbilledFlights, async ({ query, ...call }) =>
    listUnbilledFlights(await asNamedIssuer(call, query.issuerId), query),
  );
  api.serve(invoicesApi.create, async ({ body, ...call }) =>
    createDraft(await asNamedIssuer(call, body.issuerId), body.id, body),
  );
  api.serve(invoicesApi.get, (call) => findInvoice(call, call.params.id));
  api.serve(invoicesApi.replace, async (call) => replaceDraft(await locked(call), call.body));
  api.serve(invoicesApi.setMissingFee, async (call) =>
    setMissingFee(await locked(call), call.body.pilotFee),
  );
  api.serve(invoicesApi.remove, async (call) => deleteDraft(await locked(call)));
  api.serve(invoicesApi.issue, async (call) => issueInvoice(await locked(call), call.query));
  api.serve(invoicesApi.markPaid, async (call) => setPayment(await locked(call), call.body.paidOn));
  api.serve(invoicesApi.undoPayment, async (call) => setPayment(await locked(call), null));
  api.serve(invoicesApi.void, async (call) => voidInvoice(await locked(call), call.body.reason));
}
