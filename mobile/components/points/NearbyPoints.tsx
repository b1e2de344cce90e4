import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { LocationBanner } from './LocationBanner';
import { OpenNowChip } from './OpenNowChip';
import { PointListSheet } from './PointListSheet';
import { PointSheet } from './PointSheet';
import { SearchableMap } from './SearchableMap';
import { useMapLayout } from './useMapLayout';
import { Button, IconButton } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { usePointFinder } from '@/hooks/usePointFinder';
import { usePoints } from '@/hooks/usePoints';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useUserLocation } from '@/hooks/useUserLocation';

/** `onPress` returns whether it handled Android's back button. */
function useBackButton(onPress: () => boolean): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(() => isFocused && onPress());
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}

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
      <OpenNowChip isChecked={finder.isOpenNowOnly} onPress={finder.toggleOpenNowOnly} />
      {selectedPoint ? (
        <PointSheet
          layout={layout}
          point={selectedPoint}
          userCoordinates={coordinates}
          isNearest={selectedPoint === finder.nearestPoint}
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
          isOpenNowOnly={finder.isOpenNowOnly}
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
