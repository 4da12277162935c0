import { profileFields } from '@tandem/core/api/profile';
import { USUAL_REVIEW_TEXT } from '@tandem/core/reviews';
import { useProfile } from '@/data/account';
import { TextField } from '@/theme/fields/TextField';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './use-profile-form';

const reviewFields = profileFields.pick({ reviewUrl: true, reviewText: true });

export function ReviewSettingsScreen() {
  const { reviewUrl, reviewText } = useProfile();
  const saved = { reviewUrl: reviewUrl ?? '', reviewText: reviewText ?? '' };
  const form = useProfileForm(reviewFields, saved);
  return (
    <ProfileFormScreen title="Review message" form={form}>
      <TextField
        control={form.control}
        name="reviewUrl"
        kind="url"
        label="Review link"
        placeholder="https://g.page/r/…"
        hint="Without a link there is no reminder at 19:00."
      />
      <TextField
        control={form.control}
        name="reviewText"
        kind="notes"
        label="Message"
        placeholder={USUAL_REVIEW_TEXT}
        hint="Optional. The link and your name are added at the end."
      />
    </ProfileFormScreen>
  );
}
