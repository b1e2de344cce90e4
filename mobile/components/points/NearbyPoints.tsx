import type { ReactElement } from 'react';
import { LocationBanner } from './LocationBanner';
import { PointListSheet } from './PointListSheet';
import { PointSheet } from './PointSheet';
import { SearchableMap } from './SearchableMap';
import { useMapLayout } from './useMapLayout';
import { Button, IconButton } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { usePointFinder } from '@/hooks/usePointFinder';
import { usePoints } from '@/hooks/usePoints';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useUserLocation } from '@/hooks/useUserLocation';

/** The content of the Points tab. */
export function NearbyPoints(): ReactElement {
  const pointsQuery = usePoints();
  const { coordinates, failure, isLocating, requestLocation } = useUserLocation();
  const finder = usePointFinder(pointsQuery.data, coordinates);
  const { selectedPoint } = finder;
  const layout = useMapLayout(selectedPoint ? 'point' : 'list');
  const { openDirections } = useDeviceActions();
  useRefetchOnFocus(pointsQuery.refetch);
  useBackButton(finder.dismissTopLayer);

  function locateUser(): void {
    requestLocation();
    finder.showUser();
  }

  const nearestLabel = finder.isOpenNowOnly ? 'Nearest open' : 'Nearest';
  const locateButton = (
    <IconButton
      icon={coordinates && !isLocating ? 'my-location' : 'location-searching'}
      label="Show my location"
      color={COLORS.actionText}
      onPress={locateUser}
    />
  );

  return (
    <SearchableMap finder={finder} layout={layout} pointsQuery={pointsQuery} button={locateButton}>
      {selectedPoint ? (
        <PointSheet
          layout={layout}
          point={selectedPoint}
          userCoordinates={coordinates}
          badgeLabel={selectedPoint === finder.nearestPoint ? nearestLabel : undefined}
          action={
            <Button label="Directions" icon="directions-walk" onPress={() => void openDirections(selectedPoint)} />
          }
          onClose={finder.clearSelection}
        />
      ) : (
        <PointListSheet
          layout={layout}
          pointsQuery={pointsQuery}
          pointsInView={finder.pointsInView}
          userCoordinates={coordinates}
          openNowFilter={{ isChecked: finder.isOpenNowOnly, onPress: finder.toggleOpenNowOnly }}
          onPointPress={finder.showPoint}
        >
          {failure && !finder.hasChosenArea && (
            <LocationBanner failure={failure} isLocating={isLocating} onRetry={locateUser} />
          )}
        </PointListSheet>
      )}
    </SearchableMap>
  );
}
