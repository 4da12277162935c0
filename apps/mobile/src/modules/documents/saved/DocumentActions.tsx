import type { PilotDocument } from '@tandem/core/api/documents';
import { Button } from '@/theme/controls/Button';
import { CalendarButton } from '../calendar/CalendarButton';
import { entryOf, useCalendarRecord } from '../calendar/record';
import { renewDocument } from '../navigation';

interface Props {
  document: PilotDocument;
  daysLeft: number | null;
}

export function DocumentActions({ document, daysLeft }: Props) {
  const inCalendar = entryOf(useCalendarRecord(), document.seriesId) !== undefined;
  const offersCalendar = !inCalendar && daysLeft !== null && daysLeft >= 0;

  return (
    <>
      <Button
        variant={offersCalendar || daysLeft === null ? 'secondary' : 'primary'}
        label="Renew"
        onPress={() => renewDocument(document)}
      />
      {offersCalendar && <CalendarButton label="Add to calendar" documents={[document]} />}
    </>
  );
}
