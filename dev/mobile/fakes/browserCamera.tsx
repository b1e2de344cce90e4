import { COLORS, RADII, SPACING, TEXT_STYLES } from '@/constants/design';
import type { Camera, IdCameraProps, ScannerProps } from '@/lib/device/camera';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, TextInput, View } from 'react-native';
import { SPECIMEN_CARD_SVG } from '../../seed/specimenCard';

const SPECIMEN_CARD_URI = `data:image/svg+xml;base64,${btoa(SPECIMEN_CARD_SVG)}`;

/** Reports the text in its field as a scanned barcode on Enter. */
function Scanner({ isTorchOn, onReady, onScan }: ScannerProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <View onLayout={onReady} style={[styles.preview, isTorchOn && styles.litPreview]}>
      <TextInput
        aria-label="Simulated scan"
        placeholder="Simulate a scan ⏎"
        placeholderTextColor={COLORS.mutedText}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => {
          setText('');
          onScan(text);
        }}
        style={styles.input}
      />
    </View>
  );
}

async function drawSpecimenCard(): Promise<string> {
  const image = document.createElement('img');
  image.src = SPECIMEN_CARD_URI;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

function IdCamera({ ref, onReady }: IdCameraProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: drawSpecimenCard }));
  return (
    <View onLayout={onReady} style={styles.preview}>
      <Image source={{ uri: SPECIMEN_CARD_URI }} style={styles.card} />
    </View>
  );
}

/** In a browser, expo-camera would load its barcode decoder from a CDN. */
export const browserCamera: Camera = { checkPermission: () => Promise.resolve(true), Scanner, IdCamera };

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xl,
    backgroundColor: COLORS.raisedLow,
  },
  litPreview: { backgroundColor: COLORS.raisedHigh },
  card: { width: '58%', aspectRatio: 1.5, borderRadius: RADII.control },
  input: {
    ...TEXT_STYLES.caption,
    width: 144,
    padding: SPACING.sm,
    textAlign: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.fieldBorder,
  },
});
