import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readingApi } from '../api/reading';
import { readDocument } from './read-document';
import { drawnPage } from './testing/drawn-page';
import { datesOf, NO_DATE, read, sureOf } from './testing/read-drawing';

const licence = (...rows) => ['PARAGLIDER PILOT LICENCE', ...rows].join('\n');
const insurance = (...rows) => ['CERTIFICATE OF INSURANCE', ...rows].join('\n');

describe('a licence', () => {
  it.each([
    ['left', 'Issued         14.03.2026\nValid until    14.03.2029'],
    ['above', 'Datum izdaje     Velja do\n14.03.2026       14.03.2029'],
    ['run together above', 'Date of issue Expiry date\n14.03.2026    14.03.2029'],
    ['below', '\n14.03.2026     14.03.2029\nAusgestellt    Gültig bis'],
    ['glued on', 'Rilasciatoil14/03/2026\nScadenza14/03/2029'],
    ['shared', 'Issued / Expires    14.03.2026 / 14.03.2029'],
    ['like another word', "Date d'expiration    14/03/2029"],
    ['on both sides', 'Dieser Schein ist bis 14.03.2029 gültig.'],
    ['broken off', 'Nach Flug vom 14.03.2026 verlängert bis\n14.03.2029'],
    ['above the place and date of signing', 'Gültig bis    14.03.2029\nInnsbruck, am 14.03.2026'],
    ['to the right', '14.03.2026    Issued\n14.03.2029    Expires'],
    ['in a bracket', '14.03.2029 (expiry of this licence)'],
    ['followed by another', 'Licence valid until 14.03.2029, club fee until 01.05.2030'],
    ['one word', 'Validité : 14/03/2029'],
  ])('finds a label that is %s', (_, body) => {
    expect(read(licence(body))).toMatchObject({ type: 'licence', ...sureOf('2029-03-14') });
  });

  it("passes over the expiry of the holder's medical and insurance", () => {
    const page = licence(
      'Medical valid until      01.05.2030',
      'Expires                  14.03.2029',
      'Insurance valid until    31.12.2027',
    );
    expect(read(page)).toMatchObject({ type: 'licence', ...sureOf('2029-03-14') });
  });

  it('takes the tandem rating of a licence that does not expire', () => {
    const page = licence(
      'Berechtigung    erteilt       gültig bis',
      'Grundschein     01.05.2015    unbefristet',
      'Doppelsitzer    14.03.2026    14.03.2029',
      'Fluglehrer      01.05.2020    01.05.2030',
    );
    expect(read(page)).toMatchObject({ ...sureOf('2029-03-14'), noExpiry: false });
  });

  it.each([
    ['garbled', 'Tndm      14.03.2026    14.93.2029'],
    ['missing', 'Tandem    14.03.2026'],
  ])("is not sure of another row's date when the tandem rating's is %s", (_, tandemRow) => {
    const page = licence(
      'Rating    Issued        Expiry',
      tandemRow,
      'Istrctr   01.05.2020    01.05.2030',
    );
    expect(read(page).sure).toBe(false);
  });

  it("does not lend the tandem rating's label to the next row when its own date is hidden", () => {
    const page = licence(
      'Rating        Issued        Expiry',
      'Tandem        14.03.2026    ░░░░░░░░░░',
      'Instructor    01.05.2020    01.05.2030',
    );
    expect(read(page, { rowStep: 30 })).toMatchObject(NO_DATE);
  });

  it.each([
    ['a word in a cell', 'Solo      01.05.2015    Never'],
    ['a rating of unknown name', 'Powered   01.05.2020    01.05.2030'],
  ])("takes the tandem rating's row from a table with %s", (_, row) => {
    const page = licence(
      'Rating    Issued        Expires',
      row,
      'Tandem    14.03.2026    14.03.2029',
    );
    expect(read(page)).toMatchObject(sureOf('2029-03-14'));
  });

  it('takes the last of a table of renewals', () => {
    const page = licence('     Valid until', '1    14.03.2026', '2    14.03.2029');
    expect(read(page)).toMatchObject(sureOf('2029-03-14'));
  });

  it('gives no earlier renewal when glare hides the last', () => {
    const page = licence('     Valid until', '1    14.03.2026', '2    ░░░░░░░░░░');
    expect(read(page)).toMatchObject(NO_DATE);
  });

  it('offers both when licence and tandem rating expire on different days', () => {
    const reading = read(
      licence('Valid until           01.05.2030', 'Tandem valid until    14.03.2029'),
    );
    expect(reading.sure).toBe(false);
    expect(datesOf(reading)).toEqual(['2029-03-14', '2030-05-01']);
  });

  it.each([
    licence('Issued    01.05.2015', 'Valid     unlimited'),
    'IPPI CARD\nIssued    01.05.2015',
  ])('may have no expiry', (page) => {
    expect(read(page)).toMatchObject({ ...NO_DATE, noExpiry: true });
  });

  it.each([
    licence('Issued    01.05.2015'),
    licence('Valid                 unlimited', 'Tandem valid until    ░░░░░░░░░░'),
    licence('Valid                 unlimited', 'Tandem valid until'),
    licence('Valid     unlimited', 'Tndm      39.06.2029'),
    licence('Rating    Valid until', 'Solo      unlimited', 'Tandem'),
    licence('Tandem valid until    .10.30', 'The licence is permanent.'),
  ])('does not take a missing date for no expiry', (page) => {
    expect(read(page)).toMatchObject(NO_DATE);
  });

  it('offers, and never fills in, a date with a label in an unknown language', () => {
    const reading = read(licence('Išduota    14.03.2026', 'Iki kada   14.03.2029'));
    expect(reading).toMatchObject({ expiresOn: null, sure: false });
    expect(datesOf(reading)).toEqual(['2029-03-14']);
  });
});

