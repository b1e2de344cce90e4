import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { COLORS } from '@/constants/design';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color={COLORS.dangerText}>
      {message}
    </AppText>
  );
}
