import type { PilotDocument } from '@tandem/core/api/documents';
import type { Reading } from '@tandem/core/api/reading';
import {
  compareExpiry,
  conflictingType,
  documentName,
  findReplaced,
  looksLike,
  mayRenew,
  seriesOf,
  TYPE_WITH_ARTICLE,
} from '@tandem/core/documents';
import { useToday } from '@/data/clock';
import { useLogbook } from '@/modules/sync';
import { confirm } from '@/theme/feedback/confirm';
import type { Draft } from '../drafts/draft';
import { describeValidity } from '../saved/wording';

export type RenewalCheck = ReturnType<typeof useRenewalCheck>;

/** How a draft stands to the documents that are already there, and to what its scan shows. */
export function useRenewalCheck(draft: Draft, reading: Reading | null) {
  const today = useToday();
  const others = useLogbook().documents.filter(({ id }) => id !== draft.id);
  const { values, isEdit } = draft;
  const named = others.find(({ id }) => id === draft.renewsId);
  const renewed =
    named && mayRenew(values, named) ? seriesOf(others, named.seriesId)[0] : undefined;
  const mayAsk = !renewed && !isEdit && !draft.standsAlone;
  return {
    renewed,
    /** What the pilot has yet to be asked about. */
    candidate: mayAsk ? findReplaced(others, values, today) : undefined,
    conflict: conflictingType(reading?.type, { ...values, replaces: isEdit || Boolean(renewed) }),
  };
}

export function describeOutcome({ values }: Draft, held: PilotDocument) {
  const validity = describeValidity(held);
  switch (compareExpiry(values, held)) {
    case 'earlier':
      return `This one is older. The one that runs ${validity} stays current, and this one is kept as its history.`;
    case 'same':
      return `Both run ${validity}. Check that this is the new one.`;
    case 'later':
    case null:
      return `The old one (${validity}) is kept as history. Its alerts and calendar event move to the new date.`;
  }
}

export function replacementQuestion(draft: Draft, held: PilotDocument) {
  const isOlder = compareExpiry(draft.values, held) === 'earlier';
  const name = documentName(held);
  return {
    title: isOlder ? `Is this an earlier ${name}?` : `Does this replace ${name}?`,
    message: describeOutcome(draft, held),
    action: isOlder ? 'Add to history' : 'Renew it',
  };
}

/** Asks what the form's notices have left open. Null when the pilot goes back to the form. */
export async function askBeforeSaving(
  draft: Draft,
  { renewed, candidate, conflict }: RenewalCheck,
) {
  const { type } = draft.values;
  if (conflict && type) {
    const insists = await confirm({
      title: looksLike(conflict),
      message:
        conflict === 'medical'
          ? `A medical is health data, kept only as a medical and with your consent. Save it as ${TYPE_WITH_ARTICLE[type]} only if it is one.`
          : `Save it as ${TYPE_WITH_ARTICLE[type]} only if it is one, since your warnings will follow its date.`,
      action: `It is ${TYPE_WITH_ARTICLE[type]}`,
      cancel: 'Go back',
      destructive: true,
    });
    if (!insists) return null;
  }
  const accepted =
    candidate && (await confirm({ ...replacementQuestion(draft, candidate), cancel: 'Keep both' }));
  return { renewed: accepted ? candidate : renewed };
}
