import type { ReactElement } from 'react';
import { AppText, Card, IconTile, Row } from '@/components/core';
import { COLORS } from '@/constants/design';

export function DeletionConsequences(): ReactElement {
  return (
    <Card tintColor={COLORS.dangerText}>
      <Row
        leading={<IconTile icon="delete-forever" color={COLORS.dangerText} />}
        title="This cannot be undone"
        titleVariant="cardTitle"
      />
      <AppText color={COLORS.secondaryText}>
        We erase your name, contacts and any ID photos, and sign you out on every phone. Parcel records remain without
        them. Signing in again starts a new, empty account.
      </AppText>
    </Card>
  );
}
