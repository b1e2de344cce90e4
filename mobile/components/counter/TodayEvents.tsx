import { getLocalTime } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText, CompactRow, Icon, InitialsCircle, SectionLabel } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDayHistory, useToday } from '@/hooks/useHistory';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { joinDetails } from '@/lib/format';
import { formatInitials } from '@/lib/inventoryText';

const MAX_ROW_COUNT = 5;

const TEXT_BY_TYPE = {
  received: { title: 'Received today', emptyText: 'Each parcel you store appears here.' },
  delivered: { title: 'Collected today', emptyText: 'Each parcel you hand over appears here.' },
};

interface TodayEventsProps {
  type: keyof typeof TEXT_BY_TYPE;
  timezone: string;
}

/** The latest events of one type, so that the operator can check what was just done, and with which locker. */
export function TodayEvents({ type, timezone }: TodayEventsProps): ReactElement | null {
  const historyQuery = useDayHistory(useToday(timezone));
  useRefetchOnFocus(historyQuery.refetch);

  const events = historyQuery.data?.filter((event) => event.type === type);
  if (!events) {
    return null;
  }
  const { title, emptyText } = TEXT_BY_TYPE[type];
  return (
    <>
      <SectionLabel>{`${title} · ${events.length}`}</SectionLabel>
      {events.length === 0 && <AppText variant="caption">{emptyText}</AppText>}
      {events.slice(0, MAX_ROW_COUNT).map(({ id, at, trackingNo, recipientInitials, merchantName, lockerLabel }) => (
        <CompactRow
          key={id}
          leading={<InitialsCircle text={lockerLabel} icon="inventory-2" color={COLORS.success} />}
          title={trackingNo}
          subtitle={joinDetails(formatInitials(recipientInitials), merchantName, getLocalTime(at, timezone).time)}
          trailing={<Icon name="check-circle" size={22} color={COLORS.success} />}
        />
      ))}
      {events.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color={COLORS.mutedText} align="center">
          Earlier parcels are under Inventory, in History.
        </AppText>
      )}
    </>
  );
}
