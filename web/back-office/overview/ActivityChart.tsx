import { STATUS_COLORS } from '@cornerpost/contracts';
import type { DailyActivity } from '@cornerpost/contracts/admin';
import { BarChart } from '@mantine/charts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { formatNumber } from '../lib/format';

const SERIES = [
  { name: 'receivedCount', label: 'Received', color: STATUS_COLORS.ready },
  { name: 'deliveredCount', label: 'Delivered', color: STATUS_COLORS.delivered },
];

export default function ActivityChart({ days, height }: { days: DailyActivity[]; height: number }): ReactNode {
  return (
    <BarChart
      h={height}
      data={days.map((entry) => ({ ...entry, day: format(parseISO(entry.day), 'd MMM') }))}
      dataKey="day"
      series={SERIES}
      valueFormatter={formatNumber}
      withLegend
      legendProps={{ verticalAlign: 'top', height: 32, itemSorter: null }}
      tickLine="none"
      gridColor="var(--divider)"
      strokeDasharray={0}
      barProps={{ radius: [4, 4, 0, 0] }}
      barChartProps={{ barGap: 2, barCategoryGap: '22%' }}
      xAxisProps={{ minTickGap: 32, interval: 'equidistantPreserveStart' }}
      yAxisProps={{ allowDecimals: false, width: 'auto' }}
    />
  );
}
