import type { PilotDocument } from '@tandem/core/api/documents';
import { skipToken, useQuery } from '@tanstack/react-query';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState } from 'react';
import { ItemCard } from '@/theme/content/ItemCard';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { chooseCalendar, writableCalendars } from './calendar';
import { entryOf, useCalendarRecord } from './record';

/** Says which calendar holds a document's event, and lets the pilot choose another. */
export function CalendarEntry({ document }: { document: PilotDocument }) {
  const calendarId = entryOf(useCalendarRecord(), document.seriesId)?.calendarId;
  const [choosing, setChoosing] = useState(false);
  const { data: calendars = [] } = useQuery({
    queryKey: ['calendars', calendarId],
    queryFn: calendarId ? writableCalendars : skipToken,
  });
  if (!calendarId) return null;

  return (
    <>
      <ItemCard
        icon={CalendarCheckIcon}
        iconTone="good"
        title="In your calendar"
        detail={calendars.find(({ id }) => id === calendarId)?.name}
        onPress={calendars.length > 1 ? () => setChoosing(true) : undefined}
      />
      <Sheet title="Choose a calendar" open={choosing} onClose={() => setChoosing(false)}>
        <Text colour="muted">All your expiry dates move to the one that you choose.</Text>
        {calendars.map((calendar) => (
          <ItemCard
            key={calendar.id}
            title={calendar.name}
            detail={calendar.account === calendar.name ? null : calendar.account}
            pill={calendar.id === calendarId ? { label: 'In use', tone: 'good' } : null}
            onPress={() => chooseCalendar(calendar.id).finally(() => setChoosing(false))}
          />
        ))}
      </Sheet>
    </>
  );
}
