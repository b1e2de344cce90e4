import { formatCount } from '@cornerpost/contracts';
import {
  OSM_HOURS_EXAMPLE,
  POINT_CSV_FIELDS,
  POINT_FIELD_LABELS,
  readCell,
  type CsvTable,
  type PointImportInput,
  type PointImportResult,
} from '@cornerpost/contracts/admin';
import { Button, Group, NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../components/Feedback';
import { Panel } from '../components/Panel';
import { TimezoneField } from '../points/TimezoneField';
import { guessMapping, omitEmptyValues, validateMapping } from './columnMapping';
import { previewImport, type CsvFile } from './importRequests';

interface ColumnsStepProps {
  file: CsvFile;
  initialMapping?: PointImportInput;
  onPreview: (result: { mapping: PointImportInput; preview: PointImportResult }) => void;
  onBack: () => void;
}

function describeFirstValue({ headers, rows: [firstRow] }: CsvTable, header?: string): string | undefined {
  return header && firstRow && `First row: ${readCell(firstRow.cells[headers.indexOf(header)]) || '(empty)'}`;
}

export function ColumnsStep({ file, initialMapping, onPreview, onBack }: ColumnsStepProps): ReactNode {
  const { headers, rows } = file.table;
  const form = useForm<PointImportInput>({
    initialValues: { defaultTimezone: '', defaultHours: '', ...(initialMapping ?? guessMapping(headers)) },
    validate: validateMapping,
    transformValues: omitEmptyValues,
  });
  form.watch('defaultTimezone', () => form.clearFieldError('timezoneColumn'));
  form.watch('defaultHours', () => form.clearFieldError('hoursColumn'));
  const dryRun = useMutation({
    mutationFn: (mapping: PointImportInput) => previewImport(file, mapping),
    onSuccess: (preview, mapping) => onPreview({ mapping, preview }),
  });
  const options = [{ value: '', label: 'No column' }, ...new Set(headers.filter(Boolean))];

  return (
    <form noValidate onSubmit={form.onSubmit((mapping) => dryRun.mutate(mapping))}>
      <Stack>
        <Panel
          title="Columns"
          subtitle={`We found ${formatCount(rows.length, 'row')}. Choose the column that holds each value.`}
        >
          <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }}>
            {POINT_CSV_FIELDS.map((field) => (
              <NativeSelect
                key={field}
                label={POINT_FIELD_LABELS[field]}
                data={options}
                description={describeFirstValue(file.table, form.values[`${field}Column`])}
                {...form.getInputProps(`${field}Column`)}
              />
            ))}
          </SimpleGrid>
        </Panel>
        <Panel title="Defaults" subtitle="Used where a row has no time zone or no hours.">
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            <TimezoneField label="Default time zone" {...form.getInputProps('defaultTimezone')} />
            <TextInput
              label="Default hours"
              description={`Like ${OSM_HOURS_EXAMPLE}, or 24/7`}
              {...form.getInputProps('defaultHours')}
            />
          </SimpleGrid>
        </Panel>
        <ErrorBanner error={dryRun.error} />
        <Group justify="end" gap="xs">
          <Button variant="default" disabled={dryRun.isPending} onClick={onBack}>
            Choose another file
          </Button>
          <Button type="submit" loading={dryRun.isPending}>
            Preview
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
