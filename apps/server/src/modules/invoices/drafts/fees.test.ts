import { beforeEach, expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { draftWarnings } from '@tandem/core/invoices';
import { addDraft, addInvoice, freeLine, issue, VAT_PAYER } from '../../../testing/invoices';
import { addFlight, addSite, seedOperator } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';

const server = await standInForSuite();
beforeEach(() => server.clock.set('2027-07-31T10:00:00Z'));

/** Four flights sold for 150.00: one with a fee of 70.00, two with none, and one of the pilot's own. */
async function draftToOperator() {
  const pilot = await server.signIn(VAT_PAYER);
  const operatorId = await seedOperator(server, { admins: [pilot], ...VAT_PAYER });
  const site = await addSite(pilot);
  const fly = (day, fields) =>
    addFlight(pilot, site.id, { startAt: `2027-07-${day}T10:00:00Z`, price: '150', ...fields });
  const flights = [
    await fly(11, { operatorId, pilotFee: '70' }),
    await fly(12, { operatorId }),
    await fly(13, { operatorId }),
    await fly(14, {}),
  ];
  const flightIds = flights.map(({ id }) => id);
  const draft = await addDraft(pilot, {
    flightIds,
    recipientOperatorId: operatorId,
    lines: [freeLine('20')],
    note: 'Order 118',
  });
  return {
    pilot,
    operatorId,
    flightIds,
    draft,
    setFee: (pilotFee, lineId) =>
      pilot.call(invoicesApi.setFee, { params: draft, body: { pilotFee, lineId } }),
    loggedFees: () =>
      Promise.all(
        flights.map(async (params) => (await pilot.call(flightsApi.get, { params })).pilotFee),
      ),
  };
}

test("a review warns of flights at their full price, and of those that are not the recipient's", async () => {
  const { pilot, operatorId, flightIds, draft } = await draftToOperator();

  expect(draftWarnings(draft)).toMatchObject([
    {
      title: '2 flights with no pilot fee',
      message: expect.stringContaining('12 Jul 2027 at 12:00, Kobala, and 1 more.'),
    },
    {
      title: '1 flight not logged for this operator',
      message: expect.stringContaining('14 Jul 2027 at 12:00, Kobala.'),
    },
  ]);
  const toPassenger = await addDraft(pilot, { flightIds });
  const toHotel = await addDraft(pilot, { issuerId: operatorId, flightIds: [flightIds[1]] });
  expect(draftWarnings(toPassenger)).toMatchObject([{ title: '3 flights flown for an operator' }]);
  expect(draftWarnings(toHotel)).toEqual([]);
});

test('a fee goes to the flights that lack one, in the draft and in the logbook', async () => {
  const { pilot, draft, setFee, loggedFees } = await draftToOperator();

  const repriced = await setFee('65,50');

  expect(repriced).toMatchObject({ netTotal: '371.00', note: 'Order 118' });
  expect(draftWarnings(repriced)).toMatchObject([{ topic: 'stray' }]);
  expect(await loggedFees()).toEqual(['70.00', '65.50', '65.50', null]);
  expect(await issue(pilot, draft)).toMatchObject({ netTotal: '371.00' });
});

test("the company's invoice leaves the pilot's fee free, and stays as it is", async () => {
  const { pilot, operatorId, flightIds, setFee, loggedFees } = await draftToOperator();
  const toHotel = await addInvoice(pilot, { issuerId: operatorId, flightIds: [flightIds[2]] });

  expect(await setFee('60')).toMatchObject({ netTotal: '360.00' });
  expect(await loggedFees()).toEqual(['70.00', '60.00', '60.00', null]);
  expect(await pilot.call(invoicesApi.get, { params: toHotel })).toEqual(toHotel);
});

test("a mistyped fee is changed again on its line, and a stale line's is refused", async () => {
  const { draft, setFee, loggedFees } = await draftToOperator();
  const { lines } = await setFee('6');

  await expect(setFee('60', draft.lines[0].id)).rejects.toMatchObject({ code: 'conflict' });
  await setFee('60', lines.find(({ unitPrice }) => unitPrice === '6.00').id);

  expect(await loggedFees()).toEqual(['70.00', '60.00', '60.00', null]);
});

test('the full price is an answer too, given before there is a draft, and no billed fee moves', async () => {
  const { pilot, operatorId: recipientOperatorId, flightIds, loggedFees } = await draftToOperator();
  await addInvoice(pilot, { recipientOperatorId, flightIds: [flightIds[0]] });

  const { items } = await pilot.call(invoicesApi.setFlightFees, {
    body: { recipientOperatorId, flightIds, pilotFee: null },
  });

  expect(items.filter(({ whyFullPrice }) => whyFullPrice === 'noFee')).toEqual([]);
  expect(await loggedFees()).toEqual(['70.00', '150.00', '150.00', null]);
});

test('an issued invoice takes no fee', async () => {
  const { pilot, draft, setFee } = await draftToOperator();
  await issue(pilot, draft);

  await expect(setFee('65')).rejects.toMatchObject({ code: 'invoiceFrozen' });
});
