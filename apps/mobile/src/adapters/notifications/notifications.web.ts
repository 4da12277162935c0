import type { Notifier } from './types';

/** A browser cannot schedule a notification. */
export const notifier: Notifier | null = null;
