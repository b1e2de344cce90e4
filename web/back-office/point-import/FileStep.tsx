import {
  formatCsv,
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROWS,
  OSM_HOURS_EXAMPLE,
  POINT_CSV_FIELDS,
} from '@cornerpost/contracts/admin';
import { Button, FileButton, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, type DragEvent, type ReactNode } from 'react';
import { EmptyMessage, ErrorBanner } from '../components/Feedback';
import { saveCsvFile } from '../lib/files';
import { formatNumber } from '../lib/format';
import classes from './Import.module.css';
import { readCsvFile, type CsvFile } from './importRequests';

const TEMPLATE_ROWS = [
  [...POINT_CSV_FIELDS],
  ['Example shop', 'Calle Mayor 1', 'Madrid', 40.4165, -3.7056, 'Europe/Madrid', OSM_HOURS_EXAMPLE],
];

export function FileStep({ onRead }: { onRead: (file: CsvFile) => void }): ReactNode {
  const resetInputRef = useRef<() => void>(null);
  const fileRead = useMutation({
    mutationFn: readCsvFile,
    onSuccess: onRead,
    // Without the reset, choosing the same file again after correcting it fires no event.
    onError: () => resetInputRef.current?.(),
  });

  function chooseFile(file: File | null): void {
    if (file) {
      fileRead.mutate(file);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    chooseFile(event.dataTransfer.files.item(0));
  }

  const actions = (
    <>
      <FileButton accept=".csv,.tsv,.txt" resetRef={resetInputRef} onChange={chooseFile}>
        {(buttonProps) => (
          <Button loading={fileRead.isPending} {...buttonProps}>
            Choose a file
          </Button>
        )}
      </FileButton>
      <Button variant="default" onClick={() => saveCsvFile('points-template.csv', formatCsv(TEMPLATE_ROWS))}>
        Download a template
      </Button>
    </>
  );
  return (
    <Stack>
      <ErrorBanner error={fileRead.error} />
      <div className={classes.dropZone} onDragOver={(event) => event.preventDefault()} onDrop={handleDrop}>
        <EmptyMessage
          icon="upload_file"
          title="Drop a CSV file here"
          description={`One point a row, with its name, address, city, latitude and longitude. Up to ${formatNumber(MAX_CSV_ROWS)} rows and ${MAX_CSV_MEGABYTES} MB.`}
          action={actions}
        />
      </div>
    </Stack>
  );
}
