import { ID_RETENTION_DAYS } from '@cornerpost/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, QueryBoundary, Screen, Skeletons } from '@/components/core';
import { IdPhotoViewer } from '@/components/history';
import { useIdPhoto } from '@/hooks/useHistory';

export default function IdPhotoRoute(): ReactElement {
  const { id: handoverId, trackingNo } = useLocalSearchParams<{ id: string; trackingNo?: string }>();
  const photoQuery = useIdPhoto(handoverId);
  return (
    <Screen title="ID photo" subtitle={trackingNo} hasBackButton>
      <QueryBoundary query={photoQuery} skeleton={<Skeletons variant="list" count={1} />}>
        {(photo) => <IdPhotoViewer photo={photo} />}
      </QueryBoundary>
      <AppText variant="caption" align="center">
        Each view is recorded. The photo is erased {ID_RETENTION_DAYS} days after the hand-over.
      </AppText>
    </Screen>
  );
}
