import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { strFromU8, unzipSync } from 'fflate';
import {
  answer,
  choose,
  controls,
  currentPath,
  fill,
  fromServer,
  goBack,
  goTo,
  openSignedIn,
  pass,
  phone,
  see,
  server,
  setClock,
  shows,
  tap,
  valueOf,
} from '../testing';

async function helpers() {
  return { ...(await fromServer('testing/invoices')), ...(await fromServer('testing/samples')) };
}

/** A pilot with a plan and a site. `fly` logs a flight of October, unless it is told the day. */
async function pilotWith(details = {}) {
  const { VAT_PAYER, addSite, addFlight } = await helpers();
  const pilot = await server.signIn({
    ...VAT_PAYER,
    paidUntil: '2029-01-01T00:00:00Z',
    ...details,
  });
  const site = await addSite(pilot);
  return {
    pilot,
    fly: (fields) => addFlight(pilot, site.id, { startAt: '2027-10-15T10:00:00Z', ...fields }),
    addContact: (body) =>
      pilot.call(contactsApi.create, { body: { id: crypto.randomUUID(), ...body } }),
  };
}

async function tapAll(...names) {
  for (const name of names) await tap(name);
}

const lastPrinted = async () => (await helpers()).textOf(phone.sharing.printed.at(-1));

test('a small taxpayer bills operators at home and abroad, and the next month takes six taps', async () => {
  const { AUSTRIAN_OPERATOR, HOTEL } = await helpers();
  const { pilot, fly, addContact } = await pilotWith({ chargesVat: false });
  const soca = await addContact({
    name: 'Soča Air',
    address: HOTEL.recipientAddress,
    vatId: 'SI15012557',
  });
  const alpen = await addContact({
    name: 'Alpen Tandem',
    address: AUSTRIAN_OPERATOR.recipientAddress,
    vatId: AUSTRIAN_OPERATOR.recipientVatId,
  });
  await fly({ operatorId: soca.id, price: '170', paymentMethod: 'cash' });
  await fly({ operatorId: alpen.id, pilotFee: '90' });
  await openSignedIn('/invoices', pilot);

  await tapAll(/Alpen Tandem/, 'Review');
  await see('How does VAT apply?', 'Choose how VAT applies to a business abroad');
  await tapAll('Reverse charge', 'Add a line');
  await fill('Description, line 1', 'Video');
  await fill('Price, €, line 1', '20');
  await fill('Days to pay', '30');
  await tapAll('Review', 'Issue invoice', 'Issue', 'Share PDF');
  expect(await lastPrinted()).toMatch(
    /SI50223054.*ATU13585627.*01\.12\.2027.*Reverse charge.*110,00 €/,
  );

  await goBack();
  await tap(/Soča Air/);
  await see('Not a VAT payer', '1 flight with no pilot fee', '—');
  await tap('Review');
  await fill('My fee, €', '6');
  await tapAll('Save fee', /1 × €6\.00/);
  await fill('My fee, €', '60');
  await tap('Save fee');
  await goBack();
  await tap(/October 2027/);
  await see('Review', '€60.00', '€170.00, not taken off');
  await tapAll('Issue invoice', 'Issue', 'Share PDF');
  expect(await lastPrinted()).toMatch(/94\. člena.*60,00 €.*Cash collected.*170,00 €/);

  await setClock('2027-11-28T09:00:00Z');
  await fly({ operatorId: alpen.id, pilotFee: '90', startAt: '2027-11-15T10:00:00Z' });
  await openSignedIn('/', pilot);
  await tapAll('Invoices', /November 2027/, 'Review', 'Issue invoice', 'Issue', 'Share PDF');
  expect(await lastPrinted()).toMatch(/28\.12\.2027.*Reverse charge.*90,00 €/);

  await goTo('/invoices/new');
  await choose('Bill to', 'Alpen Tandem');
  await tap('Video, €20.00');
  await fill('Quantity, line 1', '3');
  await tap('Add a discount');
  await fill('Taken off, €, line 2', '10');
  await see('€50.00');
});

test("an invoice holds only its recipient's flights, and nothing carries over to the next", async () => {
  const { addDraft, addInvoice, freeLine } = await helpers();
  const { pilot, fly, addContact } = await pilotWith();
  const soca = await addContact({ name: 'Soča Air' });
  for (const passengerName of ['Mia Berg', 'Tom Lee', 'Tom Lee']) await fly({ passengerName });
  await fly({ passengerName: 'Paid Pia', paymentMethod: 'cash' });
  await fly({ passengerName: 'Their Tea', operatorId: soca.id });
  await addInvoice(pilot, { lines: [freeLine('10')], vatRate: '5' });
  await addDraft(pilot, { recipientName: 'Camp', vatRate: '9.5' });
  await openSignedIn('/invoices', pilot);

  await tap(/Passengers who pay by invoice/);
  await see('VAT at 22%', '€0.00');
  await fill("Recipient's name", 'mia berg');
  await see('Flown with Mia Berg.', '€122.00', 'Change the flight');

  await choose('Bill to', 'Tom Lee (2 flights)');
  await answer('Keep them');
  expect(await valueOf("Recipient's name")).toBe('mia berg');
  await choose('Bill to', 'Hotel Soča d.o.o.');
  await answer('Replace');
  await see('VAT at 5%', '€0.00');

  await tapAll('Choose flights', 'Select all');
  await see('Flown for Soča Air');
  await tap('Use 3 flights');
  await choose('Bill to', 'Tom Lee (2 flights)');
  await see('VAT at 22%', '€244.00');

  await tap(/VAT at 22%/);
  await fill('VAT rate, %', '0');
  await tap('Review');
  await see(/^0% needs a ground/);
  await tapAll('Exempt', 'Review');
  await see('Give the ground of the exemption');
});

