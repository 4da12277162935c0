import { DOCUMENT_TYPE_LABELS } from '@tandem/core/documents';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { optionsOf } from '@/theme/fields/choice';
import { PickerField } from '@/theme/fields/PickerField';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { useRoom } from '@/theme/layout/use-room';
import { type Draft, hasWork, newScanOf } from '../drafts/draft';
import { dropDraft } from '../drafts/store';
import { photographSide } from '../navigation';
import { DraftSides } from './DraftSides';
import { ExpiryField, READ_PILL } from './ExpiryField';
import { ReadingNotice } from './ReadingNotice';
import { useRenewalCheck } from './renewal';
import { RenewalNotice, WrongTypeNotice } from './RenewalNotice';
import { useDraftForm } from './use-draft-form';
import { useReading } from './use-reading';

async function askAndDiscard(draft: Draft) {
  const agreed = await confirm({
    title: draft.isEdit ? 'Discard your changes?' : 'Discard this document?',
    message: 'The scans and details that are not saved yet are deleted from this device.',
    action: 'Discard',
    cancel: 'Keep',
    destructive: true,
  });
  if (!agreed) return;
  await dropDraft(draft.id);
  goBack('/documents');
}

export function CheckScreen({ draft }: { draft: Draft }) {
  const reader = useReading(draft);
  const { reading } = reader;
  const check = useRenewalCheck(draft, reading);
  const form = useDraftForm(draft, reader, check);
  const { control, claim } = form;
  const { values, isEdit } = draft;
  const scanned = newScanOf(draft, 'front') !== undefined;
  const newTitle = scanned ? 'Check the scan' : 'New document';
  // Beside Save, where it cannot be missed. Where room is short it goes there only when needed.
  const { cramped } = useRoom();
  const asksBesideSave = form.formState.isSubmitted || !cramped;
  const consent = values.type === 'medical' && !form.hasConsented && (
    <SwitchField
      control={control}
      name="consents"
      label="I consent to my medicals being kept"
      hint="This is health data, kept on the logbook's server for you alone. Withdrawing, in Documents, deletes it."
      className="w-full border-t border-line px-1"
    />
  );

  return (
    <Screen
      title={isEdit ? 'Edit document' : newTitle}
      back="/documents"
      problem={form.problem}
      tools={
        hasWork(draft) && (
          <Button compact variant="quiet" label="Discard" onPress={() => askAndDiscard(draft)} />
        )
      }
      actions={
        <>
          {asksBesideSave && consent}
          {scanned && (
            <Button
              variant="secondary"
              label="Retake"
              onPress={() => photographSide(draft.id, 'front')}
            />
          )}
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      <DraftSides draft={draft} isReading={reader.isReading} />
      <ReadingNotice draft={draft} reader={reader} />
      <WrongTypeNotice draft={draft} form={form} check={check} />
      <ExpiryField draft={draft} form={form} reading={reading} />
      <RenewalNotice draft={draft} form={form} check={check} />
      <PickerField
        control={control}
        name="type"
        label="Type"
        options={optionsOf(DOCUMENT_TYPE_LABELS)}
        pill={values.type === reading?.type ? READ_PILL : null}
        onEdit={() => claim('type')}
      />
      <TextField
        control={control}
        name="number"
        label="Number"
        kind="code"
        pill={values.number === reading?.number ? READ_PILL : null}
        onEdit={() => claim('number')}
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={
          values.type === 'other' ? 'Such as First aid' : 'Optional, such as Tandem rating'
        }
        pill={values.title === reading?.title ? READ_PILL : null}
        onEdit={() => claim('title')}
      />
      {!asksBesideSave && consent}
    </Screen>
  );
}
