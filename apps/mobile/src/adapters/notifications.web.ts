import type { Notifier } from './notification-types';

/** A browser cannot schedule a notification. */
export const notifier: Notifier | null = null;