describe('an insurance letter', () => {
  it.each([
    'Trajanje zavarovanja:    od 1. 2. 2027 do 31. 1. 2028',
    'Der Schutz besteht vom 01.02.2027, 00:00 Uhr bis 31.01.2028, 24:00 Uhr.',
    'La présente attestation est valable du 1er février 2027 au 31 janvier\n2028 inclus.',
    'Copertura dalle ore 24 del 01/02/2027 alle ore 24 del 31/01/2028',
    'Tiene vigencia desde el 02/01/2027 hasta el 31/01/2028',
    'Schutz besteht für den Piloten (Lizenz-Nr. 46198) in der Zeit vom 01.02.2027 bis 31.01.2028.',
    'Kritje se začne 1. 2. 2027 in preneha 31. 1. 2028 ob 24. uri.',
    'Efecto                    Vencimiento\n00:00 h del 01/02/2027    24:00 h del 31/01/2028',
    'Period    1 February 2027 to 31 January\n          2028, both days inclusive',
    'Period    01/02/2027 - 31/01/2028',
    'Period    01/02/2027    31/01/2028',
    'From    01/02/2027\nTo      31/01/2028',
    'Decorrenza    Scadenza      Scadenza rata\n01/02/2027    31/01/2028    01/08/2027',
  ])('ends with its period: %s', (period) => {
    const page = insurance(
      'Issued 15.12.2026',
      '',
      period,
      '',
      'The premium is payable by 15.02.2028.',
    );
    expect(read(page)).toMatchObject({ type: 'insurance', ...sureOf('2028-01-31') });
  });

  it.each([
    'Valid from 01.02.2027 to ░░░░░░░░░░',
    'Period    01.02.2027 -',
    'Valid from 01.02.2027',
  ])('never takes the start for the end: %s', (period) => {
    expect(read(insurance(period))).toMatchObject(NO_DATE);
  });

  it.each([
    'Der Vertrag verlängert sich um ein Jahr, wenn er nicht bis 31.10.2027 gekündigt wird.',
    'It replaces the one that expired on 31.10.2026.',
    'Premitu upiann do 22.03.2027',
    'Cover runs from 01.02.2027 up to the 31.0x2028 for this pilot.\n\nThis offer of ours to you is valid until 30.06.2027.',
    'Valid until    30.06.2027\nExtended to    /01/2028',
  ])('is not sure of a date that may not be the end of its cover: %s', (text) => {
    expect(read(insurance(text)).sure).toBe(false);
  });

  it('is not sure of a day whose first digit has left a gap in its sentence', () => {
    const page = drawnPage(
      insurance('The cover of this pilot is valid until 28 May 2027 at noon.'),
    );
    expect(readDocument(page, '2027-01-06')).toMatchObject(sureOf('2027-05-28'));
    const { characters } = page.lines[1];
    characters.splice(
      characters.findIndex(({ text }) => text === '2'),
      1,
    );
    expect(readDocument(page, '2027-01-06').sure).toBe(false);
  });

  it("does not lend a hidden expiry's label to the next row", () => {
    const page = insurance('Ablauf     ░░░░░░░░░░', 'Stichtag   03.11.2027');
    expect(read(page, { rowStep: 26 })).toMatchObject(NO_DATE);
  });
});

