import { getLocalTime, type HistoryItem } from '@cornerpost/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HISTORY_ACTIONS } from './historyActions';
import { AppText, CompactRow, IconButton, InitialsCircle } from '@/components/core';
import { COLORS } from '@/constants/design';
import { joinDetails } from '@/lib/format';
import { formatInitials } from '@/lib/inventoryText';

export function HistoryRow({ item, timezone }: { item: HistoryItem; timezone: string }): ReactElement {
  const { trackingNo, handoverId } = item;
  const action = HISTORY_ACTIONS.find(({ type }) => type === item.type);
  return (
    <CompactRow
      leading={<InitialsCircle text={item.lockerLabel} icon="inventory-2" color={action?.color} />}
      title={trackingNo}
      subtitle={joinDetails(formatInitials(item.recipientInitials), item.merchantName)}
      trailing={
        item.hasIdPhoto && (
          <IconButton
            icon="badge"
            color={COLORS.actionText}
            label={`View ID photo for ${trackingNo}`}
            onPress={() => router.navigate({ pathname: '/id-photo/[id]', params: { id: handoverId, trackingNo } })}
          />
        )
      }
    >
      <AppText variant="captionStrong" color={action?.color}>
        {joinDetails(action?.label, getLocalTime(item.at, timezone).time)}
      </AppText>
    </CompactRow>
  );
}
