import { formatAddress } from '@cornerpost/contracts';
import {
  createPointRowParser,
  formatOsmHours,
  pointImportQuerySchema,
  type CsvTable,
  type ImportedPoint,
  type PointImportInput,
  type RowError,
} from '@cornerpost/contracts/admin';
import type { ReactNode } from 'react';
import { DataTable, TitleCell, type Column } from '../components/DataTable';
import { Panel } from '../components/Panel';

const SAMPLE_ROW_COUNT = 5;

const COLUMNS: Column<ImportedPoint & { id: number }>[] = [
  { header: 'Row', width: 110, renderCell: ({ id }) => <b>{id}</b> },
  {
    header: 'Point',
    renderCell: (point) => <TitleCell title={point.name} subtitle={formatAddress(point)} />,
  },
  { header: 'Latitude', width: 130, renderCell: ({ lat }) => lat },
  { header: 'Longitude', width: 130, renderCell: ({ lon }) => lon },
  {
    header: 'Hours',
    renderCell: ({ hours, timezone }) => <TitleCell title={formatOsmHours(hours)} subtitle={timezone} />,
  },
];

export function SamplePanel({
  table,
  mapping,
  errors,
}: {
  table: CsvTable;
  mapping: PointImportInput;
  errors: RowError[];
}): ReactNode {
  const parseRow = createPointRowParser(table.headers, pointImportQuerySchema.parse(mapping));
  const failedRowNumbers = new Set(errors.map(({ rowNumber }) => rowNumber));
  const rows = table.rows
    .filter(({ rowNumber }) => !failedRowNumbers.has(rowNumber))
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((row) => {
      const { point } = parseRow(row);
      return point ? { ...point, id: row.rowNumber } : [];
    });

  return (
    <Panel title="First valid rows" subtitle="Check that each value is where you expect it." isFlush>
      <DataTable columns={COLUMNS} rows={rows} />
    </Panel>
  );
}
