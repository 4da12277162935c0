import { type Href, router } from 'expo-router';
import { withPlan } from '@/data/plan';
import { hideToast } from '@/theme/feedback/toast';

function openForm(href: Href) {
  // The last flight's "Saved" must not hang over the next one's form.
  hideToast();
  router.push(href);
}

export const openLogFlight = withPlan(() => openForm('/log-flight'));

export const openLogDay = withPlan(() => openForm('/log-day'));

/** Needs no plan, since it is also where a flight is read and deleted. */
export const openFlight = (id: string) => openForm(`/flights/${id}`);
