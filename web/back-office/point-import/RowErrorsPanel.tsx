import { formatCsv, type RowError } from '@cornerpost/contracts/admin';
import { Pagination } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { DataTable, type Column } from '../components/DataTable';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';
import { saveCsvFile } from '../lib/files';

const ERRORS_PER_PAGE = 25;

const COLUMNS: Column<RowError>[] = [
  { header: 'Row', width: 110, renderCell: ({ rowNumber }) => <b>{rowNumber}</b> },
  { header: 'Reason', renderCell: ({ message }) => message },
];

export function RowErrorsPanel({ errors }: { errors: RowError[] }): ReactNode {
  const [pageNumber, setPageNumber] = useState(1);
  const rows = errors
    .slice((pageNumber - 1) * ERRORS_PER_PAGE, pageNumber * ERRORS_PER_PAGE)
    .map((error) => ({ ...error, id: error.rowNumber }));

  function saveErrors(): void {
    const errorRows = errors.map(({ rowNumber, message }) => [rowNumber, message]);
    saveCsvFile('import-errors.csv', formatCsv([['row', 'reason'], ...errorRows]));
  }

  return (
    <Panel
      title="Rows with errors"
      subtitle="These rows are left out. Correct them and import the file again."
      actions={
        <SmallButton leftSection={<Icon name="download" />} onClick={saveErrors}>
          Download list
        </SmallButton>
      }
      isFlush
    >
      <DataTable columns={COLUMNS} rows={rows} />
      <Pagination
        p={20}
        total={Math.ceil(errors.length / ERRORS_PER_PAGE)}
        value={pageNumber}
        onChange={setPageNumber}
        withControls={false}
        hideWithOnePage
      />
    </Panel>
  );
}
