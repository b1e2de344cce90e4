import type { ReactElement } from 'react';
import { EmptyState, goBack, Screen } from '@/components/core';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="link-off"
        title="This link leads nowhere"
        message="It may be old or mistyped."
        action={{ label: 'Back to Cornerpost', onPress: goBack }}
      />
    </Screen>
  );
}
