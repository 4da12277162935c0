import { contactsApi } from '@tandem/core/api/contacts';
import { documentsApi } from '@tandem/core/api/documents';
import { operatorsApi } from '@tandem/core/api/operators';
import { profileApi } from '@tandem/core/api/profile';
import { fill, fromServer, goTo, openSignedIn, phone, server, tap } from '../testing';

/** An admin with one of everything that can be edited. */
async function seedEverything() {
  const { seedCompany } = await fromServer('testing/operators');
  const { addDraft, freeLine, VAT_PAYER } = await fromServer('testing/invoices');
  const { addFlight, addSite } = await fromServer('testing/samples');
  const { addEquipment } = await fromServer('testing/equipment');
  const company = await seedCompany(server);
  const { admin } = company;
  const create = (api, fields) =>
    admin.call(api.create, { body: { id: crypto.randomUUID(), ...fields } });

  await admin.call(operatorsApi.update, { params: { id: company.id }, body: VAT_PAYER });
  await admin.call(profileApi.update, { body: { ...VAT_PAYER, iban: null } });
  await addSite(admin, { name: 'Stol', lat: 46.2727, lon: 13.4733, altitudeM: 1400 });
  await create(contactsApi, { name: 'Sky Bovec', usualFee: '40' });
  return {
    company,
    flight: await addFlight(admin, company.site.id, { passengerName: 'Eva', windKmh: 12 }),
    wing: await addEquipment(admin, { nextInspection: '2028-03-01' }),
    licence: await create(documentsApi, {
      type: 'licence',
      number: 'SI-1',
      expiresOn: '2029-03-31',
    }),
    draft: await addDraft(admin, { lines: [freeLine('100')] }),
    shift: await company.addShift(),
    reservation: await company.addReservation(),
  };
}

/** The way to each form, the field to type in, its button, the one field that may be sent, and its text. */
const formsOf = ({ company, flight, wing, licence, draft, shift, reservation }) => [
  [['/settings/profile'], 'Name', 'Save', 'name'],
  [['/settings/invoice-details'], 'Invoice footer', 'Save', 'invoiceFooter'],
  [['/settings/reviews'], 'Message', 'Save', 'reviewText'],
  [[`/flights/${flight.id}`], 'Passenger', 'Save flight', 'passengerName'],
  [['/sites', /^Stol/], 'Site name', 'Save site', 'name'],
  [['/contacts', /^Sky Bovec/], 'Name', /^Save/, 'name'],
  [[`/equipment/${wing.id}`], 'Serial number', 'Save', 'serial'],
  [[`/documents/${licence.id}`, 'Edit'], 'Title', 'Save', 'title'],
  [[`/invoices/${draft.id}/edit`], 'Note on the invoice', 'Review', 'note'],
  [[`/invoices/${draft.id}`, 'Add details'], 'IBAN', 'Save details', 'iban', 'SI56191000000123438'],
  [[`/operators/${company.id}/edit`], 'Company name', 'Save', 'name'],
  [[`/shifts/${shift.id}/edit`], 'Note', 'Save shift', 'note'],
  [[`/reservations/${reservation.id}/edit`], 'Name', 'Save reservation', 'name'],
];

// A role is changed with one button, and has no form.
const NO_FORM = ['/api/operators/{id}/members/{memberId}'];

test('every edit form sends the field that was changed, and no other', async () => {
  const seeded = await seedEverything();
  await openSignedIn('/', seeded.company.admin);
  const edited = new Set(NO_FORM);

  async function change([path, ...taps], label, button, field, text = 'Changed here') {
    await goTo(path);
    for (const name of taps) await tap(name);
    await fill(label, text);
    phone.network.sent = [];
    await tap(button);

    const writes = phone.network.sent.filter(({ call }) => !call.startsWith('GET'));
    expect({ path, writes }).toEqual({
      path,
      writes: [{ call: expect.stringMatching(/^PATCH /), body: { [field]: text } }],
    });
    edited.add(writes[0].call.slice('PATCH '.length).replace(/[\da-f-]{36}/, '{id}'));
  }
  for (const form of formsOf(seeded)) await change(...form);
  await openSignedIn('/', await server.signIn({ name: '' }));
  await change(['/onboarding'], 'Name', 'Start', 'name');

  const { paths } = await (await server.send('GET', '/api/openapi.json')).json();
  const editable = Object.keys(paths).filter((path) => paths[path].patch);
  expect([...edited].sort()).toEqual(editable.sort());
});
