import { countOf } from '@tandem/core/fields';
import type { Topic } from '@tandem/core/sync';
import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ItemCard } from '@/theme/content/ItemCard';
import { Notice } from '@/theme/feedback/Notice';
import { currentSync, unsentOf, useSyncState } from './store';

const openOutbox = () => router.push('/waiting');

/** What waits, was refused or was not kept: of one topic, or of all. */
export function OutboxNotice({ about }: { about?: Topic }) {
  const { logbook, notes, failure } = useSyncState();
  const unsent = unsentOf(logbook, about);
  const refused = new Set(unsent.flatMap((each) => each.refused ?? [])).size;
  // With a signal a write waits for a moment only, which is not worth a card.
  const isWaiting = refused === 0 && unsent.length > 0 && failure !== null;
  return (
    <>
      {notes
        .filter(({ topic }) => !about || topic === about)
        .map(({ id, title, message }) => (
          <Notice
            key={id}
            tone="warning"
            title={title}
            message={message}
            action={{ label: 'Got it', onPress: () => currentSync().dismissNote(id) }}
          />
        ))}
      {refused > 0 && (
        <Notice
          tone="warning"
          title={`The server refused ${countOf(refused, 'change')}`}
          message="Nothing is lost. It stays on this device until you mend or discard it."
          action={{ label: 'See why', onPress: openOutbox }}
        />
      )}
      {isWaiting && (
        <ItemCard
          icon={CloudSlashIcon}
          iconTone="warning"
          title={`${countOf(unsent.length, 'change')} waiting`}
          detail="Safe here until there is a connection"
          onPress={openOutbox}
        />
      )}
    </>
  );
}
