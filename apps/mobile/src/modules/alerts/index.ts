export const ExpiryWarnings = () => null;
export const NotificationsBanner = () => null;
export const useAlertSchedule = () => {};
