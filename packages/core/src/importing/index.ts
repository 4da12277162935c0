export { isBlank, nameKey, remembered, type Cell, type Sheet } from './cells';
export { sheetOfText } from './delimited';
export { readLog } from './read-log';
export type { ReadFlight } from './flights';
export { assertRowCount } from './table';
