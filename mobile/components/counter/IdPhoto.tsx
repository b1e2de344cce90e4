import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '@/constants/design';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';

interface IdPhotoProps {
  /** A JPEG in base64. */
  photo: string;
  style: StyleProp<ViewStyle>;
}

/** Never cached, and hidden outside the foreground, where the system saves a snapshot for its app switcher. */
export function IdPhoto({ photo, style }: IdPhotoProps): ReactElement {
  const isScreenActive = useIsScreenActive();
  return (
    <View style={[styles.frame, style]}>
      {isScreenActive && (
        <Image
          accessible
          accessibilityLabel="The collector’s ID"
          source={{ uri: `data:image/jpeg;base64,${photo}` }}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.row, backgroundColor: COLORS.recessed },
});
