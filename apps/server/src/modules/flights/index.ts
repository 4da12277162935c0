export { streamLogbookCsv } from './csv';
export { flightEarnings, logOrder, logPages, wholeLog } from './queries';
export { bulkChanges, flights } from './tables';
export { insertFlights } from './writes';
