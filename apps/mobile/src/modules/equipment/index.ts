export { useInspectedEquipment } from './use-equipment';
