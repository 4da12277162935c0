export { useLastBegunShift, useNextShiftFact } from './next-shift';
export { ShiftNotices, useShiftNotices } from './notices';
