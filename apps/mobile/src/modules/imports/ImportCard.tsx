import { type FlightImport, importsApi } from '@tandem/core/api/imports';
import { formatDate, formatMinutes, localDate } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { refreshProfile } from '@/data/profile';
import { Card } from '@/theme/content/Card';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';

const flown = (flights: number, minutes: number) =>
  `${countOf(flights, 'flight')} (${formatMinutes(minutes)})`;

/** The profile's earlier flights may be the very ones that have now come in. */
function DeductionOffer({ flightImport }: { flightImport: FlightImport }) {
  const { id, added, minutes, deductedFlights, deductedMinutes } = flightImport;
  const { openingFlights, openingMinutes } = useProfile();
  if (deductedFlights + deductedMinutes > 0) {
    return (
      <Text variant="detail">{`Your earlier flights were lowered by ${flown(deductedFlights, deductedMinutes)}.`}</Text>
    );
  }
  if (openingFlights + openingMinutes === 0) return null;

  async function deduct() {
    await send(importsApi.deduct, { params: { id } });
    await refreshProfile();
  }
  const left = flown(Math.max(0, openingFlights - added), Math.max(0, openingMinutes - minutes));
  return (
    <Notice
      tone="warning"
      title="Counted twice?"
      message={`Your profile adds ${flown(openingFlights, openingMinutes)} from before this logbook. If the imported ones are among them, that leaves ${left}.`}
      action={{ label: 'Lower my earlier flights', onPress: deduct }}
    />
  );
}

export function ImportCard({
  flightImport,
  onUndone,
}: {
  flightImport: FlightImport;
  onUndone: () => void;
}) {
  const { id, fileName, state, added, minutes, createdAt } = flightImport;
  const day = formatDate(localDate(createdAt, useProfile().timezone), 'short');

  async function undo() {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `Its ${countOf(added, 'flight')} leave your logbook, with any changes that you made to them.`,
      action: 'Take them out',
      destructive: true,
    });
    if (!agreed) return;
    await send(importsApi.undo, { params: { id } });
    onUndone();
    showToast('Import undone');
    await refreshProfile();
  }

  return (
    <Card bare className="gap-2 p-4">
      <Text variant="strong">{state === 'done' ? flown(added, minutes) : 'Not finished yet'}</Text>
      <Text variant="detail">{joined(fileName, day)}</Text>
      {state === 'done' && <DeductionOffer flightImport={flightImport} />}
      <Button
        compact
        variant="secondary"
        label="Undo import"
        className="self-start"
        onPress={undo}
      />
    </Card>
  );
}
