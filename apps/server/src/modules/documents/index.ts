export { exportDocuments } from './export';
export { listDocuments } from './queries';
export { replaceScan, tryReadScan } from './scans';
export { scans } from './tables';
