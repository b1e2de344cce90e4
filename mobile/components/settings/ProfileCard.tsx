import { formatPhone, getInitials, type User } from '@cornerpost/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Card, Icon, InitialsCircle, Row } from '@/components/core';
import { COLORS } from '@/constants/design';

export function ProfileCard({ user: { name, email, phone } }: { user: User }): ReactElement {
  const title = name || 'Add your name';
  const contacts = [email, phone && formatPhone(phone)].filter((contact) => contact !== null);
  return (
    <Card
      accessibilityLabel={['Edit profile', title, ...contacts].join(', ')}
      onPress={() => router.navigate('/profile')}
    >
      <Row
        leading={<InitialsCircle text={getInitials(name)} />}
        title={title}
        titleVariant="cardTitle"
        trailing={<Icon name="edit" color={COLORS.mutedText} />}
      >
        {contacts.map((contact) => (
          <AppText key={contact} variant="caption">
            {contact}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}
