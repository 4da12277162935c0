// Everything here is sent to version 1, so it is written in that version's API.
import sharp from 'sharp';

const address = (street, postcode, city, country = '') => ({ street, postcode, city, country });
const VAT_PAYER = {
  address: address('Gregorčičeva ulica 4', '5220', 'Tolmin'),
  iban: 'SI56191000000123438',
  vatId: 'SI50223054',
  taxNumber: '50223054',
};
const COMPANY = {
  name: 'Soča Tandem d.o.o.',
  address: address('Vzorčna ulica 12', '5220', 'Tolmin'),
  vatId: 'SI12345679',
  taxNumber: '12345679',
};
const HOTEL = {
  recipientName: 'Hotel Krn d.o.o.',
  recipientAddress: address('Trg svobode 12', '5222', 'Kobarid'),
};
const line = (description, qty, unitPrice) => ({ description, qty, unitPrice });

async function foundCompany({ admin, ana, bor }) {
  await ana.request('PATCH', '/profile', {
    ...VAT_PAYER,
    invoiceFooter: 'Hvala za zaupanje & <lep let>',
    defaultPrice: '170',
    reviewUrl: 'https://example.com/review',
    openingFlights: 1240,
    openingMinutes: 29_760,
  });
  await bor.request('PATCH', '/profile', { ...VAT_PAYER, vatId: null, chargesVat: false });
  const { id } = await admin.add('/operators', {
    ...VAT_PAYER,
    ...COMPANY,
    timezone: 'Europe/Ljubljana',
  });
  for (const email of [ana.email, bor.email, 'invited@example.com']) {
    await admin.request('POST', `/operators/${id}/members`, { email, role: 'pilot' });
  }
  for (const pilot of [ana, bor]) await pilot.request('POST', `/operators/${id}/accept`);
  const kobala = { name: 'Kobala', lat: 46.1806, lon: 13.7794, altitudeM: 1080 };
  return { operatorId: id, siteId: (await admin.add('/sites', { ...kobala, operatorId: id })).id };
}

async function planShifts({ admin, ana, bor }, { operatorId, siteId }) {
  const day = { operatorId, date: '2027-07-22' };
  const shift = { ...day, siteId, startTime: '09:00', endTime: '16:00', places: 3 };
  const kept = await admin.add('/shifts', { ...shift, note: 'Van leaves at 08:30' });
  const cancelled = await admin.add('/shifts', { ...shift, date: '2027-07-23' });
  await ana.request('POST', `/shifts/${kept.id}/claim`);
  await bor.request('POST', `/shifts/${cancelled.id}/claim`);
  await admin.request('POST', `/shifts/${cancelled.id}/cancel`);

  const booking = { ...day, phone: '+49 170 1234567', slot: '10:00', source: 'hotel' };
  await admin.add('/reservations', { ...booking, name: 'Müller family', groupSize: 3 });
  const { id } = await admin.add('/reservations', { ...booking, name: 'Rossi', groupSize: 1 });
  await admin.request('POST', `/reservations/${id}/confirm`);
  await admin.request('POST', `/reservations/${id}/assign`, { shiftId: kept.id });
}

async function fileDocuments(pilot) {
  const photo = (background) =>
    sharp({ create: { width: 24, height: 16, channels: 3, background } })
      .jpeg()
      .toBuffer();
  await pilot.request('PUT', '/documents/consent');
  const documents = [
    { type: 'medical', title: 'Class 2', number: 'SVN.MED.40817', expiresOn: '2028-05-14' },
    { type: 'licence', number: 'SI-JP-2741', expiresOn: null },
  ];
  for (const fields of documents) {
    const { id } = await pilot.add('/documents', fields);
    await pilot.request('POST', `/documents/${id}/image`, undefined, {
      image: await photo('white'),
    });
    await pilot.request('POST', `/documents/${id}/image?side=back`, undefined, {
      image: await photo('teal'),
    });
  }
  await pilot.add('/documents', { type: 'insurance', number: 'TP-77', expiresOn: '2027-08-01' });
}