test('a corrected copy takes the mended address, leaves out a moved flight, and is made once', async () => {
  const { addInvoice, HOTEL, voidInvoice } = await helpers();
  const { pilot, fly, addContact } = await pilotWith();
  const soca = await addContact({ name: 'Soča Air', address: HOTEL.recipientAddress });
  const other = await addContact({ name: 'Krn Air' });
  const theirs = { operatorId: soca.id, price: '170', pilotFee: '60' };
  const [kept, moved] = [await fly(theirs), await fly(theirs)];
  const sale = { recipientOperatorId: soca.id, flightIds: [kept.id, moved.id] };
  const voided = await voidInvoice(pilot, await addInvoice(pilot, sale));
  const address = { ...HOTEL.recipientAddress, street: 'Nova ulica 1' };
  await pilot.call(contactsApi.update, { params: soca, body: { address } });
  await pilot.call(flightsApi.update, { params: moved, body: { operatorId: other.id } });
  await openSignedIn(`/invoices/${voided.id}`, pilot);

  await tap('Share the cancellation as e-SLOG');
  expect(phone.sharing.shared.at(-1)).toMatchObject({
    name: 'ST-2027-0001.xml',
    text: expect.stringContaining('<D_1001>381'),
  });
  await tap('Corrected copy');
  await see(/^Nova ulica 1/);
  await choose('Bill to', 'Someone new');
  await see(/^2 flights left out/);
  await choose('Bill to', 'Soča Air');
  await see(/^1 flight left out/, '€73.20');
  await tapAll('Review', 'Issue invoice', 'Issue');
  await see('2027-0002', 'Nova ulica 1, 5222 Kobarid', '€73.20');

  await tapAll('Mark paid', 'Save payment', 'Mark unpaid');
  expect(shows('2027-0002 marked paid')).toBe(false);
  await goBack();
  await see('Replaced by 2027-0002');
  expect(controls('Corrected copy')).toEqual([]);

  await goTo('/invoices');
  await tapAll('For the accountant', 'This month', 'Share zip');
  await see('2 invoices · 1 cancellation', '€73.20');
  const files = unzipSync(new Uint8Array(phone.sharing.shared.at(-1).bytes));
  expect(strFromU8(files['register.csv'])).toContain(';-146,40;');
  await tap('Share PDF');
  expect(await lastPrinted()).toMatch(/2027-0001.*2027-0002.*ST-2027-0001/);
});

async function openDraft() {
  const { addDraft, freeLine } = await helpers();
  const { pilot } = await pilotWith();
  const params = await addDraft(pilot, { lines: [freeLine('0')] });
  await openSignedIn(`/invoices/${params.id}`, pilot);
  return {
    editElsewhere: (body) => pilot.call(invoicesApi.update, { params, body }),
    saved: () => pilot.call(invoicesApi.get, { params }),
  };
}

test("an edit keeps another device's, and a draft that changed since is reviewed again", async () => {
  const { editElsewhere, saved } = await openDraft();
  await tap('Edit');
  await editElsewhere({ note: 'Order 118' });
  await fill('Days to pay', '30');
  await tap('Review');
  await see('Order 118', '1 Dec 2027');

  await tap('Issue invoice');
  await editElsewhere({ recipientName: 'Hotel Krn' });
  await tapAll('Issue', 'Issue');
  expect((await saved()).status).toBe('draft');
  await see(/Review it again/);
  await tapAll('Not yet', 'Issue invoice', 'Issue');
  await see('2027-0001', 'Hotel Krn', 'Nothing to pay');
});

test('when the reply to Issue is lost, the app finds out that it was issued', async () => {
  await openDraft();
  await tap('Issue invoice');
  server.faults.failNext(invoicesApi.issue, 'lostReply');
  const release = phone.network.holdNext(invoicesApi.get, 'reply');
  await tapAll('Issue', 'Not yet');
  await see('This may have been issued');
  release();
  await pass(3000);
  await see('2027-0001');
});

test("an admin picks a hotel's flights by pilot and origin, and reads what a pilot billed", async () => {
  const { addInvoice, seedOperator, VAT_PAYER } = await helpers();
  const [ana, bor] = [await pilotWith(), await pilotWith({ name: 'Bor Černe' })];
  const team = { admins: [ana.pilot], pilots: [bor.pilot] };
  const operatorId = await seedOperator(server, { ...team, ...VAT_PAYER });
  const sold = { operatorId, passengerSource: 'hotel', pilotFee: '60' };
  await ana.fly({ ...sold, passengerName: 'Mia Berg' });
  await bor.fly({ ...sold, passengerName: 'Tom Lee', passengerSource: 'online' });
  const flight = await bor.fly({ ...sold, passengerName: 'Eva Roy' });
  await addInvoice(bor.pilot, { recipientOperatorId: operatorId, flightIds: [flight.id] });
  await openSignedIn(`/invoices?issuerId=${operatorId}`, ana.pilot);

  await tapAll(/From pilots/, /Bor Černe/);
  await see('€73.20', 'SI00 20270001');
  expect(controls(/^(Void|Mark paid)$/)).toEqual([]);
  await goBack();
  await goBack();
  expect(currentPath()).toBe('/invoices');

  await tapAll(/October 2027/, 'Choose flights');
  await see('15 Oct · 12:00 · Mia Berg', 'Ana Kovač · Kobala · Hotel');
  await choose('Pilot', 'Bor Černe');
  await choose('Origin', 'Hotel');
  await tapAll('Select all', 'Use 1 flight');
  await see('Flown with Eva Roy.');
});
