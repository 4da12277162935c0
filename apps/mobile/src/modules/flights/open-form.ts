import type { Flight } from '@tandem/core/api/flights';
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

let tapped: Flight | undefined;

/** Needs no plan, since it is also where a flight is read and deleted. */
export function openFlight(flight: Flight) {
  tapped = flight;
  openForm(`/flights/${flight.id}`);
}

/** The flight as its list had it. An old one is not kept on the device, and must open with no signal. */
export function tappedFlight(id: string, pilotId: string) {
  return tapped?.id === id && tapped.pilotId === pilotId ? tapped : undefined;
}
