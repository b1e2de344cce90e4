import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

/** A PointsMapView that shows exactly the bounds it is asked for, with a button for the pin of every point. */
export function FakePointsMapView({ points, highlightedPoint, focus, onPointPress, onBoundsChange }) {
  useEffect(() => {
    if (focus.bounds) {
      onBoundsChange(focus.bounds);
    }
  }, [focus, onBoundsChange]);

  return (
    <View testID="map" focus={focus}>
      {points.map((point) => (
        <Pressable
          key={point.id}
          role="button"
          aria-label={`Pin of ${point.name}`}
          aria-selected={point === highlightedPoint}
          onPress={() => onPointPress(point)}
        />
      ))}
    </View>
  );
}

export function createFakeLocation(result = { status: 'denied' }) {
  return { getPosition: jest.fn().mockResolvedValue(result) };
}
