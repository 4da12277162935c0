export { useLastBegunShift, useNextShift, useNextShiftFact } from './next-shift';
export { ShiftCancellations, useShiftNotices } from './notices';
