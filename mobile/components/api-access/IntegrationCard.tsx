import type { ReactElement, ReactNode } from 'react';
import { Card, IconTile, Row, type IconName } from '@/components/core';

interface IntegrationCardProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function IntegrationCard({ icon, color, title, subtitle, children }: IntegrationCardProps): ReactElement {
  return (
    <Card>
      <Row
        leading={<IconTile icon={icon} color={color} />}
        title={title}
        titleVariant="cardTitle"
        subtitle={subtitle}
        showsFullText
      />
      {children}
    </Card>
  );
}
