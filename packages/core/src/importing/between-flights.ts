import type { ColumnMeaning } from '../api/imports';
import { isBlank, nameKey, type Cell } from './cells';
import { statedMinutes } from './flights';
import type { ReadRow } from './row';
import { isTotalLabel, mentionsTotal } from './words';

const FIGURES: string[] = ['duration', 'hours', 'minutesSeconds', 'count', 'price', 'pilotFee'];

const looksLikeADay = (cell: Cell) => /^\d+[./-] ?\d+[./-]/.test(String(cell));

/** The sums so far: of every row, and of the rows since the last total. */
function runningSums() {
  const empty = () => ({ rows: 0, minutes: 0, euros: 0 });
  const sums = { whole: empty(), part: empty() };
  const figuresOf = ({ values }: ReadRow) => ({
    minutes: statedMinutes(values) ?? 0,
    euros: Number(values.price ?? values.pilotFee ?? 0),
  });
  return {
    add(read: ReadRow) {
      const { minutes, euros } = figuresOf(read);
      for (const sum of [sums.whole, sums.part]) {
        Object.assign(sum, {
          rows: sum.rows + 1,
          minutes: sum.minutes + minutes,
          euros: sum.euros + euros,
        });
      }
    },
    areIn(read: ReadRow) {
      const { minutes, euros } = figuresOf(read);
      const near = (figure: number, sum: number) => figure > 0 && Math.abs(figure - sum) < 1;
      return Object.values(sums).some(
        (sum) => sum.rows > 1 && (near(minutes, sum.minutes) || near(euros, sum.euros)),
      );
    },
    startPart: () => void (sums.part = empty()),
  };
}

/**
 * Tells the headings, repeated titles and totals of a home-made sheet from its flights. It must be
 * asked about each row in turn. A row in doubt is taken for a flight, and so is never lost unseen.
 */
export function betweenFlights(titles: string[], meanings: ColumnMeaning[]) {
  const sums = runningSums();
  const at = (meaning: ColumnMeaning, cells: Cell[]) => cells[meanings.indexOf(meaning)] ?? '';

  function isNoFlight(read: ReadRow): boolean {
    const { values, row, faults } = read;
    const date = at('date', row.cells);
    if (values.id) return false;
    const named = row.cells.filter((_, index) => meanings[index] !== 'notes' || !values.site);
    if (values.date) return values.count === 0 || named.some(isTotalLabel);
    if (looksLikeADay(date)) return false;

    const filled = row.cells.filter((cell) => !isBlank(cell));
    const given = Object.entries(values).filter(([, value]) => Number(value) !== 0);
    const isHeading = filled.length === 1 && !given.some(([meaning]) => FIGURES.includes(meaning));
    return (
      isHeading ||
      (given.length === 0 && faults.length === 0) ||
      (date !== '' && nameKey(date) === nameKey(at('date', titles))) ||
      named.some(mentionsTotal) ||
      (given.every(([meaning]) => FIGURES.includes(meaning)) && sums.areIn(read))
    );
  }

  return (read: ReadRow): boolean => {
    const between = isNoFlight(read);
    if (between) sums.startPart();
    else sums.add(read);
    return between;
  };
}
