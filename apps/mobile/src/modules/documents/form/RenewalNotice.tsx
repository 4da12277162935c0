import type { DocumentType } from '@tandem/core/api/documents';
import {
  BLANK_DOCUMENT,
  compareExpiry,
  documentName,
  looksLike,
  TYPE_WITH_ARTICLE,
} from '@tandem/core/documents';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { Notice } from '@/theme/feedback/Notice';
import type { Draft } from '../drafts/draft';
import { changeDraft } from '../drafts/store';
import { photographSide } from '../navigation';
import { describeOutcome, type RenewalCheck, replacementQuestion } from './renewal';
import type { DraftForm } from './use-draft-form';

interface Props {
  draft: Draft;
  form: DraftForm;
  check: RenewalCheck;
}

/** Says that the scan shows another type of document than the form does. */
export function WrongTypeNotice({ draft, form, check: { conflict, renewed } }: Props) {
  if (!conflict) return null;

  function startOverAs(type: DocumentType) {
    form.setValue('type', type);
    return changeDraft(draft.id, () => ({ renewsId: null, start: BLANK_DOCUMENT }));
  }

  const action = draft.isEdit
    ? { label: 'Take it again', onPress: () => photographSide(draft.id, 'front') }
    : { label: `Keep it as ${TYPE_WITH_ARTICLE[conflict]}`, onPress: () => startOverAs(conflict) };
  const message = renewed
    ? `It cannot renew ${documentName(renewed)}.`
    : 'The type below says otherwise.';
  return <Notice tone="warning" title={looksLike(conflict)} message={message} action={action} />;
}

/** Says which document a draft renews, or asks about the one that it seems to. */
export function RenewalNotice({ draft, form, check: { renewed, candidate, conflict } }: Props) {
  if (conflict) return null;

  if (renewed) {
    const isDoubtful = (compareExpiry(draft.values, renewed) ?? 'later') !== 'later';
    const separate = () => changeDraft(draft.id, () => ({ renewsId: null, standsAlone: true }));
    return (
      <Notice
        tone={isDoubtful ? 'warning' : 'good'}
        icon={ArrowsClockwiseIcon}
        title={`${isDoubtful ? 'Not newer than' : 'Renews:'} ${documentName(renewed)}`}
        message={describeOutcome(draft, renewed)}
        action={{ label: 'Keep as a separate document', onPress: separate }}
      />
    );
  }

  if (!candidate) return null;
  const { id, title } = candidate;
  function accept() {
    if (draft.values.title === '') {
      form.setValue('title', title);
      form.claim('title');
    }
    return changeDraft(draft.id, () => ({ renewsId: id }));
  }
  const { action, ...question } = replacementQuestion(draft, candidate);
  return (
    <Notice icon={ArrowsClockwiseIcon} {...question} action={{ label: action, onPress: accept }} />
  );
}
