import { pointFormSchema, type AdminPoint, type NewPoint, type PointFormValues } from '@cornerpost/contracts/admin';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { LeaveGuard } from '../components/LeaveGuard';
import { PageLayout, SplitLayout } from '../components/PageLayout';
import { Panel } from '../components/Panel';
import { useApiMutation } from '../hooks/useApi';
import { useDraftAcrossSignIn } from '../hooks/useDraftAcrossSignIn';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { HoursEditor } from './HoursEditor';
import classes from './PointForm.module.css';
import { PositionEditor } from './PositionEditor';
import { TimezoneField } from './TimezoneField';

interface PointFormProps {
  title: string;
  initialValues: PointFormValues;
  savePoint: (point: NewPoint) => Promise<{ data: AdminPoint }>;
  onSaved: (point: AdminPoint) => void;
}

export function PointForm({ title, initialValues, savePoint, onSaved }: PointFormProps): ReactNode {
  const form = useSchemaForm(pointFormSchema, initialValues);
  useDraftAcrossSignIn(form);
  const save = useApiMutation(savePoint, 'Point saved');

  function submitPoint(point: NewPoint): void {
    save.mutate(point, {
      onSuccess({ data }) {
        form.resetDirty();
        onSaved(data);
      },
    });
  }

  function focusFirstError(errors: FormErrors): void {
    form.getInputNode(Object.keys(errors)[0] ?? '')?.focus();
  }

  return (
    <>
      <form noValidate autoComplete="off" onSubmit={form.onSubmit(submitPoint, focusFirstError)}>
        <PageLayout title={title} parentPath="/points">
          <SplitLayout aside={<PositionEditor form={form} />}>
            <Panel title="Details">
              <Stack>
                <TextInput label="Name" {...form.getInputProps('name')} />
                <TextInput label="Address" {...form.getInputProps('address')} />
                <Group grow align="start">
                  <TextInput label="City" {...form.getInputProps('city')} />
                  <TimezoneField label="Time zone" {...form.getInputProps('timezone')} />
                </Group>
              </Stack>
            </Panel>
            <HoursEditor form={form} />
          </SplitLayout>
          <Group justify="end" className={classes.actionBar}>
            <ErrorBanner error={save.error} />
            <Button type="submit" leftSection={<Icon name="check" />} loading={save.isPending}>
              Save point
            </Button>
          </Group>
        </PageLayout>
      </form>
      <LeaveGuard shouldAsk={() => form.isDirty()} warning="Your changes to this point are not saved." />
    </>
  );
}
