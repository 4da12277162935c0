export { streamLogbookCsv } from './csv';
export { logOrder, logPages, wholeLog } from './queries';
export { bulkChanges, flights } from './tables';
export { insertFlights } from './writes';
