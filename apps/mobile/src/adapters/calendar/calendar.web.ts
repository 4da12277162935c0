import type { DeviceCalendar } from './types';

/** A browser cannot reach a calendar, so events leave it as a file. */
export const deviceCalendar: DeviceCalendar | null = null;
