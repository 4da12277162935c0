import { notificationSchedule, type PlannedNotification } from '@tandem/core/alerts';
import { router } from 'expo-router';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { notifier } from '@/adapters/notifications/notifications';
import { useProfile } from '@/data/account';
import { useClock } from '@/data/clock';
import { onSignInEnd } from '@/data/ending';
import { useReviewReminder } from '@/modules/reviews';
import { checkPermission, useNotificationPermission } from './permission';
import { useAlertSubjects } from './use-alert-subjects';

const oneAtATime = pLimit(1);

onSignInEnd(async (_accountId, ending) => {
  // A pilot whose sign-in ran out unnoticed still needs to hear that a medical is expiring.
  if (ending !== 'expired') await oneAtATime(async () => notifier?.clear());
});

async function apply(planned: PlannedNotification[]) {
  await checkPermission(planned.length > 0);
  if (useNotificationPermission.getState() === 'granted') await notifier?.schedule(planned);
}

/** Keeps the phone's notifications equal to the schedule, and opens the screen of one that is tapped. */
export function useAlertSchedule() {
  const { timezone } = useProfile();
  const { subjects, complete } = useAlertSubjects();
  const reminder = useReviewReminder();
  const permission = useNotificationPermission();
  // As text, so that the phone is told only when something in it changes.
  const schedule = useClock((now) =>
    JSON.stringify(notifier ? notificationSchedule(subjects, reminder, { now, timezone }) : []),
  );

  useEffect(() => {
    // Half a schedule would cancel the other half's alerts.
    if (!complete) return;
    const planned = JSON.parse(schedule) as PlannedNotification[];
    const rebuild = () => void Promise.allSettled([oneAtATime(() => apply(planned))]);
    rebuild();
    return onReconnectOrForeground(rebuild);
  }, [schedule, complete, permission]);

  useEffect(() => notifier?.onTap((path) => router.navigate(path)), []);
}
