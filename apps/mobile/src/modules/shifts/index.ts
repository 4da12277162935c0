export { useLastBegunShift, useNextShiftFact } from './next-shift';
export { ShiftCancellations, useShiftNotices } from './notices';
