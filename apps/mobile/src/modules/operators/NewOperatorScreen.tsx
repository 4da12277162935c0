import { operatorFields, operatorsApi } from '@tandem/core/api/operators';
import { router } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';

export function NewOperatorScreen() {
  const [id] = useState(newId);
  const form = useSchemaForm({
    schema: operatorFields,
    defaultValues: { name: '', timezone: useProfile().timezone },
    onSubmit: async (fields) => {
      await send(operatorsApi.create, { body: { ...fields, id } });
      router.replace(`/operators/${id}`);
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      title="New operator"
      back="/operators"
      problem={form.problem}
      actions={<Button label="Create operator" onPress={form.submit} />}
    >
      <Text colour="muted">
        You become its admin, and can then invite pilots, post shifts and take reservations.
      </Text>
      <TextField control={form.control} name="name" kind="name" label="Company name" autoFocus />
      <TimezoneField control={form.control} name="timezone" label="Timezone" />
    </Screen>
  );
}
