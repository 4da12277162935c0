import type { profileFields } from '@tandem/core/api/profile';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { refresh } from '@/data/api';
import { updateProfile } from '@/data/profile';
import { useSchemaForm } from '@/theme/forms/use-schema-form';

type ProfileChange = Partial<z.output<typeof profileFields>>;

/** A form over some of the profile's fields. The others are left as they are. */
export function useProfileForm<Values extends FieldValues>(
  schema: z.ZodType<ProfileChange>,
  defaultValues: Values,
  onSaved?: () => unknown,
) {
  return useSchemaForm({
    schema,
    defaultValues,
    onSubmit: async (change) => {
      await updateProfile(change);
      void refresh();
      await onSaved?.();
    },
  });
}
