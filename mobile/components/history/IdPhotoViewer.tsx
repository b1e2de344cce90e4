import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/core';
import { IdPhoto } from '@/components/counter';
import { RADII, SPACING } from '@/constants/design';

const ZOOM_FACTOR = 2.2;

export function IdPhotoViewer({ photo }: { photo: string }): ReactElement {
  const fittedWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <>
      <ScrollView horizontal indicatorStyle="white" style={styles.viewport}>
        <IdPhoto photo={photo} style={{ width: isZoomed ? fittedWidth * ZOOM_FACTOR : fittedWidth }} />
      </ScrollView>
      <Button
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        variant="secondary"
        size="medium"
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { minHeight: 240, borderRadius: RADII.row },
});
