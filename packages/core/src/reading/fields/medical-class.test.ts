import { describe, expect, it } from 'vitest';
import { datesOf, NO_DATE, read, sureOf } from '../testing/read-drawing';

const medical = ({ classTwo = '27/07/2028' } = {}) => `
  MEDICAL CERTIFICATE
  Licence number                          SI-JP-4506
  Certificate number                      SVN.MED.27571
  Date of birth                           27/07/1977
  Class 1 single pilot commercial         29/06/2027
  Class 1                                 29/12/2027
  Class 2                                 ${classTwo}
  LAPL                                    29/12/2028
  Examination date                        29/12/2026
  Expiry date of previous certificate     12/12/2026
  Next ECG                                05/02/2029`;

describe('a medical', () => {
  it('gives Class 2, and offers the other classes but no other date', () => {
    const reading = read(medical());
    expect(reading).toMatchObject({
      type: 'medical',
      number: 'SVN.MED.27571',
      ...sureOf('2028-07-27'),
    });
    expect(reading.choices.map(({ label }) => label)).toEqual([
      'Class 2',
      'LAPL',
      'Class 1',
      'Class 1, single pilot',
    ]);
  });

  const table = (first, second, classTwo) => `
    MEDICAL CERTIFICATE
    Class       Result     Valid until
    ${first}     Fit        ${classTwo}
    ${second}     Fit        29/12/2029`;

  it("takes a row's class from its first cell, beyond the others", () => {
    expect(read(table('Class 2', 'LAPL   ', '27/07/2028'))).toMatchObject(sureOf('2028-07-27'));
  });

  it.each([
    ['Class 2', 'LAPL   '],
    ['Kategr.', 'Leggero'],
  ])('gives no later row for one that glare hides: %s', (first, second) => {
    expect(read(table(first, second, '░░░░░░░░░░'))).toMatchObject(NO_DATE);
  });

  it('keeps its rows apart when perspective fans them out', () => {
    expect(read(medical(), { fan: 0.3 })).toMatchObject(sureOf('2028-07-27'));
  });

  it.each([
    [
      'columns',
      `
      Expiry date
      Class 1       Class 2       LAPL
      29.12.2027    27.07.2028    29.12.2028`,
    ],
    [
      'a table of classes and dates',
      `
                    Klasse 1      Klasse 2      LAPL
      Untersuchung  29.12.2026    29.12.2026    29.12.2026
      Gültig bis    29.12.2027    27.07.2028    29.12.2028
      Nächstes EKG  05.02.2029    05.02.2030    05.02.2031`,
    ],
    [
      'a column of class numbers',
      `
      Class    Examined      Valid until
      1        29.12.2026    29.12.2027
      2        29.12.2026    27.07.2028`,
    ],
    [
      'columns beside another panel',
      `
      Name             Nika Vzorcnik      Class 1       Class 2       LAPL
      Date of birth    19.03.1984         29.12.2027    27.07.2028    29.12.2028`,
    ],
    [
      'columns with a tall heading',
      `
      Class 1 single    Class 2       LAPL
      pilot commercial
      operations with
      passengers
      29.12.2027        27.07.2028    29.12.2028`,
    ],
    [
      'a table with words for empty cells',
      `
              Klasse 1      Klasse 2      LAPL
Untersuchung  entfällt      29.12.2026    29.12.2026
Gültig bis    entfällt      27.07.2028    29.12.2028`,
    ],
    [
      'a list under the date of birth',
      `
Name                  Date of birth
Nika Vzorcnik         19.03.1984
Expiry date for
Class 1               29.12.2027
Class 2               27.07.2028`,
    ],
    ['rows with hints and dots', 'Class 2   (dd/mm/yyyy)   27/07/2028\nLAPL   ......   29/12/2028'],
    [
      'a row that says only "valid"',
      '            Class 2       LAPL\nValidity    27.07.2028    29.12.2028',
    ],
    ['one line with "until" twice', 'Class 2 until 27.07.2028, LAPL until 29.12.2028'],
    ['one line', 'Class 1: 29.12.2027 Class 2: 27.07.2028 LAPL: 29.12.2028'],
    ['brackets', 'Expires 27.07.2028 (Class 2), 29.12.2028 (LAPL)'],
    [
      'a sentence',
      'This certificate expires on 27.07.2028 for Class 2 and on 29.12.2028 for LAPL use.',
    ],
    ['roman numerals', 'Razred I      29.12.2027\nRazred II     27.07.2028'],
    ['a note with no classes', 'Visita del 29.12.2026\nScadenza visita medica: 27.07.2028'],
  ])('finds Class 2 in %s', (_, body) => {
    expect(read(`MEDICAL CERTIFICATE\n\n${body}`)).toMatchObject(sureOf('2028-07-27'));
  });

  it.each(['░░░░░░░░░░', '27/17/2028', '░7/07/2028'])(
    'gives no other class when Class 2 is %s',
    (classTwo) => {
      expect(read(medical({ classTwo }))).toMatchObject(NO_DATE);
    },
  );

  it('only offers the other classes when the Class 2 cell is blank', () => {
    const reading = read(medical({ classTwo: '' }));
    expect(reading).toMatchObject({ expiresOn: null, sure: false });
    expect(datesOf(reading)).toContain('2028-12-29');
  });

  it('does not lend the class of a row under glare to the row below', () => {
    const page =
      'MEDICAL CERTIFICATE\n\nClass 2 expiry    ░░░░░░░░░░\nExpiry date       29/12/2028';
    expect(read(page).sure).toBe(false);
  });

  it('takes LAPL when it is the only class', () => {
    const page = 'MEDICAL CERTIFICATE\nClass 1    N/A\nClass 2    N/A\nLAPL       29/12/2028';
    expect(read(page)).toMatchObject(sureOf('2028-12-29'));
  });

  it.each([
    ['a date whose label is illegible', 'Hiesa z    27/07/2028'],
    ['what a thumb leaves of a row', 'Cl           /07/2028'],
  ])('is not sure of LAPL beside %s', (_, row) => {
    const page = `MEDICAL CERTIFICATE\n${row}\nLAPL       29/12/2028`;
    expect(read(page).sure).toBe(false);
  });
});
