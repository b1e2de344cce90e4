import { pointFormSchema, type NewPoint, type PointFormValues } from '@cornerpost/contracts/admin';
import { Group, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ClipboardEvent, ReactNode } from 'react';
import { Panel } from '../components/Panel';
import { PositionMap } from './PositionMap';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMALS = 5;
// As a maps app copies a position: "41.3954, 2.1699". The decimal points tell it from one number with a decimal comma.
const COORDINATE_PAIR_PATTERN = /^(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)$/;

export function PositionEditor({ form }: { form: UseFormReturnType<PointFormValues, NewPoint> }): ReactNode {
  function setPosition(lat: number, lon: number): void {
    form.setFieldValue('lat', lat.toFixed(COORDINATE_DECIMALS));
    form.setFieldValue('lon', lon.toFixed(COORDINATE_DECIMALS));
  }

  function handlePaste(event: ClipboardEvent): void {
    const [, lat, lon] = COORDINATE_PAIR_PATTERN.exec(event.clipboardData.getData('text').trim()) ?? [];
    if (lat && lon) {
      event.preventDefault();
      setPosition(Number(lat), Number(lon));
    }
  }

  return (
    <Panel title="Position" subtitle="Click the map, or paste the coordinates from a maps app.">
      <Stack>
        <PositionMap
          lat={pointFormSchema.shape.lat.safeParse(form.values.lat).data}
          lon={pointFormSchema.shape.lon.safeParse(form.values.lon).data}
          cityName={form.values.city}
          height={420}
          onPick={({ lat, lon }) => setPosition(lat, lon)}
        />
        <Group grow align="start" onPaste={handlePaste}>
          <TextInput label="Latitude" {...form.getInputProps('lat')} />
          <TextInput label="Longitude" {...form.getInputProps('lon')} />
        </Group>
      </Stack>
    </Panel>
  );
}
