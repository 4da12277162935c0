import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { contactsApi } from '@tandem/core/api/contacts';
import { documentsApi } from '@tandem/core/api/documents';
import { invoicesApi } from '@tandem/core/api/invoices';
import { operatorsApi } from '@tandem/core/api/operators';
import { pushApi } from '@tandem/core/api/push';
import { shiftsApi } from '@tandem/core/api/shifts';
import { signInApi } from '@tandem/core/api/sign-in';
import { onlyRow } from '../../adapters/database/rows';
import { addEquipment } from '../equipment';
import { addDraft, addInvoice, freeLine, VAT_PAYER } from '../invoices';
import { claim, daysAhead, memberParams, removeMember, seedCompany } from '../operators';
import { addFlight, addSite } from '../samples';
import type { Pilot, StandIn } from '../stand-in';
import { seedUndoable } from './flight-scene';

export type Scene = Awaited<ReturnType<typeof seedScene>>;
type Company = Awaited<ReturnType<typeof seedCompany>>;

/** Text that the scene's rows carry, by who alone may see it. */
export const MARKS = {
  pilot: 'pilot-only',
  admin: 'admin-only',
  members: 'members-only',
};

async function seedInvoices(server: StandIn, who: Pilot, note: string, issuerId?: string) {
  const fields = { issuerId, recipientName: note, lines: [freeLine('100')] };
  const paid = await addInvoice(who, fields);
  const paidOn = daysAhead(server, 0);
  await who.call(invoicesApi.markPaid, { params: paid, body: { paidOn } });
  return {
    draft: await addDraft(who, fields),
    issued: await addInvoice(who, fields),
    paid,
    paidOn,
  };
}

async function seedOwnThings(server: StandIn, pilot: Pilot, company: Company, image: Uint8Array) {
  const mark = MARKS.pilot;
  await pilot.call(documentsApi.giveConsent);
  const medical = await pilot.call(documentsApi.create, {
    body: { id: randomUUID(), type: 'medical', number: mark, expiresOn: null },
  });
  await pilot.call(documentsApi.putImage, { params: medical, query: {}, image });
  return {
    medical,
    site: await addSite(pilot, { name: mark }),
    contact: await pilot.call(contactsApi.create, { body: { id: randomUUID(), name: mark } }),
    wing: await addEquipment(pilot, { serial: mark }),
    flight: await addFlight(pilot, company.site.id, { operatorId: company.id, notes: mark }),
    invoices: await seedInvoices(server, pilot, mark),
    ...(await seedUndoable(pilot, mark)),
  };
}

async function seedCompanyThings(server: StandIn, company: Company, pilot: Pilot) {
  const { id, admin } = company;
  const body = { ...VAT_PAYER, invoiceFooter: MARKS.admin };
  await admin.call(operatorsApi.update, { params: { id }, body });
  await company.invite(`${MARKS.admin}@example.com`);
  const cancelled = await claim(pilot, await company.addShift());
  await admin.call(shiftsApi.cancel, { params: cancelled });
  return {
    message: onlyRow((await pilot.call(pushApi.waiting)).items),
    shift: await claim(pilot, await company.addShift({ places: 3, note: MARKS.members })),
    reservation: await company.addReservation({ name: MARKS.admin }),
    wing: await addEquipment(admin, { operatorId: id, ownedByOperator: true, make: MARKS.members }),
    invoices: await seedInvoices(server, admin, MARKS.admin, id),
    pilotMembership: await memberParams(admin, id, pilot),
  };
}

async function unusedLinkToken(server: StandIn) {
  await server.call(signInApi.sendLink, { body: { email: 'newcomer@example.com' } });
  return /#token=(\S+)/.exec(server.mails.at(-1)?.text ?? '')?.[1] ?? '';
}

/** One operator, one caller of each kind, and one of everything that they could ask for. */
export async function seedScene(server: StandIn) {
  const company = await seedCompany(server);
  const { id, admin } = company;
  const [pilot, stranger, invited, removed] = await Promise.all([
    server.signIn(VAT_PAYER),
    server.signIn(),
    server.signIn(),
    server.signIn(),
  ]);
  // The outsiders were offered, or had, the highest role.
  await company.invite(invited.email, 'admin');
  await company.invite(removed.email, 'admin');
  await company.invite(pilot.email);
  for (const joiner of [pilot, removed]) await joiner.call(operatorsApi.accept, { params: { id } });
  await removeMember(admin, id, removed);

  const image = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return {
    callers: { signedOut: server, stranger, invited, removed, pilot, admin },
    company: { ...company, ...(await seedCompanyThings(server, company, pilot)) },
    own: await seedOwnThings(server, pilot, company, image),
    image,
    linkToken: await unusedLinkToken(server),
  };
}
