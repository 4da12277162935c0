export { listEquipment } from './queries';
export { equipment } from './tables';
