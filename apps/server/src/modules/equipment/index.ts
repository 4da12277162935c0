export { eraseEquipment, eraseFleet, withdrawFromFleet } from './endings';
export { findCurrentItem, listEquipment } from './queries';
export { equipment } from './tables';
