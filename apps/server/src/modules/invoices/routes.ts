import { invoicesApi } from '@tandem/core/api/invoices';
import type { Call } from '../../call';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { accountingRoutes } from './accounting/routes';
import { createDraft, deleteDraft, replaceDraft, updateDraft } from './drafts/drafts';
import { setDraftFee, setFlightFees } from './drafts/fees';
import { listUnbilledFlights } from './flights/unbilled';
import { asIssuer, asNamedIssuer } from './issuers';
import { issueInvoice } from './issuing/issue';
import { setPayment, voidInvoice } from './issuing/settle';
import { storeVersion1Payloads } from './issuing/version-1';
import { invoiceOverview } from './overview';
import { findInvoice, issuedTo, listInvoices, openInvoice } from './queries';

const locked = (call: Call & { params: { id: string } }) =>
  openInvoice(call, call.params.id, 'lock');

export function invoiceRoutes(api: Api, { database }: Services): void {
  api.onStart(() => storeVersion1Payloads(database));

  api.serve(invoicesApi.list, async ({ query, ...call }) => {
    const issuer = await asNamedIssuer(call, query.issuerId);
    return listInvoices(issuer, issuer.issuersOwn, query);
  });
  api.serve(invoicesApi.received, async ({ query, ...call }) => {
    const operator = await asIssuer(call, query.operatorId);
    return listInvoices(operator, issuedTo(operator), query);
  });
  api.serve(invoicesApi.overview, async ({ query, ...call }) =>
    invoiceOverview(await asNamedIssuer(call, query.issuerId)),
  );
  api.serve(invoicesApi.unbilledFlights, async ({ query, ...call }) =>
    listUnbilledFlights(await asNamedIssuer(call, query.issuerId), query),
  );
  api.serve(invoicesApi.setFlightFees, async ({ body, ...call }) =>
    setFlightFees(await asIssuer(call, null), body),
  );
  api.serve(invoicesApi.create, async ({ body, ...call }) =>
    createDraft(await asNamedIssuer(call, body.issuerId), body.id, body),
  );
  api.serve(invoicesApi.get, (call) => findInvoice(call, call.params.id));
  api.serve(invoicesApi.replace, async (call) => replaceDraft(await locked(call), call.body));
  api.serve(invoicesApi.update, async (call) => updateDraft(await locked(call), call.body));
  api.serve(invoicesApi.setFee, async (call) => setDraftFee(await locked(call), call.body));
  api.serve(invoicesApi.remove, async (call) => deleteDraft(await locked(call)));
  api.serve(invoicesApi.issue, async (call) => issueInvoice(await locked(call), call.query));
  api.serve(invoicesApi.markPaid, async (call) => setPayment(await locked(call), call.body.paidOn));
  api.serve(invoicesApi.undoPayment, async (call) => setPayment(await locked(call), null));
  api.serve(invoicesApi.void, async (call) => voidInvoice(await locked(call), call.body.reason));
  accountingRoutes(api);
}