function logbookOf(pilot, siteId) {
  let day = 0;
  return async (fields) => {
    const startAt = `2027-07-${String(++day).padStart(2, '0')}T10:00:00Z`;
    const usual = { durationMin: 20, price: '170', paymentMethod: 'invoice', conditions: 'smooth' };
    return (await pilot.add('/flights', { ...usual, siteId, startAt, ...fields })).id;
  };
}

async function flyAndBill({ admin, ana, bor }, { operatorId, siteId }) {
  const wing = { type: 'wing', make: 'Ozone', model: 'Magnum 4', serial: 'M4-4196', operatorId };
  const { id: wingId } = await ana.add('/equipment', { ...wing, nextInspection: '2027-10-01' });
  await admin.add('/equipment', { ...wing, type: 'reserve', ownedByOperator: true });
  const abroad = await ana.add('/sites', { name: 'Sarangkot', timezone: 'Asia/Kathmandu' });
  const contact = await bor.add('/contacts', { name: 'Flugschule Drautal', usualFee: '70' });
  const [anaFlies, borFlies] = [logbookOf(ana, siteId), logbookOf(bor, siteId)];

  await anaFlies({
    wingId,
    price: '85,50',
    paymentMethod: 'cash',
    passengerName: 'Zoë Šavli',
    passengerPhone: '041123456',
    passengerSource: 'online',
    windKmh: 14.5,
    windDirDeg: 225,
    tempC: -2,
    weatherEstimated: true,
    notes: 'Two lines,\n"quoted"',
  });
  await anaFlies({ siteId: abroad.id, startAt: '2027-01-05T17:45:00Z', paymentMethod: 'card' });
  await anaFlies({ startAt: '2072-07-01T10:00:00Z' });
  await ana.request('DELETE', `/flights/${await anaFlies()}`);

  const forCompany = [
    await anaFlies({ operatorId, wingId, pilotFee: '60' }),
    await anaFlies({ operatorId, pilotFee: '60', paymentMethod: 'cash' }),
    await anaFlies({ operatorId }),
  ];
  const toCompany = {
    recipientOperatorId: operatorId,
    recipientName: COMPANY.name,
    recipientAddress: COMPANY.address,
    recipientVatId: COMPANY.vatId,
  };
  await ana.issue({ ...toCompany, flightIds: forCompany }, '?firstNumber=41');

  const toHotel = { ...HOTEL, pricesIncludeVat: true, flightIds: [await anaFlies()] };
  const paid = await ana.issue({ ...toHotel, lines: [line('Video', '1,5', '33,33')] });
  await ana.request('PUT', `/invoices/${paid.id}/payment`, { paidOn: '2027-07-20' });

  const mistaken = await ana.issue({ ...HOTEL, lines: [line('Voucher', '5', '160')] });
  await ana.request('POST', `/invoices/${mistaken.id}/void`, { reason: 'Four, not five' });
  await ana.issue({ ...HOTEL, lines: [line('Voucher', '4', '160')], replacesId: mistaken.id });
  await ana.issue({ recipientName: 'Zoë Šavli', vatRate: '9.5', lines: [line('Let', '1', '0')] });
  await ana.issue({
    recipientName: 'Ridge Tours Ltd',
    recipientAddress: address('1 High Street', 'LA22 9BT', 'Ambleside', 'United Kingdom'),
    vatRate: '0',
    note: 'Reverse charge',
    lines: [line('Guiding', '2', '450')],
  });
  await ana.add('/invoices', { ...HOTEL, flightIds: [await anaFlies()] });

  await bor.issue({
    recipientOperatorId: contact.id,
    recipientName: contact.name,
    recipientAddress: address('Hauptplatz 1', '9761', 'Greifenburg', 'Österreich'),
    recipientVatId: 'ATU13585627',
    flightIds: [await borFlies({ operatorId: contact.id, pilotFee: '70' })],
  });
  await admin.issue({ ...HOTEL, issuerId: operatorId, flightIds: forCompany.slice(0, 1) });
}

/** An operator with its admin, a pilot who charges VAT and one who does not. */
export async function fillAccounts(accounts) {
  const company = await foundCompany(accounts);
  await planShifts(accounts, company);
  await fileDocuments(accounts.ana);
  await flyAndBill(accounts, company);
  return company;
}
