import type { profileFields } from '@tandem/core/api/profile';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useRefreshOnFocus } from '@/data/freshness';
import { PROFILE_QUERY, updateProfile } from '@/data/profile';
import { showToast } from '@/theme/feedback/toast';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { goBack } from '@/theme/layout/navigation';

/** A form of Settings over some of the profile's fields. */
export function useProfileForm<Values extends FieldValues>(
  schema: z.ZodType<Partial<z.output<typeof profileFields>>>,
  saved: Values,
) {
  useRefreshOnFocus(PROFILE_QUERY);
  return useEditForm({
    schema,
    saved,
    async onSubmit(changes) {
      await updateProfile(changes);
      showToast('Saved');
      goBack('/settings');
    },
  });
}