it.each([
  insurance('Insured pilot Nika Vzorcnik, holder of licence no. 2741', 'valid until 31.01.2028'),
  insurance('Lizenz-Nr.  GS 58214', '01.02.2027 bis 31.01.2028'),
  insurance("La garantie est acquise aux titulaires d'une licence jusqu'au 31/01/2028."),
  licence('Date of issue    31.01.2028'),
])('offers, and never chooses, a date whose label may not be its own: %j', (page) => {
  const reading = read(page);
  expect(reading.expiresOn).toBeNull();
  expect(datesOf(reading)).toEqual(['2028-01-31']);
});

describe('whose date it is', () => {
  it.each([
    'Passport valid until    01.05.2030',
    'Examiner\nValid until    01.05.2030',
    'Fishing licence valid until    01.05.2030',
    'Locker rental\nValid until    01.05.2030',
    'State ID\nValid until    01.05.2030',
    'The holder has shown to us a passport of his own.\nValid until    01.05.2030',
    'This special offer for all of our members is valid until 01.05.2030.',
  ])("passes over another thing's: %j", (block) => {
    expect(read(licence('Valid until    14.03.2029', '', block))).toMatchObject(
      sureOf('2029-03-14'),
    );
    expect(read(licence('Issued    14.03.2026', '', block)).expiresOn).toBeNull();
  });

  it('only offers a date beside a later one that nothing explains', () => {
    const reading = read(licence('Valid until    14.03.2029', '', 'Pratesta    01.05.2030'));
    expect(reading.sure).toBe(false);
    expect(datesOf(reading)).toEqual(['2029-03-14', '2030-05-01']);
  });
});

describe('the last day', () => {
  it.each([
    ['Ablauf    01.02.2028, 00:00 Uhr', '2028-01-31'],
    ['Ablauf    01.02.2028    0 Uhr', '2028-01-31'],
    ['Vencimiento: a las 00:00 horas del    01/02/2028', '2028-01-31'],
    ['Cover ends    February 1, 2028 at 12:00 a.m.', '2028-01-31'],
    ['Gültig vom 01.02.2027, 00:00 Uhr bis 01.02.2028', '2028-02-01'],
    ['Ablauf    01.02.2028, 12:00 Uhr', '2028-02-01'],
  ])('of %j is %s', (row, date) => {
    expect(read(insurance(row))).toMatchObject(sureOf(date));
  });

  it('is offered both ways when cover ends a minute into a day', () => {
    const reading = read(insurance('Cover ends    February 1, 2028 at 12:01 a.m.'));
    expect(reading).toMatchObject({ expiresOn: '2028-01-31', sure: false });
    expect(datesOf(reading)).toEqual(['2028-01-31', '2028-02-01']);
  });

  it.each(['9t June 2028', 'gh June 2028', '9" June 2028', '9 m June 2028'])(
    'is not the end of the month in %j',
    (date) => {
      expect(read(licence(`Valid until    ${date}`)).sure).toBe(false);
    },
  );

  it.each(['Valid for 24 months', 'Validità    24 mesi', 'Das Zeugnis gilt zwei Jahre.'])(
    'is computed, and only offered, for %j',
    (term) => {
      expect(read(`MEDICAL CERTIFICATE\nIssued    17.07.2026\n${term}`)).toMatchObject({
        expiresOn: null,
        choices: [{ date: '2028-07-17', label: '24 months from issue' }],
      });
    },
  );
});

it.each([
  ['Erste-Hilfe-Bescheinigung\nGültig bis    14.03.2029', 'First aid certificate'],
  ["Flight Radio Operator's Licence\nExpires    14.03.2029", 'Radio licence'],
  ['OSEBNA IZKAZNICA\nVelja do    14.03.2029', 'ID card'],
  ['RESERVE REPACK CARD\nNext repack due    14.03.2029', 'Reserve repack card'],
  ['AVALANCHE CERTIFICATE\nValid until    14.03.2029', 'Avalanche certificate'],
])('takes %j for another paper, and suggests its title', (page, title) => {
  expect(read(page)).toMatchObject({ type: 'other', title, ...sureOf('2029-03-14') });
});

describe('03/04/2028', () => {
  it.each([
    ['a European card', 'DOVOLJENJE PILOTA\nVelja do 03/04/2028', '2028-04-03'],
    ['a US card', 'United States Pilot License\nExpires 03/04/2028', '2028-03-04'],
    ['a card with another date', 'Pilot card\nIssued 03/25/2026\nExpires 03/04/2028', '2028-03-04'],
  ])('on %s', (_, page, date) => {
    expect(read(page)).toMatchObject(sureOf(date));
  });

  it('is offered both ways when nothing settles it', () => {
    const reading = read('Pilot card\nExpires 03/04/2028');
    expect(reading.sure).toBe(false);
    expect(datesOf(reading)).toEqual(['2028-04-03', '2028-03-04']);
  });
});

