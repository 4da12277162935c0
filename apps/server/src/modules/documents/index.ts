export { exportDocuments } from './export';
export { listDocuments } from './queries';
export { readScan, replaceScan, tryReadScan } from './scans';
export { scans } from './tables';
