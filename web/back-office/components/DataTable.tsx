import { getInitials } from '@cornerpost/contracts';
import { Avatar, Box, Group, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './DataTable.module.css';

// In a narrower window, a table with headers scrolls sideways.
const MIN_TABLE_WIDTH_PIXELS = 820;

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** The columns without a width share the rest equally. */
  width?: number | `${number}%`;
  align?: 'right';
}

interface DataTableProps<Row> {
  columns: Column<Row>[];
  rows: Row[];
  /** For a short list in a panel. Screen readers still get the headers. */
  hidesHeaders?: boolean;
}

export function DataTable<Row extends { id: string | number }>({
  columns,
  rows,
  hidesHeaders,
}: DataTableProps<Row>): ReactNode {
  const headerRow = (
    <Table.Tr>
      {columns.map(({ header, align }) => (
        <Table.Th key={header} ta={align}>
          {header}
        </Table.Th>
      ))}
    </Table.Tr>
  );
  return (
    <Table.ScrollContainer type="native" minWidth={hidesHeaders ? 0 : MIN_TABLE_WIDTH_PIXELS}>
      <Table layout="fixed">
        <colgroup>
          {columns.map(({ header, width }) => (
            <col key={header} style={{ width }} />
          ))}
        </colgroup>
        {hidesHeaders ? (
          <VisuallyHidden component="thead">{headerRow}</VisuallyHidden>
        ) : (
          <Table.Thead>{headerRow}</Table.Thead>
        )}
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id} className={classes.row}>
              {columns.map(({ header, renderCell, align }) => (
                <Table.Td key={header} ta={align}>
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

interface TitleCellProps {
  title: string;
  subtitle?: ReactNode;
  /** Makes the whole row a link. */
  to?: string;
  /** Shows the initials of `title` in a ring of this colour. */
  ringColor?: string;
}

export function TitleCell({ title, subtitle, to, ringColor }: TitleCellProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      {ringColor && (
        <Avatar variant="outline" color={ringColor} size={38} styles={{ placeholder: { fontSize: 13 } }} aria-hidden>
          {getInitials(title) || '?'}
        </Avatar>
      )}
      <Box miw={0}>
        <Text fz="sm" fw={600}>
          {to ? (
            <Link to={to} className={classes.rowLink}>
              {title}
            </Link>
          ) : (
            title
          )}
        </Text>
        <Text fz={13} c="dimmed">
          {subtitle}
        </Text>
      </Box>
    </Group>
  );
}
