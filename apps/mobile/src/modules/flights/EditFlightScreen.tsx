import { type Flight, flightsApi } from '@tandem/core/api/flights';
import { formatDate } from '@tandem/core/dates';
import { enteredFlight, isBilled, typedFlight } from '@tandem/core/flights';
import { changedFields } from '@tandem/core/sync';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { withPlan } from '@/data/plan';
import { useApi } from '@/data/queries';
import { currentSync, queueWrite, useLogbook, useSyncState } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';
import { BilledNotices } from './BilledNotices';
import { FlightFields } from './FlightFields';
import { timezoneOfSite } from './timezone';
import { useFlightForm } from './use-flight-form';

const TITLE = 'Flight';

export function EditFlightScreen({ id }: { id: string }) {
  const onPhone = useLogbook().flights.find((flight) => flight.id === id);
  const loaded = useSyncState((state) => state.loaded);
  const [opened, setOpened] = useState<Flight>();
  const older = useApi(flightsApi.get, { params: { id } }, { enabled: loaded && !onPhone });

  // Changes are measured against the flight as it was opened, whatever syncs in meanwhile.
  const found = onPhone ?? (older.isFetching ? undefined : older.data);
  if (!opened && found) setOpened(found);
  if (opened) return <EditFlightForm flight={opened} latest={onPhone ?? older.data ?? opened} />;
  return (
    <Screen title={TITLE} back="/logbook">
      <Loaded query={{ ...older, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}

interface FormProps {
  flight: Flight;
  /** An invoice can be issued or voided while the form is open. */
  latest: Flight;
}

function EditFlightForm({ flight, latest }: FormProps) {
  const { sites, unsent } = useLogbook();
  const refused = unsent.get(flight.id)?.refused;
  const about = { subjectId: flight.id, flight };
  const timezoneAt = (siteId: string) =>
    siteId === flight.siteId ? flight.timezone : timezoneOfSite(sites, siteId);
  const [deleted, setDeleted] = useState(false);

  const form = useFlightForm(
    { ...typedFlight(flight), shownAt: flight.startAt, estimating: false, typedWeather: [] },
    async (parsed) => {
      const entered = enteredFlight(parsed, timezoneAt(parsed.siteId), flight.startAt);
      const fields = changedFields(flight, entered);
      if (Object.keys(fields).length > 0)
        await queueWrite({ kind: 'editFlight', ...about, fields });
      else if (refused) await currentSync().retry(({ id }) => id === refused.id);
      showToast('Flight saved');
      goBack('/logbook');
    },
  );
  const siteId = useWatch({ control: form.control, name: 'siteId' });
  useLeaveGuard({ ...form, hasUnsavedWork: () => !deleted && form.hasUnsavedWork() });

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this flight?',
      message: 'It leaves your logbook and your totals for good.',
      action: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await queueWrite({ kind: 'deleteFlight', ...about });
    setDeleted(true);
    showToast('Flight deleted');
    goBack('/logbook');
  }

  const billed = isBilled(latest);
  return (
    <Screen
      title={TITLE}
      aside={formatDate(flight.localDate, 'full')}
      back="/logbook"
      problem={form.problem}
      actions={
        <>
          {!billed && <Button variant="secondary" label="Delete" onPress={remove} />}
          <Button label="Save flight" onPress={withPlan(form.submit)} />
        </>
      }
    >
      {refused?.refusal && (
        <Notice tone="danger" title="The server refused this" message={refused.refusal.message} />
      )}
      <BilledNotices flight={latest} />
      <FlightFields
        control={form.control}
        getValues={form.getValues}
        setValue={form.setValue}
        timezone={timezoneAt(siteId)}
        billed={billed}
      />
    </Screen>
  );
}
