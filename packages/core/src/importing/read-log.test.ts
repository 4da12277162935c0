import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readLog, sheetOfText } from '.';

const TODAY = '2027-07-15';

function readSheets(sheets, options = {}) {
  const flights = [];
  return { ...readLog(sheets, options, TODAY, (flight) => flights.push(flight)), flights };
}

const read = (text, options) => readSheets([sheetOfText(text)], options);
const lines = (...rows) => rows.join('\n');
const column = (log, name) => log.flights.map((flight) => flight[name]);
const meanings = (log) => log.columns.map(({ meaning }) => meaning);

describe('titles', () => {
  test.each([
    'Datum;Ura;Vzletišče;Trajanje;Padalo;Potnik;Cena;Opombe',
    'Datum;Uhrzeit;Startplatz;Flugzeit (min);Schirm;Passagier;Preis €;Bemerkungen',
    'DATE;TIME;TAKE-OFF;Airtime;Glider;Passenger;Price (EUR);Comments',
    'Date;Heure;Décollage;Durée;Voile;Passager;Prix;Commentaire',
    'Data;Ora;Decollo;Tempo;Vela;Passeggero;Prezzo;Note',
  ])('%s needs no set-up', (titles) => {
    expect(
      read(lines(titles, '15.7.2024;9:30;Kobala;25;Gin Fuse;Maja;85,5 €;Lepo')).flights,
    ).toMatchObject([
      {
        date: '2024-07-15',
        time: '09:30',
        site: 'Kobala',
        durationMin: 25,
        wing: 'Gin Fuse',
        passengerName: 'Maja',
        price: '85.50',
        notes: 'Lepo',
      },
    ]);
  });

  test('what the file does not say stays unknown, and other columns go into the notes', () => {
    const log = read(lines('Date,Site,Km,Price (CHF),Payment', '2024-07-15,Stol,12,150,voucher'));
    expect(log.flights).toMatchObject([
      {
        time: null,
        instant: null,
        durationMin: null,
        price: null,
        paymentMethod: null,
        conditions: null,
        passengerSource: null,
        notes: 'Km: 12\nPrice (CHF): 150\nPayment: voucher',
      },
    ]);
  });

  test('a word that means two things is decided by its values', () => {
    const places = read(lines('Datum;Start;Landung;Time', '15.7.2024;Kobala;Tolmin;00:25:00'));
    expect(meanings(places)).toEqual(['date', 'site', 'notes', 'duration']);
    const times = read(lines('Datum;Start;Landung;Ort', '15.7.2024;10:05;10:30;Kobala'));
    expect(meanings(times)).toEqual(['date', 'time', 'landingTime', 'site']);
    expect(column(times, 'durationMin')).toEqual([25]);
    expect(meanings(read(lines('Date,Time', '2024-07-15,14:30')))).toEqual(['date', 'time']);
  });

  test('a file with no titles is read by its values, and the pilot names the rest', () => {
    const text = '"1","26.8.2023","08:30","0:5","Gin Fuse","Stol"';
    expect(read(text).flights).toMatchObject([
      { time: '08:30', durationMin: 5, site: '', notes: '1\nGin Fuse\nStol' },
    ]);
    const columns = ['ignored', 'date', 'time', 'duration', 'wing', 'site'];
    expect(read(text, { columns }).flights).toMatchObject([
      { site: 'Stol', wing: 'Gin Fuse', notes: '' },
    ]);
    expect(read(text, { columns: ['date'] }).question.message).toMatch(/has 6 columns/);
    expect(read('Site,Wing\nStol,Gin').question.about).toBe('columns');
  });

  test("Logfly's short header is parted, and an hour that lost a digit is never guessed", () => {
    const log = read(
      lines(
        'IGC fileDate;Hour;UTC;Duration;Site;Glider;Comment',
        '2023_10_08_16_19_31.IGC;2023-10-08 ;6:19:31;120;0h37mn;Stol;Alpina;null',
        'track.IGC;2023-10-09 ;3:36:25;120;1h06mn;Stol;Alpina;null',
      ),
    );
    expect(log.flights).toMatchObject([
      { time: '16:19', durationMin: 37, site: 'Stol', notes: expect.not.stringMatching(/null/) },
      { time: null, durationMin: 66 },
    ]);
  });

  test("Flightbook's solo flights keep a price only in their notes", () => {
    const log = read(
      lines(
        'No,Date,Start,Time,Price,Tandem',
        '2,04.03.2025,Stol,01:25:17,12,No',
        '1,04.02.2025,Kuk,00:18:00,130,Yes',
      ),
    );
    expect(log.flights).toMatchObject([
      { kind: 'solo', date: '2025-03-04', durationMin: 85, price: null, notes: 'No: 2\nPrice: 12' },
      { kind: 'tandem', price: '130.00' },
    ]);
    expect(column(read('Date,Site,Tandem\n2024-07-15,A,x\n2024-07-15,A,'), 'kind')).toEqual([
      'tandem',
      'solo',
    ]);
  });
});

