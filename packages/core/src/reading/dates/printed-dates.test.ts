import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, isoDate } from '../../dates';
import { findPrintedDates } from './printed-dates';
import { LANGUAGES } from '../vocabulary';

const TODAY = '2027-01-06';
const SEEDED = { seed: 3, numRuns: 2000 };

const meanings = (text) =>
  findPrintedDates(text, TODAY)
    .filter(({ isFragment }) => !isFragment)
    .map(({ interpretations }) => [...new Set(interpretations.map(({ date }) => date))]);

describe('printed dates', () => {
  it.each([
    ['27/07/2028', '2028-07-27'],
    ['27. 7. 2028', '2028-07-27'],
    ['03.04.2028.', '2028-04-03'],
    ['27-07-28', '2028-07-27'],
    ['27.07.77', '1977-07-27'],
    ['2028-04-03', '2028-04-03'],
    ['2028. 04. 03.', '2028-04-03'],
    ['07/27/2028', '2028-07-27'],
    ['27 JUL 2028', '2028-07-27'],
    ['27-Jul-28', '2028-07-27'],
    ['04 MAR/MARS 2028', '2028-03-04'],
    ['3rd of April 2028', '2028-04-03'],
    ['3oth Mar, 2028', '2028-03-30'],
    ['Sept. 4, 2028', '2028-09-04'],
    ['1er février 2028', '2028-02-01'],
    ['5. Janner 2028', '2028-01-05'],
    ['29. maja 2027', '2027-05-29'],
    ['13 de octubre de 2027', '2027-10-13'],
    ['2028. marcius 4.', '2028-03-04'],
    ['13. VI. 2028', '2028-06-13'],
    ['13 XI 2028', '2028-11-13'],
    ['13.II.2028', '2028-02-13'],
    ['14 MRZ 2028', '2028-03-14'],
    ['417/13.06.2028', '2028-06-13'],
    ['4170/13/06/2028', '2028-06-13'],
    ['20280727', '2028-07-27'],
    ['JUL-27-2028', '2028-07-27'],
    ['2028-07', '2028-07-31'],
    ['02/2028', '2028-02-29'],
    ['09/27', '2027-09-30'],
    ['February 2027', '2027-02-28'],
  ])('reads %s', (text, date) => {
    expect(meanings(text)).toEqual([[date]]);
  });

  it.each([
    ['Class227/07/2028', '2028-07-27'],
    ['veljado12.O2.2O27', '2027-02-12'],
    ['ler janvier 2027', '2027-01-01'],
    ['3rdApril2028', '2028-04-03'],
    ['21.06 2030', '2030-06-21'],
    ['2030 06.21', '2030-06-21'],
    ['04 0CT 2028', '2028-10-04'],
    ['23 ag0st0 2031', '2031-08-23'],
    ['31 decenbre 2027', '2027-12-31'],
    ['13deoctubrede2027', '2027-10-13'],
    ['25.12.2026.24:00', '2026-12-25'],
    ['16.11202712:00', '2027-11-16'],
    ['28. 1ipnja 2029.', '2029-06-28'],
    ['9t June 2028', '2028-06-09'],
    ['Apr11 2029', '2029-04-30'],
    ['SCAD.10/2028', '2028-10-31'],
  ])('repairs %s', (text, date) => {
    expect(meanings(text)).toEqual([[date]]);
  });

  it.each(['25.03.2927', '2510312027', '25.63.2027', '2503/2027', '2 5.03.2027'])(
    'marks %s as repaired',
    (text) => {
      expect(meanings(text)).toEqual([['2027-03-25']]);
      expect(findPrintedDates(text, TODAY)).toMatchObject([{ repaired: true }]);
    },
  );

  it.each([
    '31.02.2028',
    '05.16.2027',
    '27/07/202',
    '1.000.000,00 EUR',
    '13:42',
    'SVN.MED.27571',
    '1178/2011',
    '/07/2028',
  ])('finds no date in %s', (text) => expect(meanings(text)).toEqual([]));

  it.each(['31.02.2028', '/07/2028', '31.0x2028', '9 Dcmr 2028', '.10.28'])(
    'sees what is left of a date in %s',
    (text) => {
      expect(findPrintedDates(text, TODAY)).toMatchObject([{ isFragment: true }]);
    },
  );

  it('keeps both meanings where the text alone cannot tell', () => {
    expect(meanings('03/04/2028')).toEqual([['2028-04-03', '2028-03-04']]);
    expect(meanings('5. listopada 2028')).toEqual([['2028-10-05', '2028-11-05']]);
  });

  const anyDay = fc.integer({ min: 0, max: 9000 }).map((days) => addDays('2015-01-01', days));

  it('reads any day as any of our locales prints it', () => {
    const locale = fc.constantFrom(...LANGUAGES.flatMap(({ locales }) => locales));
    const month = fc.constantFrom('long', 'short', '2-digit', 'numeric');
    fc.assert(
      fc.property(anyDay, locale, month, (date, locale, month) => {
        const options = { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' };
        const text = new Intl.DateTimeFormat(locale, options).format(new Date(date));
        // Catalan shortens August to two letters, which is too few to tell from other words.
        fc.pre(!text.includes('’ag.'));
        expect(meanings(`Label: ${text}`).flat(), text).toContain(date);
      }),
      SEEDED,
    );
  });

  it('gives only real days, in order and apart, whatever the text', () => {
    const piece = fc.constantFrom(...'0123456789./- ,:Ol', '20', '2028', 'mar', 'de', 'th');
    const text = fc.oneof(fc.string({ unit: piece, maxLength: 30 }), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, (text) => {
        findPrintedDates(text, TODAY).forEach(({ start, interpretations }, index, all) => {
          expect(start).toBeGreaterThanOrEqual(all[index - 1]?.end ?? 0);
          for (const { date } of interpretations) isoDate.parse(date);
        });
      }),
      SEEDED,
    );
  });
});