describe('a doubtful date is not sure', () => {
  it.each([
    ['faint digits', '27.07.2028', { faint: '27.07.2028' }],
    ['glare beside it', '27.07.2028░░', {}],
    ['a lost digit', '7.07.2028', {}],
    ['a lost day', '07.2028', {}],
    ['a year cut short', '27.07.20', {}],
    ['a thumb beside it', '7.11.2028', { covered: '7.11.2028' }],
    ['a day before the issue', '27.07.2025', {}],
    ['a repaired digit', '27.07.2928', {}],
    ['a day just after the issue', '20.04.2026', {}],
    ['a day decades off', '27.07.2078', {}],
  ])('with %s', (_, expiry, options) => {
    expect(
      read(licence('Issued         14.03.2026', `Valid until    ${expiry}`), options).sure,
    ).toBe(false);
  });
});

describe('the number', () => {
  it.each([
    [
      insurance(
        'Customer no.    40083718',
        'Licence no.     SI-JP-2612',
        'Policy no.      OD28-5008489',
      ),
      'OD28-5008489',
    ],
    [
      insurance(
        'Le pilote, licence n 7925323K, beneficie du contrat n FR04o71641AVgarantissant sa part',
      ),
      'FR04071641AV',
    ],
    [licence('Tel. 041 555 123', 'Lizenz-Nr.:    GS 47558'), 'GS 47558'],
    [licence('Member #    Expires', '785460      12/25/2027'), '785460'],
    [licence('Association # 98765'), '98765'],
    [licence('N.VL637786'), 'VL637786'],
    [
      insurance(
        'Le pilote est garanti en responsabilite civile par le contrat n°',
        'FRA2809786, ayant pris effet ce jour',
      ),
      'FRA2809786',
    ],
    [
      insurance('Replaces policy no.   010332610088', 'Policy no.            058757369797'),
      '058757369797',
    ],
    [licence('No. Sl-JP-45O6'), 'SI-JP-4506'],
    [licence('Card no. SL0-7484'), 'SLO-7484'],
    [licence('Br./No.HR-MC-879139'), 'HR-MC-879139'],
    [licence('N RPPS 10165820397', 'n CM-66-5937'), 'CM-66-5937'],
    [licence('III Nr.    GS-417627', '', 'Mitglieds-Nr. 07915622'), 'GS-417627'],
    [licence('Tel. 041 555 123', 'Issued 14.03.2026'), null],
  ])('of %j', (page, number) => {
    expect(read(page).number).toBe(number);
  });
});

it('only offers the date of a card that speaks of flying and never calls itself a licence', () => {
  const reading = read('PARAGLIDING SUMMER\nValid until 27/07/2029');
  expect(reading.expiresOn).toBeNull();
  expect(datesOf(reading)).toEqual(['2029-07-27']);
});

it.each([
  'Lakeside Cafe\nVoucher no. 527007\nValid until 27/07/2029',
  "FORFAIT SAISON PARAPENTE\nCarte n 6092\nValable jusqu'au 21/08/2027",
])('gives nothing from %j, though it has a number and an expiry', (page) => {
  const reading = read(page);
  expect(reading).toMatchObject({
    ...NO_DATE,
    type: null,
    number: null,
    problems: ['notADocument'],
  });
});

it('keeps to the contract, and is sure only of a printed date, on any jumble of text', () => {
  const piece = fc.constantFrom(
    ...[
      'MEDICAL',
      'Licence',
      'Insurance',
      'Class 2',
      'LAPL',
      'Valid',
      'until',
      'from',
      'Expiry',
      'No.',
    ],
    ...[
      '27.07.2028',
      '01.02.2027',
      '12345',
      'unlimited',
      '-',
      '░░',
      ' ',
      ' ',
      '   ',
      '\n',
      '\n',
      '😀',
    ],
  );
  const fields = readingApi.read.reply.omit({
    rotation: true,
    size: true,
    page: true,
    pages: true,
    corners: true,
  });
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const reading = fields.parse(read(pieces.join(' ')));
      if (reading.expiresOn) expect(datesOf(reading)[0]).toBe(reading.expiresOn);
      if (reading.sure) expect(['2028-07-27', '2027-02-01']).toContain(reading.expiresOn);
      if (reading.noExpiry) expect(reading.choices).toEqual([]);
    }),
    { seed: 3, numRuns: 400 },
  );
});
