import type { Cell, Row } from './cells';

/** Logfly 5 can leave out the separator between its first two titles. */
const JOINED_TITLES = /^(.*IGC.*?)(Dat[aeum]+)$/i;

export function partedTitles([first = '', ...others]: Cell[]): Cell[] {
  return [...(JOINED_TITLES.exec(String(first))?.slice(1) ?? [first]), ...others];
}

/** It can also drop the hour's first digit. The track's file name may have it; else it is unknown. */
function wholeTime(time: Cell, trackName: Cell): Cell {
  if (!/^\d:\d\d:\d\d$/.test(String(time))) return time;
  const found = new RegExp(`(\\d)${String(time).replace(/:/g, '[_-]')}`).exec(String(trackName));
  return found ? `${found[1]}${time}` : '';
}

/** Leaves any other table as it is. Logfly's has the offset from UTC right after the time. */
export function withoutLogflyFaults(titles: Cell[], rows: Row[]): Row[] {
  const timeAt = titles.findIndex((title) => /^utc$/i.test(String(title))) - 1;
  if (timeAt < 0 || !/^\d+h\d\dmn$/i.test(String(rows[0]?.cells[timeAt + 2]))) return rows;
  return rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell, index) => {
      if (/^(null|\.\.\.)$/i.test(String(cell))) return '';
      return index === timeAt ? wholeTime(cell, row.cells[0] ?? '') : cell;
    }),
  }));
}
