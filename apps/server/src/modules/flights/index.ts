export { streamLogbookCsv } from './csv';
export { flightEarnings, logOrder } from './queries';
export { flights } from './tables';
