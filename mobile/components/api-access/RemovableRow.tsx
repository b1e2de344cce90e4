import type { ReactElement, ReactNode } from 'react';
import { Divider, IconButton, Row } from '@/components/core';
import { COLORS } from '@/constants/design';

interface RemovableRowProps {
  title: string;
  /** Names the button for screen readers. */
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableRow({ removeLabel, onRemove, ...rowProps }: RemovableRowProps): ReactElement {
  return (
    <>
      <Divider />
      <Row
        {...rowProps}
        showsFullText
        trailing={<IconButton icon="delete-outline" color={COLORS.dangerText} label={removeLabel} onPress={onRemove} />}
      />
    </>
  );
}
