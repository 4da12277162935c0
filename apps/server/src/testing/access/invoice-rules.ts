import { randomUUID } from 'node:crypto';
import { invoicesApi } from '@tandem/core/api/invoices';
import { freeLine, HOTEL } from '../invoices';
import {
  admins,
  adminsUnseen,
  anyAccount,
  owner,
  ownerQuietly,
  rule,
  withPlan,
  type Rights,
} from './rights';
import type { Scene } from './scene';

interface Issuer {
  name: string;
  /** Who may act as this issuer, and who may open one of its invoices. */
  mayName: Rights;
  mayOpen: Rights;
  idIn: (scene: Scene) => string | undefined;
  invoicesIn: (scene: Scene) => Scene['own']['invoices'];
}

const content = { ...HOTEL, lines: [freeLine('50')] };

function rulesOf({ name, mayName, mayOpen, idIn, invoicesIn }: Issuer) {
  const ofIssuer = (scene: Scene) => ({ query: { issuerId: idIn(scene) } });
  const about =
    <Rest extends object>(which: 'draft' | 'issued' | 'paid', rest?: Rest) =>
    (scene: Scene) => ({ params: invoicesIn(scene)[which], ...(rest as Rest) });
  const draft = (scene: Scene) => ({
    body: { ...content, id: randomUUID(), issuerId: idIn(scene) },
  });
  const payment = (scene: Scene) => ({
    params: invoicesIn(scene).issued,
    body: { paidOn: invoicesIn(scene).paidOn },
  });
  const mayChange = withPlan(mayOpen);

  return [
    rule(invoicesApi.list, mayName, ofIssuer, name),
    rule(invoicesApi.overview, mayName, ofIssuer, name),
    rule(invoicesApi.unbilledFlights, mayName, ofIssuer, name),
    rule(invoicesApi.periodSummary, mayName, ofIssuer, name),
    rule(invoicesApi.ofPeriod, mayName, ofIssuer, name),
    rule(invoicesApi.exportPeriod, mayName, ofIssuer, name),
    rule(invoicesApi.create, withPlan(mayName), draft, name),
    rule(invoicesApi.get, mayOpen, about('issued'), name),
    rule(invoicesApi.eslog, mayOpen, about('issued', { query: {} }), name),
    rule(invoicesApi.replace, mayChange, about('draft', { body: content }), name),
    rule(invoicesApi.setFee, mayChange, about('draft', { body: { pilotFee: '65' } }), name),
    rule(invoicesApi.update, mayChange, about('draft', { body: { note: 'Thanks' } }), name),
    rule(invoicesApi.remove, mayOpen, about('draft'), name),
    rule(invoicesApi.issue, mayChange, about('draft', { query: {} }), name),
    rule(invoicesApi.markPaid, mayChange, payment, name),
    rule(invoicesApi.undoPayment, mayChange, about('paid'), name),
    rule(invoicesApi.void, mayChange, about('issued', { body: { reason: 'Wrong' } }), name),
  ];
}

export const INVOICE_RULES = [
  ...rulesOf({
    name: "a pilot's",
    mayName: anyAccount,
    mayOpen: owner,
    idIn: () => undefined,
    invoicesIn: ({ own }) => own.invoices,
  }),
  ...rulesOf({
    name: "an operator's",
    mayName: admins,
    mayOpen: adminsUnseen,
    idIn: ({ company }) => company.id,
    invoicesIn: ({ company }) => company.invoices,
  }),
  rule(invoicesApi.received, admins, ({ company }) => ({ query: { operatorId: company.id } })),
  rule(invoicesApi.setFlightFees, withPlan(ownerQuietly), ({ own, company }) => ({
    body: { recipientOperatorId: company.id, flightIds: [own.flight.id], pilotFee: '65' },
  })),
  rule(
    invoicesApi.create,
    withPlan(owner),
    ({ own }) => ({ body: { ...HOTEL, id: randomUUID(), flightIds: [own.flight.id] } }),
    "with the pilot's flight",
  ),
];
