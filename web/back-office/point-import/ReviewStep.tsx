import { formatCount, PALETTE } from '@cornerpost/contracts';
import type { CsvTable, PointImportInput, PointImportResult } from '@cornerpost/contracts/admin';
import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyMessage, ErrorBanner } from '../components/Feedback';
import { LeaveGuard } from '../components/LeaveGuard';
import { Panel } from '../components/Panel';
import { useApiMutation } from '../hooks/useApi';
import { formatNumber } from '../lib/format';
import { importRows } from './importRequests';
import { RowErrorsPanel } from './RowErrorsPanel';
import { SamplePanel } from './SamplePanel';

interface ReviewStepProps {
  table: CsvTable;
  mapping: PointImportInput;
  preview: PointImportResult;
  onBack: () => void;
}

function RowCount({ count, label, color }: { count: number; label: string; color: string }): ReactNode {
  return (
    <Text fz="sm" c="dark.1">
      <Text span display="block" fz={28} fw={700} lh={1.2} c={count > 0 ? color : 'dimmed'}>
        {formatNumber(count)}
      </Text>
      {label}
    </Text>
  );
}

export function ReviewStep({ table, mapping, preview, onBack }: ReviewStepProps): ReactNode {
  const [sentRowCount, setSentRowCount] = useState(0);
  const pointImport = useApiMutation(() => importRows(table, mapping, setSentRowCount), 'Import finished');
  const errorsPanel = preview.errors.length > 0 && <RowErrorsPanel errors={preview.errors} />;

  if (pointImport.isSuccess) {
    return (
      <Stack>
        <Panel>
          <EmptyMessage
            icon="check"
            color={PALETTE.success}
            title={`${formatCount(pointImport.data, 'point')} imported`}
            description="Each point needs lockers and an operator before it can receive parcels."
            action={
              <Button component={Link} to="/points">
                See the points
              </Button>
            }
          />
        </Panel>
        {errorsPanel}
      </Stack>
    );
  }
  return (
    <Stack>
      <Panel>
        <Stack>
          <Group gap={48}>
            <RowCount count={preview.createdCount} label="New" color={PALETTE.success} />
            <RowCount count={preview.skippedCount} label="Duplicates to skip" color={PALETTE.text} />
            <RowCount count={preview.errors.length} label="With errors" color={PALETTE.dangerText} />
            <Group gap="xs" ml="auto">
              <Button variant="default" disabled={pointImport.isPending} onClick={onBack}>
                Change columns
              </Button>
              <Button
                disabled={preview.createdCount === 0}
                loading={pointImport.isPending}
                onClick={() => pointImport.mutate()}
              >
                {preview.createdCount > 0
                  ? `Import ${formatCount(preview.createdCount, 'point')}`
                  : 'Nothing to import'}
              </Button>
            </Group>
          </Group>
          {pointImport.isPending && (
            <Stack gap={6}>
              <Progress
                aria-label="Import progress"
                value={(100 * sentRowCount) / table.rows.length}
                color={PALETTE.success}
              />
              <Text role="status" fz="sm" c="dark.1">
                {formatNumber(sentRowCount)} of {formatCount(table.rows.length, 'row')} done
              </Text>
            </Stack>
          )}
          <ErrorBanner error={pointImport.error} />
          {pointImport.isError && (
            <Text fz="sm" c="dark.1">
              Import again to continue. Points that were already saved are skipped.
            </Text>
          )}
        </Stack>
      </Panel>
      {errorsPanel}
      {preview.errors.length < table.rows.length && (
        <SamplePanel table={table} mapping={mapping} errors={preview.errors} />
      )}
      <LeaveGuard
        shouldAsk={() => pointImport.isPending}
        warning="The import has not finished, and you will not see its result."
      />
    </Stack>
  );
}
