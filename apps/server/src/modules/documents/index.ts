export { exportDocuments } from './export';
export { readScan } from './scans';
