import { formatCount, SIZES } from '@cornerpost/contracts';
import { lockerRangeSchema, type NewLocker } from '@cornerpost/contracts/admin';
import { Group, Radio, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog } from '../components/Dialogs';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { http } from '../lib/http';

export function AddLockersDialog({ apiPath, onClose }: { apiPath: string; onClose: () => void }): ReactNode {
  const form = useSchemaForm(lockerRangeSchema, { firstLabel: '', lastLabel: '', size: 'M' });
  const creation = useApiMutation((lockers: NewLocker[]) => http.post(apiPath, { lockers }), 'Lockers added');
  const lockerCount = lockerRangeSchema.safeParse(form.values).data?.length;

  return (
    <FormDialog
      icon="inventory_2"
      title="Add lockers"
      description="Add a range such as A1 to A20. For a single locker, leave the last label empty."
      submitLabel={lockerCount ? `Add ${formatCount(lockerCount, 'locker')}` : 'Add lockers'}
      request={creation}
      onSubmit={form.onSubmit((lockers) => creation.mutate(lockers, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Group grow align="start">
        <TextInput label="First label" placeholder="A1" data-autofocus {...form.getInputProps('firstLabel')} />
        <TextInput label="Last label" placeholder="A20" {...form.getInputProps('lastLabel')} />
      </Group>
      <Radio.Group label="Size" {...form.getInputProps('size')}>
        <Group gap="xl" mt={4}>
          {SIZES.map((size) => (
            <Radio key={size} value={size} label={size} size="md" />
          ))}
        </Group>
      </Radio.Group>
    </FormDialog>
  );
}
