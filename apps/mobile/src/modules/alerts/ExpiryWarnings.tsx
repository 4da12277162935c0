import { describeDue, subjectPath, urgencyOf } from '@tandem/core/alerts';
import { daysBetween, formatDate } from '@tandem/core/dates';
import { router } from 'expo-router';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { useState } from 'react';
import { useToday } from '@/data/clock';
import { DOCUMENT_ICONS, useDocuments } from '@/modules/documents';
import { Button } from '@/theme/Button';
import { ItemCard } from '@/theme/ItemCard';
import { useAlertSubjects } from './use-alert-subjects';

/** A fleet can have dozens, which would push the rest of Today off the screen. */
const SHOWN_AT_FIRST = 3;

const ACTIONS = { document: 'Renew', equipment: 'Inspect' };

/** Whatever is due within the first alert's reach or already past, whether or not an alert fired. */
export function ExpiryWarnings() {
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const documents = useDocuments().data;
  const due = useAlertSubjects()
    .subjects.map((subject) => ({ subject, ...urgencyOf(subject.type, subject.dueOn, today) }))
    .filter(({ needsAttention }) => needsAttention);
  const shown = showsAll ? due : due.slice(0, SHOWN_AT_FIRST);

  function iconOf(id: string) {
    const type = documents?.find((document) => document.id === id)?.type;
    return type ? DOCUMENT_ICONS[type] : BackpackIcon;
  }

  return (
    <>
      {shown.map(({ subject, tone }) => (
        <ItemCard
          key={subject.id}
          icon={iconOf(subject.id)}
          title={describeDue(subject, daysBetween(today, subject.dueOn))}
          detail={formatDate(subject.dueOn, 'full')}
          pill={{ label: ACTIONS[subject.type], tone }}
          onPress={() => router.push(subjectPath(subject))}
        />
      ))}
      {shown.length < due.length && (
        <Button
          compact
          variant="quiet"
          label={`Show ${due.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
