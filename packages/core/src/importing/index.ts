export { isBlank, nameKey, type Cell, type Row, type Sheet } from './cells';
export { sheetOfText } from './delimited';
export { readLog, type ReadLog } from './read-log';
export type { ReadFlight } from './flights';
export { assertRowCount } from './table';
