import { SIDES } from '@tandem/core/api/documents';
import { PHOTO_ADVICE } from '@tandem/core/documents';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { type Draft, isPdf, newScanOf } from '../drafts/draft';
import { photographSide } from '../navigation';
import type { DraftReading } from './use-reading';

/** What stands between the photo and a filled form, and the one thing to do about it. */
export function ReadingNotice({ draft, reader }: { draft: Draft; reader: DraftReading }) {
  const { reading, error, unusableSide } = reader;
  const front = newScanOf(draft, 'front');
  const noun = front && isPdf(front) ? 'PDF' : 'photo';
  if (reader.isReading) return null;

  if (reader.needsAgreement) {
    return (
      <Notice
        icon={ScanIcon}
        title={`Fill in the form from the ${noun}?`}
        message="Your photos and PDFs, a medical's too, go to the logbook's own server to be read. It keeps nothing until you save. You are asked only once."
        action={{ label: 'Read my photos', onPress: reader.agree }}
      />
    );
  }
  if (isOffline(error)) {
    return (
      <Notice
        icon={CloudSlashIcon}
        title="No connection"
        message={`The ${noun} is safe on this device. Type the details, or come back to have it read.`}
      />
    );
  }
  if (unusableSide) {
    const action = {
      label: 'Choose another',
      onPress: () => photographSide(draft.id, unusableSide),
    };
    return <Notice tone="warning" message={describeFailure(error)} action={action} />;
  }
  if (error) {
    const action = { label: 'Try again', onPress: reader.retry };
    return <Notice tone="warning" message={describeFailure(error)} action={action} />;
  }

  // A back rarely holds a date, so only a front, or a back on its own, is worth taking again.
  const side = SIDES.find((one) => newScanOf(draft, one));
  const problem = reading?.problems[0];
  if (side && problem && noun === 'photo') {
    const action = { label: 'Take it again', onPress: () => photographSide(draft.id, side) };
    return <Notice tone="warning" {...PHOTO_ADVICE[problem]} action={action} />;
  }
  if (reading?.choices.length === 0 && !reading.noExpiry && !draft.isEdit) {
    return (
      <Notice
        title="No expiry date found"
        message={
          noun === 'PDF'
            ? 'Choose it below.'
            : 'If it is on the back, add that side. Otherwise choose it below.'
        }
      />
    );
  }
  return null;
}