describe('values', () => {
  test.each([
    ['Trajanje', ['25', '0:25', '00:24:40', '25 min', "25'", '0h25', '25,0'], 25],
    ['Duration', ['1:05', '1h05mn', '1 h 5 min', '65'], 65],
    ['Duration', ['0,5', '0.50'], 30],
    ['Ure', ['2', '2:00'], 120],
    ['Duration', ['18:10', '17:45:00'], 18],
  ])('%s: %j are %i minutes', (title, cells, minutes) => {
    const log = read(lines(`Date;${title}`, ...cells.map((cell) => `2024-07-15;${cell}`)));
    expect(column(log, 'durationMin')).toEqual(cells.map(() => minutes));
  });

  test('hours and minutes in two columns are added, unless they repeat each other', () => {
    expect(column(read('Date;Hours;Minutes\n2024-07-15;1;10'), 'durationMin')).toEqual([70]);
    expect(column(read('Date;Hours;Minutes\n2024-07-15;0,5;30'), 'durationMin')).toEqual([30]);
  });

  test.each([
    '5.3.2024',
    '05. 03. 24',
    '2024/3/5',
    '20240305',
    '5. marec 2024',
    'Tue, 5 Mar 2024',
    'March 5th, 2024',
    '5-Mär-24',
    'mar 5 mars 2024',
    '45356',
    '2024-03-05 00:00:00',
  ])('%s is 5 March 2024, at no known time', (date) =>
    expect(read(`Date;Site\n${date};Stol`).flights).toMatchObject([
      { date: '2024-03-05', time: null },
    ]),
  );

  test('one date settles the order of day and month for all, and with none the pilot is asked', () => {
    const dated = (...dates) => lines('Date,Site', ...dates.map((date) => `${date},Stol`));
    expect(column(read(dated('1/2/2024', '13/2/2024')), 'date')).toEqual([
      '2024-02-01',
      '2024-02-13',
    ]);
    expect(column(read(dated('1/2/2024', '2/13/2024')), 'date')).toEqual([
      '2024-01-02',
      '2024-02-13',
    ]);
    expect(read(dated('1/2/2024')).question.message).toMatch(/"1\/2\/2024" can be read two ways/);
    expect(read(dated('1/2/2024', '13/2/2024', '2/13/2024')).question.about).toBe('dateOrder');
    expect(column(read(dated('1/2/2024'), { dateOrder: 'monthFirst' }), 'date')).toEqual([
      '2024-01-02',
    ]);
  });

  test('a row of several flights shares out a total to the minute and the cent', () => {
    const text = lines(
      'Datum;Kraj;Št. letov;Trajanje;Cena',
      '15.7.2024;Stol;1;20;100',
      '16.7.2024;Stol;3;62;100',
    );
    const log = read(text);
    expect(log.choices).toMatchObject({ airtimeOf: 'all', moneyOf: 'each' });
    expect(column(log, 'durationMin')).toEqual([20, 21, 21, 20]);
    expect(column(read(text, { moneyOf: 'all' }), 'price')).toEqual([
      '100.00',
      '33.34',
      '33.33',
      '33.33',
    ]);
  });
});

