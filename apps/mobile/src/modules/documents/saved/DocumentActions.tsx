import type { PilotDocument } from '@tandem/core/api/documents';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState } from 'react';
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
  // Once there, the button keeps its place, or Renew would widen under a second tap.
  const [wasOffered, setWasOffered] = useState(false);
  if (!inCalendar && !wasOffered) setWasOffered(true);
  const offersCalendar = wasOffered && daysLeft !== null && daysLeft >= 0;

  return (
    <>
      <Button
        variant={offersCalendar || daysLeft === null ? 'secondary' : 'primary'}
        label="Renew"
        onPress={() => renewDocument(document)}
      />
      {offersCalendar && (
        <CalendarButton
          documents={[document]}
          label="Add to calendar"
          {...(inCalendar && {
            label: 'Added to calendar',
            icon: CalendarCheckIcon,
            disabled: true,
          })}
        />
      )}
    </>
  );
}
