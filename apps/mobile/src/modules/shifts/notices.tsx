import { pushApi } from '@tandem/core/api/push';
import { useEffect, useState } from 'react';
import { createLocalPush, type PushService } from '@/adapters/notifications/push';
import { send } from '@/data/api';
import { refresh } from '@/data/freshness';
import { useApi } from '@/data/queries';
import { useOperators } from '@/modules/operators';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';

const MESSAGE_CHECK_MS = 10_000;

/** With no push vendor, the messages that wait on the server are fired into the local service. */
function usePushService(): PushService {
  const [push] = useState(createLocalPush);
  const refetchInterval = useOperators().length > 0 ? MESSAGE_CHECK_MS : undefined;
  const { data } = useApi(pushApi.waiting, {}, { refetchInterval });
  useEffect(() => data?.items.forEach((message) => push.fire(message)), [data, push]);
  return push;
}

/** Announces a changed shift or an ended membership on whichever screen is open. */
export function useShiftNotices() {
  const push = usePushService();
  useEffect(() => {
    void push.register();
    return push.onMessage(({ body }) => {
      showToast(body, { failed: true });
      void refresh();
    });
  }, [push]);
}

/** A toast is easily missed, so each message also stays here until it is dismissed. */
export function ShiftNotices() {
  const { data } = useApi(pushApi.waiting, {});
  return data?.items.map(({ id, title, body }) => (
    <Notice
      key={id}
      tone="warning"
      title={title}
      message={body}
      action={{ label: 'Dismiss', onPress: () => send(pushApi.dismiss, { params: { id } }) }}
    />
  ));
}