describe('rows', () => {
  test('headings, repeated titles and totals are passed over, and each bad row is named', () => {
    const log = read(
      lines(
        'Dnevnik letov;;;',
        '',
        'Datum;Vzletišče;Trajanje;Cena',
        'Julij 2024;;;',
        '15.7.2024;Stol;20;1.250,00',
        '15.7.2024;Stol;20;-',
        ';;40;',
        'Datum;Vzletišče;Trajanje;Cena',
        '31.2.2024;Stol;20;',
        '1.8.2072;Stol;20;',
        '1.8.2024;Stol;dolgo;1.250',
        ';Stol;20;',
        '2.8.2024;Stol;20;85;50',
        '2.8.2024;Skupaj;20;',
        'SKUPAJ 2024;;100;1250',
      ),
    );
    expect(column(log, 'price')).toEqual(['1250.00', null]);
    expect(log.passedOverRows).toEqual([4, 7, 8, 14, 15]);
    expect(log.problems.map(({ row, message }) => `${row} ${message}`)).toEqual([
      '9 Datum: "31.2.2024" is not a day of the calendar, with the day first',
      '10 Datum: "1.8.2072" is in the future',
      expect.stringMatching(/^11 Trajanje: "dolgo" is not an airtime.*"1.250".*two ways/),
      '12 The row has no date',
      expect.stringMatching(/^13 The row has more cells/),
    ]);
  });

  test('a quotation mark that is never closed refuses the file and names its row', () => {
    expect(() => read('Date,Notes\n2024-07-15,"oops\n2024-07-16,fine')).toThrow(/Row 2/);
  });

  test('sheets of flights are joined by their titles, and others are named', () => {
    const sheet = (name, text) => ({ ...sheetOfText(text), name });
    const log = readSheets([
      sheet('Costs', 'Date;Description;Price\n1.7.2023;Fuel;50'),
      sheet('2023', 'Date;Site;Minutes\n15.7.2023;Stol;20'),
      sheet('2024', 'Minutes;Wing;DATE;Site\n30;Gin;15.7.2024;Kuk\nx;Gin;16.7.2024;Kuk'),
    ]);
    expect(log).toMatchObject({
      flights: [
        { site: 'Stol', wing: '' },
        { site: 'Kuk', durationMin: 30, wing: 'Gin' },
      ],
      problems: [{ sheet: '2024', row: 3 }],
      passedOverSheets: ['Costs'],
    });
  });
});

test('the same log, saved in any ordinary way, gives the same flights', () => {
  const flight = fc.record({
    day: fc.integer({ min: 1, max: 28 }),
    month: fc.integer({ min: 1, max: 12 }),
    site: fc.constantFrom('Kobala', 'Fanas, Eggli', 'Stol; vrh', 'Kuk "B"'),
    minutes: fc.integer({ min: 6, max: 200 }),
    cents: fc.integer({ min: 0, max: 30_000 }),
  });
  const two = (number) => String(number).padStart(2, '0');
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnds: fc.array(fc.constantFrom('\n', '\r\n', '\r', '\r\n\r\n'), { minLength: 1 }),
    above: fc.constantFrom('', '\ufeff', 'sep=;\n', 'My flights, 2024\n\n'),
    inCase: fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.toLowerCase(),
    ),
    date: fc.constantFrom(
      ({ day, month }) => `2024-${two(month)}-${two(day)}`,
      ({ day, month }) => `${day}. ${month}. 2024`,
      ({ day, month }) => `${two(day)}/${two(month)}/24`,
      ({ day, month }) => `${month}/${day}/2024`,
    ),
    airtime: fc.constantFrom(
      String,
      (minutes) => `${Math.floor(minutes / 60)}:${two(minutes % 60)}`,
    ),
    decimal: fc.constantFrom('.', ','),
  });
  fc.assert(
    fc.property(fc.array(flight), style, (others, { delimiter, lineEnds, ...way }) => {
      const flights = [{ day: 28, month: 1, site: 'Stol', minutes: 20, cents: 100 }, ...others];
      const price = ({ cents }) => (cents / 100).toFixed(2);
      const rows = [
        ['Datum', 'Vzletišče', 'Trajanje', 'Cena'].map(way.inCase),
        ...flights.map((each) => [
          way.date(each),
          each.site,
          way.airtime(each.minutes),
          price(each).replace('.', way.decimal),
        ]),
      ];
      const quote = (cell) =>
        /"/.test(cell) || cell.includes(delimiter) ? `"${cell.replace(/"/g, '""')}"` : cell;
      const text = rows.map(
        (row, at) => row.map(quote).join(delimiter) + lineEnds[at % lineEnds.length],
      );
      expect(read(way.above + text.join('')).flights).toMatchObject(
        flights.map((each) => ({
          date: `2024-${two(each.month)}-${two(each.day)}`,
          site: each.site,
          durationMin: each.minutes,
          price: price(each),
        })),
      );
    }),
    { seed: 15 },
  );
});
