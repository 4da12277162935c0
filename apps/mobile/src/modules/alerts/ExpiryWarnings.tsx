import { type AlertSubject, describeDue, subjectPath, urgencyOf } from '@tandem/core/alerts';
import { daysBetween } from '@tandem/core/dates';
import { router } from 'expo-router';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useToday } from '@/data/clock';
import { documentIcon, unsentRenewalOf } from '@/modules/documents';
import { useLogbook } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { IconSquare } from '@/theme/content/Icon';
import { Pill } from '@/theme/content/Pill';
import { Text } from '@/theme/content/Text';
import { usePress } from '@/theme/controls/use-press';
import { useRoom } from '@/theme/layout/use-room';
import { useAlertSubjects } from './use-alert-subjects';

/** A fleet can have dozens, which would push the rest of Today off the screen. */
const LINES_AT_FIRST = 3;

const ACTIONS = { document: 'Renew', equipment: 'Inspect' };

function Warning({ subject, today }: { subject: AlertSubject; today: string }) {
  const { id, type, name, marks, dueOn } = subject;
  const { cramped } = useRoom();
  const logbook = useLogbook();
  const document = logbook.documents.find((each) => each.id === id);
  const { working, ...press } = usePress(() => router.push(subjectPath(subject)));
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-row items-center gap-3 px-3 py-1 active:opacity-70"
      {...press}
    >
      {!cramped && <IconSquare icon={document ? documentIcon(document.type) : BackpackIcon} />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={cramped ? 3 : 1}>
          {name}
        </Text>
        {marks ? <Text variant="detail">{marks}</Text> : null}
        <Text variant="detail">{describeDue(type, daysBetween(today, dueOn))}</Text>
      </View>
      {document && unsentRenewalOf(logbook, document) ? (
        <Pill label="Renewal waits" />
      ) : (
        <Pill label={ACTIONS[type]} tone={urgencyOf(type, dueOn, today).tone} />
      )}
    </Pressable>
  );
}

/** Whatever is due within the first alert's reach or already past, whether or not an alert fired. */
export function ExpiryWarnings() {
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const due = useAlertSubjects().subjects.filter(
    ({ type, dueOn }) => urgencyOf(type, dueOn, today).needsAttention,
  );
  if (due.length === 0) return null;

  // The button takes a line too, so it is not worth having for one more.
  const shown = showsAll || due.length <= LINES_AT_FIRST + 1 ? due : due.slice(0, LINES_AT_FIRST);
  return (
    <Card bare className="py-2">
      {shown.map((subject) => (
        <Warning key={subject.id} subject={subject} today={today} />
      ))}
      {shown.length < due.length && (
        <Button
          compact
          variant="quiet"
          label={`Show ${due.length - shown.length} more`}
          className="-mb-2"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
