import type { Coordinates } from '@cornerpost/contracts';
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
import { useSchemaForm } from '../hooks/useSchemaForm';
import { HoursEditor } from './HoursEditor';
import { PositionMap } from './PositionMap';
import { TimezoneField } from './TimezoneField';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMALS = 5;

interface PointFormProps {
  title: string;
  initialValues: PointFormValues;
  savePoint: (point: NewPoint) => Promise<{ data: AdminPoint }>;
  onSaved: (point: AdminPoint) => void;
}

export function PointForm({ title, initialValues, savePoint, onSaved }: PointFormProps): ReactNode {
  const form = useSchemaForm(pointFormSchema, initialValues);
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

  function setPosition({ lat, lon }: Coordinates): void {
    form.setFieldValue('lat', lat.toFixed(COORDINATE_DECIMALS));
    form.setFieldValue('lon', lon.toFixed(COORDINATE_DECIMALS));
  }

  const positionPanel = (
    <Panel title="Position" subtitle="Click the map, or type the coordinates.">
      <Stack>
        <PositionMap
          lat={pointFormSchema.shape.lat.safeParse(form.values.lat).data}
          lon={pointFormSchema.shape.lon.safeParse(form.values.lon).data}
          cityName={form.values.city}
          height={420}
          onPick={setPosition}
        />
        <Group grow align="start">
          <TextInput label="Latitude" {...form.getInputProps('lat')} />
          <TextInput label="Longitude" {...form.getInputProps('lon')} />
        </Group>
      </Stack>
    </Panel>
  );
  return (
    <>
      <form noValidate autoComplete="off" onSubmit={form.onSubmit(submitPoint, focusFirstError)}>
        <PageLayout
          title={title}
          parentPath="/points"
          actions={
            <Button type="submit" leftSection={<Icon name="check" />} loading={save.isPending}>
              Save point
            </Button>
          }
        >
          <ErrorBanner error={save.error} />
          <SplitLayout aside={positionPanel}>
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
        </PageLayout>
      </form>
      <LeaveGuard shouldAsk={() => form.isDirty()} warning="Your changes to this point are not saved." />
    </>
  );
}
