export { listEquipment } from './queries';
export { equipment } from './tables';
export { eraseEquipment } from './writes';
