export { ExpiryWarnings } from './ExpiryWarnings';
export { NotificationsBanner } from './NotificationsBanner';
export { useAlertSchedule } from './use-alert-schedule';
