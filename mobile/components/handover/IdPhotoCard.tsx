import { ID_RETENTION_DAYS } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, Row } from '@/components/core';
import { IdPhoto } from '@/components/counter';
import { COLORS } from '@/constants/design';

interface IdPhotoCardProps {
  photo: string | null;
  isDisabled: boolean;
  onOpenCamera: () => void;
}

export function IdPhotoCard({ photo, isDisabled, onOpenCamera }: IdPhotoCardProps): ReactElement {
  const buttonProps = { isDisabled, onPress: onOpenCamera };
  return (
    <Card>
      <Row
        leading={photo === null ? <IconTile icon="badge" /> : <IconTile icon="check" color={COLORS.success} />}
        title="Photo of the ID"
        subtitle={`Erased after ${ID_RETENTION_DAYS} days`}
        trailing={photo !== null && <Button label="Retake" variant="text" {...buttonProps} />}
      />
      {photo === null ? (
        <Button label="Take photo" icon="photo-camera" variant="secondary" size="medium" {...buttonProps} />
      ) : (
        <IdPhoto photo={photo} style={styles.photo} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 150 },
});
