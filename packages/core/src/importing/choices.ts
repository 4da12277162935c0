import type { ColumnMeaning, ImportChoices } from '../api/imports';
import { median } from './cells';
import { statedMinutes } from './flights';
import { hintsOf } from './titles';
import type { Values } from './values';

const USUAL_MINUTES = 20;
const USUAL_EUROS = 100;

/**
 * Whether rows that count several flights give a figure for each or for all: as the title says,
 * else whichever makes their flights more like the file's single ones.
 */
function eachOrAll(
  rows: Values[],
  title: string,
  figureOf: (values: Values) => number,
  usual: number,
) {
  const { ofAll, ofEach } = hintsOf(title);
  if (ofAll || ofEach) return ofAll ? 'all' : 'each';
  const figures = rows
    .map((values) => ({ count: values.count ?? 1, figure: figureOf(values) }))
    .filter(({ figure }) => figure > 0);
  const single = median(figures.filter(({ count }) => count === 1).map(({ figure }) => figure));
  const distance = (figure: number) => Math.abs(Math.log(figure / (single ?? usual)));
  const forAll = figures
    .filter(({ count }) => count > 1)
    .reduce((sum, { count, figure }) => sum + distance(figure) - distance(figure / count), 0);
  return forAll > 0 ? 'all' : 'each';
}

/** The choices that matter to these rows, as their values suggest them. */
export function guessChoices(
  rows: Values[],
  titleOf: (...meanings: ColumnMeaning[]) => string | undefined,
): Partial<ImportChoices> {
  const choices: Partial<ImportChoices> = {};
  const kinds = new Set(rows.map(({ kind }) => kind));
  if (rows.some(({ kind, passengerName }) => !kind && !passengerName)) {
    // A column that only ticks the tandem flights leaves the solo ones empty.
    choices.kind = kinds.has('tandem') && !kinds.has('solo') ? 'solo' : 'tandem';
  }
  if (!rows.some(({ count = 1 }) => count > 1)) return choices;

  const airtime = titleOf('duration', 'hours', 'minutesSeconds');
  if (airtime !== undefined) {
    choices.airtimeOf = eachOrAll(
      rows,
      airtime,
      (values) => statedMinutes(values) ?? 0,
      USUAL_MINUTES,
    );
  }
  const money = titleOf('price', 'pilotFee');
  if (money !== undefined) {
    const euros = ({ price, pilotFee }: Values) => Number(price ?? pilotFee ?? 0);
    choices.moneyOf = eachOrAll(rows, money, euros, USUAL_EUROS);
  }
  return choices;
}
