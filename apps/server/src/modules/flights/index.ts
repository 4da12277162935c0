export { streamLogbookCsv } from './csv';
export { flightEarnings, logOrder, wholeLog } from './queries';
export { flights } from './tables';
