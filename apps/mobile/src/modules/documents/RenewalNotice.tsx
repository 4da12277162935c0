import { documentName, findReplaced } from '@tandem/core/documents';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { Notice } from '@/theme/feedback/Notice';
import { changeDraft, type Draft } from './drafts';
import { useDocuments } from './use-documents';
import type { DraftForm } from './use-draft-form';
import { describeValidity } from './wording';

/** Says which document a draft renews, or offers to renew the one that has its number. */
export function RenewalNotice({ draft, form }: { draft: Draft; form: DraftForm }) {
  const others = useDocuments().data?.filter(({ id }) => id !== draft.id) ?? [];
  const renew = (renewsId: string | null) => changeDraft(draft.id, () => ({ renewsId }));

  if (draft.renewsId) {
    const renewed = others.find(({ id }) => id === draft.renewsId);
    return (
      <Notice
        tone="good"
        icon={ArrowsClockwiseIcon}
        title={`Renews: ${renewed ? documentName(renewed) : 'a document that is not here'}`}
        message="The old one is kept as history. Its alerts and calendar event move to the new date."
        action={{ label: 'Keep as a separate document', onPress: () => renew(null) }}
      />
    );
  }

  const match = findReplaced(others, draft.values, '2000-01-01');
  if (!match) return null;
  function accept(id: string, title: string) {
    if (draft.values.title === '') form.setValue('title', title);
    return renew(id);
  }
  return (
    <Notice
      icon={ArrowsClockwiseIcon}
      title="You already have this number"
      message={`${documentName(match)} · ${describeValidity(match)}`}
      action={{ label: 'Renew it', onPress: () => accept(match.id, match.title) }}
    />
  );
}
