import type { PilotDocument } from '@tandem/core/api/documents';
import { calendarFile } from '@tandem/core/documents/calendar-file';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { type ComponentProps, useState } from 'react';
import { shareFile } from '@/adapters/files/files';
import { openSystemSettings } from '@/adapters/system/links';
import { now } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { addToCalendar, eventsOf } from './calendar';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  documents: readonly PilotDocument[];
}

async function shareCalendarFile(documents: readonly PilotDocument[]) {
  const content = calendarFile(eventsOf(documents), now());
  await shareFile({ name: 'expiry-dates.ics', mediaType: 'text/calendar', content });
  showToast('Open the file to add it to a calendar');
}

export function CalendarButton({ documents, ...button }: Props) {
  const [denied, setDenied] = useState(false);

  async function add() {
    const outcome = await addToCalendar(documents);
    if (outcome === 'denied') setDenied(true);
    else if (outcome === 'noCalendar') await shareCalendarFile(documents);
    else showToast('Added to your calendar, with reminders');
  }

  const closeAfter = (action: () => Promise<void>) => () => action().then(() => setDenied(false));
  return (
    <>
      <Button icon={CalendarPlusIcon} onPress={add} {...button} />
      {denied && (
        <Sheet
          title="Calendar access is off"
          onClose={() => setDenied(false)}
          actions={
            <>
              <Button
                variant="secondary"
                label="Share as a file"
                onPress={closeAfter(() => shareCalendarFile(documents))}
              />
              <Button label="Open settings" onPress={closeAfter(openSystemSettings)} />
            </>
          }
        >
          <Text>
            Tandem Logbook needs full access to your calendar to add an expiry date, and to move it
            when you renew. Nothing from your calendar leaves this phone.
          </Text>
        </Sheet>
      )}
    </>
  );
}
