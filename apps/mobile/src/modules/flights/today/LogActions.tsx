import type { Shift } from '@tandem/core/api/shifts';
import { enteredFlight, flightForm, prefilledFlight } from '@tandem/core/flights';
import { newId } from '@/adapters/system/ids';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useLastBegunShift } from '@/modules/shifts';
import { currentLogbook, queueWrite, useSyncState } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { showToast } from '@/theme/feedback/toast';
import { openLogDay, openLogFlight } from '../open-form';
import { timezoneOfSite } from '../timezone';
import { earningsShown } from '../wording';
import { useMoneyHidden } from './hidden-money';

async function takeBack(subjectId: string) {
  const flight = currentLogbook().flights.find(({ id }) => id === subjectId);
  if (flight) await queueWrite({ kind: 'deleteFlight', subjectId, flight });
}

/** Logs what Log flight would offer. With its site archived there is a choice to make first. */
async function repeatLastFlight(shift: Shift | null, withoutMoney: boolean) {
  const logbook = currentLogbook();
  const at = now().toISOString();
  const parsed = flightForm.safeParse(prefilledFlight(logbook, currentProfile(), at, shift)).data;
  if (!parsed) return openLogFlight();

  const { siteId, price = null, pilotFee = null } = parsed;
  const entry = {
    ...enteredFlight(parsed, timezoneOfSite(logbook.sites, siteId), at),
    id: newId(),
  };
  await queueWrite({ kind: 'logFlights', entries: [entry] });
  const earned = withoutMoney ? '' : `, ${earningsShown({ price, pilotFee })}`;
  showToast(`Logged again: ${logbook.names.get(siteId)}${earned}`, {
    undo: () => takeBack(entry.id),
  });
}

export function LogActions() {
  const hasFlown = useSyncState(({ logbook }) =>
    logbook.flights.some(({ kind }) => kind === 'tandem'),
  );
  const withoutMoney = useMoneyHidden() !== false;
  const shift = useLastBegunShift();
  return (
    <>
      <Button variant="secondary" label="Log day" onPress={openLogDay} />
      {hasFlown && (
        <Button
          variant="secondary"
          label="Repeat"
          onPress={withPlan(() => repeatLastFlight(shift, withoutMoney))}
        />
      )}
      <Button label="Log flight" onPress={openLogFlight} />
    </>
  );
}
