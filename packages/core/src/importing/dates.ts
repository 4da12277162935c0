import type { ImportChoices } from '../api/imports';
import { addDays, isoDate, yearOf, type IsoDate } from '../dates';
import { nameKey, type Cell } from './cells';

type DateOrder = ImportChoices['dateOrder'];

interface WrittenDate {
  year: string;
  /** As if the day came first. */
  month: number;
  day: number;
  /** What stands between a day and a month that might be the other way round. */
  separator?: string;
  /** A time of day in the same cell, and the offset from UTC after it. */
  time?: string;
  offset?: string;
}

const LONGEST_DATE = 60;

/** Day 0 of a spreadsheet, whose dates are a count of days. */
const SPREADSHEET_EPOCH = '1899-12-30';

/** Slovene, German, English, French and Italian, without accents. */
const MONTHS = [
  /^(jan|gen)/,
  /^fe[bv]/,
  /^(mae?r|mrz)/,
  /^a[pv]r/,
  /^ma([yij]|g)/,
  /^(jui?n|giu)/,
  /^(jui?l|lug)/,
  /^(a[uv]g|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const WEEKDAY =
  /^(mo|tu|we|th|fr|sa|su|di|mi|do|so|lun|mar|me|je|gio|ve|po|tor|sr|ce|pe|ne)[a-z]*\.?,?\s+/;

const WITH_TIME =
  /^(.+?)(?:t|,?\s+)(\d{1,2}:\d\d(?::\d\d)?(?:\s*[ap]m)?)(?:\.\d+)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4})[./-] ?(\d{1,2})[./-] ?(\d{1,2})\.?$|^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2}) ?([./ -]) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th|er)?[./ -]*([a-z]+)[./, -]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]+)[./ -]*(\d{1,2})(?:st|nd|rd|th)?[./, -]+(\d{4}|\d\d)$/;

function withMonthName(day = '', name = '', year = ''): WrittenDate | undefined {
  const month = MONTHS.findIndex((spelling) => spelling.test(name)) + 1;
  return month ? { year, month, day: Number(day) } : undefined;
}

function splitDay(text: string): WrittenDate | undefined {
  const iso = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  if (iso) return { year: iso[0] ?? '', month: Number(iso[1]), day: Number(iso[2]) };

  const [, day, separator, month, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return { year, month: Number(month), day: Number(day), separator };

  const named = DAY_THEN_NAME.exec(text);
  if (named) return withMonthName(named[1], named[2], named[3]);
  const american = NAME_THEN_DAY.exec(text);
  return american ? withMonthName(american[2], american[1], american[3]) : undefined;
}

/** The parts of a cell that is written as a date, whether or not there is such a day. */
export function splitDate(cell: Cell): WrittenDate | undefined {
  if (String(cell).length > LONGEST_DATE) return undefined;
  const text = nameKey(cell);
  const [, day = text, time, offset] = WITH_TIME.exec(text) ?? [];
  const date = splitDay(day) ?? splitDay(day.replace(WEEKDAY, ''));
  // Programs write midnight after a date that has no time.
  return date && time && !/^(0?0:00(:00)?|12:00(:00)? ?am)$/.test(time)
    ? { ...date, time, offset }
    : date;
}

/** For a column that is known to hold dates, where a bare count of days is one too. */
export function splitDateOrSerial(cell: Cell): WrittenDate | undefined {
  if (!/^[2-6]\d{4}$/.test(String(cell))) return splitDate(cell);
  return splitDate(addDays(SPREADSHEET_EPOCH, Number(cell)));
}

/** A two-digit year is the latest such year that is not in the future. */
export function dateOf(
  written: WrittenDate,
  order: DateOrder,
  today: IsoDate,
): IsoDate | undefined {
  const swapped = written.separator !== undefined && order === 'monthFirst';
  const [month, day] = swapped ? [written.day, written.month] : [written.month, written.day];
  const century = 2000 + Number(written.year) > yearOf(today) + 1 ? '19' : '20';
  const year = written.year.length === 2 ? century + written.year : written.year;
  const parts = [month, day].map((part) => String(part).padStart(2, '0'));
  return isoDate.safeParse([year, ...parts].join('-')).data;
}

export const canBeSwapped = ({ separator, day, month }: WrittenDate) =>
  separator !== undefined && day !== month;

/** One order for the whole file. Undefined when its dates settle none, or speak for both. */
export function dateOrderOf(dates: WrittenDate[]): DateOrder | undefined {
  const open = dates.filter(canBeSwapped);
  const forDay = open.filter(({ day, month }) => day > 12 && month <= 12).length;
  const forMonth = open.filter(({ day, month }) => month > 12 && day <= 12).length;
  if (forMonth > 0 && forDay === 0) return 'monthFirst';
  if (forDay > 0 && forMonth === 0) return 'dayFirst';
  // Those who write dates with full stops put the day first.
  const dotted = open.every(({ separator }) => separator === '.');
  return dotted && forDay >= forMonth ? 'dayFirst' : undefined;
}
