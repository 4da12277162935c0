import type { PlannedNotification } from '@tandem/core/alerts';

export type NotificationPermission = 'granted' | 'denied' | 'askable';

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  /** Afterwards exactly these are scheduled. */
  schedule(planned: readonly PlannedNotification[]): Promise<void>;
  /** Cancels what is scheduled and takes back what is showing. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns its own undo. */
  onTap(open: (path: string) => void): () => void;
}
